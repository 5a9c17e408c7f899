import type { Dashboard as Summary } from "@tjd/core/contracts/dashboard";
import type { ReactNode } from "react";
import FirstSteps from "@/app/(screens)/dashboard/first-steps";
import JobCounts from "@/app/(screens)/dashboard/job-counts";
import NeedsAttention from "@/app/(screens)/dashboard/needs-attention";
import TimeLeft from "@/app/(screens)/dashboard/time-left";
import WaitingReviews from "@/app/(screens)/dashboard/waiting-reviews";
import { useNewJob } from "@/app/(screens)/jobs/office/use-new-job";
import AreaSwitch from "@/app/navigation/area-switch";
import AlertBell from "@/components/AlertBell";
import BlockedShifts from "@/components/BlockedShifts";
import Columns from "@/components/Columns";
import ExpiringDocuments from "@/components/ExpiringDocuments";
import LiveMap from "@/components/LiveMap";
import NotLoadedGroup from "@/components/NotLoaded/group";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import WaitingLoads from "@/components/WaitingLoads";
import { ALERT_POLL_MS } from "@/hooks/use-alerts";
import { useArea } from "@/hooks/use-area";
import { useLayout } from "@/hooks/use-layout";
import { useServerData } from "@/hooks/use-server-data";
import { refreshServerData } from "@/hooks/use-server-write";
import { useText } from "@/locales/en/dashboard";

export default function Dashboard(): ReactNode {
  const t = useText();
  const { canOpen } = useArea();
  const { isDesktop } = useLayout();
  const summary = useServerData<Summary>("/dashboard", { pollMs: ALERT_POLL_MS });
  const newJob = useNewJob();
  return (
    <Screen
      title={t("title")}
      width="full"
      left={<AlertBell />}
      shortcut={newJob}
      onRefresh={refreshServerData}
    >
      {/* The sidebar has its own. */}
      {!isDesktop && <AreaSwitch />}
      <Columns weights={[2, 3]} minWidth={380}>
        <NotLoadedGroup>
          <BlockedShifts />
          <WaitingLoads />
          {summary.data && <FirstSteps has={summary.data.has} />}
          <NeedsAttention />
          {canOpen("InductionReviews") && <WaitingReviews />}
        </NotLoadedGroup>
        <>
          <Section title={t("map")}>
            <LiveMap />
          </Section>
          <ServerData query={summary} skeleton={{ count: 1, height: 112 }}>
            {({ jobCounts }) => <JobCounts jobCounts={jobCounts} />}
          </ServerData>
          <Columns minWidth={300}>
            <TimeLeft />
            <ExpiringDocuments />
          </Columns>
        </>
      </Columns>
    </Screen>
  );
}
