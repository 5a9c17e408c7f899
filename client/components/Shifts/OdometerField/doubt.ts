import { formatNumber } from "@tjd/core/fields/numbers";
import { odometerDoubt } from "@tjd/core/vehicles/odometer";
import { t } from "@/locales/en/shifts";
import { confirm } from "@/stores/questions";
import { getWorkset } from "@/stores/workset";

/** Queries an unlikely reading. True when it is ordinary, blank, or the driver stands by it. */
export async function standsByReading(vehicleId: string, km: number | null): Promise<boolean> {
  const last = getWorkset()?.vehicles.find(({ id }) => id === vehicleId)?.odometerKm ?? 0;
  if (km === null) return true;
  const doubt = odometerDoubt(km, last);
  if (!doubt) return true;
  const query = t(`odometer.${doubt}`, { reading: formatNumber(km), last: formatNumber(last) });
  return confirm({
    title: t("odometer.title"),
    message: `${query} ${t("odometer.flagged")}`,
    confirmLabel: t("odometer.confirm"),
    cancelLabel: t("odometer.fix"),
  });
}
