import { auditApi } from "@tjd/core/contracts/audit";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactElement } from "react";
import RefusedRow from "@/components/Audit/RefusedRow";
import NotLoaded from "@/components/NotLoaded";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import { useWholeList } from "@/hooks/server/use-server-list";
import { t } from "@/locales/en/jobs-office";

interface RefusedRecordsProps {
  of: { jobId: string } | { shiftId: string };
  zone?: Zone;
}

/** What drivers sent for a job or a shift that could not be applied. A refused proof has its own card. */
export default function RefusedRecords({ of, zone }: RefusedRecordsProps): ReactElement {
  const list = useWholeList(auditApi.listRefusedRecords, { query: of });
  const records = (list.data ?? []).filter(
    ({ kind, applied }) => !applied && kind !== "proof_of_delivery",
  );
  const notLoaded = <NotLoaded title={t("refused.title")} queries={[list]} />;
  if (records.length === 0) return notLoaded;
  return (
    <Section title={t("refused.title")}>
      {notLoaded}
      <Stack gap="none">
        {records.map((record) => (
          <RefusedRow key={record.id} record={record} zone={zone} />
        ))}
      </Stack>
    </Section>
  );
}
