import type { ReactElement } from "react";
import { screens as accounts } from "@/app/(screens)/accounts/driver-screens";
import { screens as alerts } from "@/app/(screens)/alerts/driver-screens";
import { screens as compliance } from "@/app/(screens)/compliance/driver-screens";
import { screens as deliveries } from "@/app/(screens)/deliveries/driver-screens";
import { screens as gps } from "@/app/(screens)/gps/driver-screens";
import { screens as inductions } from "@/app/(screens)/inductions/driver-screens";
import { screens as jobs } from "@/app/(screens)/jobs/driver-screens";
import { screens as loads } from "@/app/(screens)/loads/driver-screens";
import { screens as shifts } from "@/app/(screens)/shifts/driver-screens";
import { screens as sync } from "@/app/(screens)/sync/driver-screens";
import { screens as tabs } from "@/app/(tabs)/driver-screens";
import AreaNavigator from "@/app/navigation/area-navigator";
import { useAlertNotices } from "@/hooks/alerts/use-alert-notices";
import { useOwnAlerts } from "@/hooks/alerts/use-alerts";

/** In the order of the More tiles. */
export const screens = [
  tabs,
  shifts,
  jobs,
  loads,
  deliveries,
  inductions,
  compliance,
  gps,
  sync,
  alerts,
  accounts,
].flat();

function AlertNotices(): null {
  useAlertNotices(useOwnAlerts().alerts);
  return null;
}

export default function DriverArea(): ReactElement {
  return (
    <AreaNavigator area="driver" screens={screens}>
      <AlertNotices />
    </AreaNavigator>
  );
}
