import type { ReactElement } from "react";
import { screens as accounts } from "@/app/(screens)/accounts/office-screens";
import { screens as alerts } from "@/app/(screens)/alerts/office-screens";
import { screens as audit } from "@/app/(screens)/audit/office-screens";
import { screens as checklists } from "@/app/(screens)/checklists/office-screens";
import { screens as compliance } from "@/app/(screens)/compliance/office-screens";
import { screens as deliveries } from "@/app/(screens)/deliveries/office-screens";
import { screens as fatigue } from "@/app/(screens)/fatigue/office-screens";
import { screens as gps } from "@/app/(screens)/gps/office-screens";
import { screens as heldWork } from "@/app/(screens)/held-work/office-screens";
import { screens as inductions } from "@/app/(screens)/inductions/office-screens";
import { screens as jobs } from "@/app/(screens)/jobs/office-screens";
import { screens as loads } from "@/app/(screens)/loads/office-screens";
import { screens as partners } from "@/app/(screens)/partners/office-screens";
import { screens as readBack } from "@/app/(screens)/read-back/office-screens";
import { screens as reports } from "@/app/(screens)/reports/office-screens";
import { screens as shifts } from "@/app/(screens)/shifts/office-screens";
import { screens as vehicles } from "@/app/(screens)/vehicles/office-screens";
import { screens as tabs } from "@/app/(tabs)/office-screens";
import AreaNavigator from "@/app/navigation/area-navigator";
import { useAlertNotices } from "@/hooks/alerts/use-alert-notices";
import { useOpenAlerts } from "@/hooks/alerts/use-alerts";

/** In the order of the More tiles. */
export const screens = [
  tabs,
  shifts,
  jobs,
  loads,
  deliveries,
  fatigue,
  readBack,
  vehicles,
  checklists,
  inductions,
  compliance,
  gps,
  partners,
  reports,
  audit,
  heldWork,
  alerts,
  accounts,
].flat();

function AlertNotices(): null {
  useAlertNotices(useOpenAlerts().data);
  return null;
}

export default function OfficeArea(): ReactElement {
  return (
    <AreaNavigator area="office" screens={screens}>
      <AlertNotices />
    </AreaNavigator>
  );
}
