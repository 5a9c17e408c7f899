import type { Expiring } from "@tjd/core/compliance/expiry";
import { formatNumber } from "@tjd/core/fields/numbers";
import { formatDate } from "@tjd/core/time/format";
import { t } from "@/locales/en/compliance-office";

export function dueText({ expiresAt, dueOdometerKm }: Expiring): string {
  const date = expiresAt ? formatDate(expiresAt) : "";
  if (dueOdometerKm === null) return date;
  const km = formatNumber(dueOdometerKm);
  return date ? t("dueEither", { date, km }) : t("dueAtKm", { km });
}
