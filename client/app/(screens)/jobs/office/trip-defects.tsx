import { reportsApi } from "@tjd/core/contracts/reports";
import type { ReactNode } from "react";
import NotLoaded from "@/components/NotLoaded";
import Section from "@/components/Section";
import DefectCard from "@/components/Shifts/DefectCard";
import { JOB_POLLING } from "@/hooks/jobs/polling";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/jobs-office";

/** It takes no room on a job whose units had no defect. */
export default function TripDefects({ jobId }: { jobId: string }): ReactNode {
  const t = useText();
  const query = useServerData(reportsApi.tripDefects, { ...JOB_POLLING, params: { id: jobId } });
  if (!query.data?.items.length) return <NotLoaded title={t("tripDefects")} queries={[query]} />;
  return (
    <Section title={t("tripDefects")}>
      {query.data.items.map((defect) => (
        <DefectCard key={defect.id} defect={defect} />
      ))}
    </Section>
  );
}
