import { CLOCK_TOLERANCE, describeLead } from "@tjd/core/time/device-clock";
import { useSyncExternalStore, type ReactNode } from "react";
import Notice from "@/components/Notice";
import { clock } from "@/device/clock";
import { useIsTimeGuessed } from "@/hooks/time/use-is-time-guessed";
import { useText } from "@/locales/en/sync";

/** Says why the app's times differ from those on the device's own clock. */
export default function ClockStrip(): ReactNode {
  const t = useText();
  const lead = useSyncExternalStore(clock.subscribe, clock.lead);
  const isTimeGuessed = useIsTimeGuessed();
  if (isTimeGuessed) return <Notice strip tone="warning" message={t("clock.changed")} />;
  if (Math.abs(lead) <= CLOCK_TOLERANCE) return null;
  return <Notice strip tone="info" message={t("clock.wrong", { by: describeLead(lead) })} />;
}
