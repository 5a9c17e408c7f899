import { CLOCK_TOLERANCE } from "@tjd/core/time/device-clock";
import { now } from "@/device/clock";
import { t } from "@/locales/en/jobs-office";

/** The rule for a typed time at which something happened. */
export function mustBePast(at: string | undefined): string | undefined {
  return at && Date.parse(at) > now() + CLOCK_TOLERANCE ? t("job.future") : undefined;
}
