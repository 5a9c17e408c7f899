import { dashboardApi } from "@tjd/core/contracts/dashboard";
import type { ReactNode } from "react";
import AreaSwitch from "@/app/navigation/area-switch";
import AlertBell from "@/components/Alerts/AlertBell";
import Columns from "@/components/Columns";
import ExpiringDocuments from "@/components/Compliance/ExpiringDocuments";
import WaitingLoads from "@/components/Loads/WaitingLoads";
import NotLoadedGroup from "@/components/NotLoaded/group";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import { ALERT_POLL_MS } from "@/hooks/alerts/use-alerts";
import { useLayout } from "@/hooks/layout/use-layout";
import { useArea } from "@/hooks/navigation/use-area";
import { useServerData } from "@/hooks/server/use-server-data";
import { refreshServerData } from "@/hooks/server/writes";
import { useText } from "@/locales/en/dashboard";
import { useNewJob } from "../use-new-job";
import BlockedShifts from "./blocked-shifts";
import FirstSteps from "./first-steps";
import JobCounts from "./job-counts";
import LiveMap from "./live-map";
import NeedsAttention from "./needs-attention";
import TimeLeft from "./time-left";
import WaitingReviews from "./waiting-reviews";

export default function Dashboard(): ReactNode {
  const t = useText();
  const { canOpen } = useArea();
  const { isDesktop } = useLayout();
  const summary = useServerData(dashboardApi.summary, { pollMs: ALERT_POLL_MS });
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
