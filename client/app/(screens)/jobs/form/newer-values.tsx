import type { Job } from "@tjd/core/contracts/jobs";
import { formatNumber } from "@tjd/core/fields/numbers";
import { formatCoordinates } from "@tjd/core/fields/position";
import type { ReactElement } from "react";
import Facts from "@/components/Facts";
import Notice from "@/components/Notice";
import { useTimeText } from "@/hooks/use-time-text";
import { useText } from "@/locales/en/jobs-office";
import { TIME_FIELDS, valuesOf, type JobField } from "./values";

const TIMES: readonly JobField[] = TIME_FIELDS;

/** Shown when a save is refused because someone else changed the job first. */
export default function NewerValues({
  job,
  fields,
}: {
  job: Job;
  fields: JobField[];
}): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText(job.timezone);
  const shown = {
    ...valuesOf(job, job.timezone),
    driverId: job.driverName,
    vehicleId: job.vehicleRego,
    trailerIds: job.trailerRegos.join(", ") || null,
  };
  const textOf = (field: JobField): string => {
    const value = shown[field];
    if (value === null) return t("form.blank");
    if (typeof value === "boolean") return t(value ? "form.yes" : "form.no");
    if (typeof value === "number") return formatNumber(value);
    if (typeof value === "object") return formatCoordinates(value);
    return TIMES.includes(field) ? dateTime(value) : value;
  };
  return (
    <Notice tone="danger" title={t("form.stale")} message={t("form.staleHint")}>
      <Facts
        items={fields.map((field) => ({ label: t(`field.${field}`), value: textOf(field) }))}
      />
    </Notice>
  );
}
