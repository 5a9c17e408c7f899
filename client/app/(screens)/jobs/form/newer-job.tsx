import type { Job } from "@tjd/core/contracts/jobs";
import { formatNumber } from "@tjd/core/fields/numbers";
import { formatCoordinates } from "@tjd/core/fields/position";
import type { ReactElement } from "react";
import NewerValues, { type SavedValue } from "@/components/NewerValues";
import type { Overtaken } from "@/hooks/forms/use-edit";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs-office";
import { TIME_FIELDS, valuesOf, type JobField, type JobValues } from "./values";

const TIMES: readonly JobField[] = TIME_FIELDS;

interface NewerJobProps {
  job: Job;
  overtaken: Overtaken<JobValues>;
}

export default function NewerJob({ job, overtaken }: NewerJobProps): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText(job.timezone);
  const { assignmentReason, partnerOrgId, partnerNote, ...values } = valuesOf(job, job.timezone);
  const shown = {
    ...values,
    driverId: job.driverName,
    vehicleId: job.vehicleRego,
    trailerIds: job.trailerRegos.join(", ") || null,
  };
  const textOf = (field: JobField): SavedValue[1] => {
    const value = shown[field];
    if (value === null || typeof value === "boolean") return value;
    if (typeof value === "number") return formatNumber(value);
    if (typeof value === "object") return formatCoordinates(value);
    return TIMES.includes(field) ? dateTime(value) : value;
  };
  const saved = (Object.keys(shown) as JobField[]).map((field) => [
    field,
    [t(`field.${field}`), textOf(field)],
  ]);
  return (
    <NewerValues title={t("form.stale")} overtaken={overtaken} saved={Object.fromEntries(saved)} />
  );
}
