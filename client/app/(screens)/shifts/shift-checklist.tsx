import { useNavigation } from "@react-navigation/native";
import { isPowered } from "@tjd/core/vehicles/types";
import type { ReactElement } from "react";
import { licenceValidity } from "@tjd/core/compliance/licence";
import { dateIn } from "@tjd/core/time/calendar";
import { MINUTE } from "@tjd/core/time/units";
import { useOwnOffice } from "@/components/Accounts/use-own-office";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { useNow } from "@/hooks/time/use-now";
import { useUnitOptions } from "@/hooks/vehicles/use-unit-options";
import { useText } from "@/locales/en/shifts";
import { syncNow } from "@/stores/outbox";
import { useWorkset } from "@/stores/workset";
import StartForm from "./start-form";

export default function ShiftChecklist(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const hasVehicles = useUnitOptions(isPowered).length > 0;
  const documents = useWorkset((workset) => workset.documents);
  const zone = useFirmZone();
  const isUnlicensed = licenceValidity(documents, dateIn(zone, now)).state === "expired";
  const addVehicle = useOwnOffice("comply", t("checklist.addVehicle"), "/office/vehicles");

  if (hasVehicles && !isUnlicensed) return <StartForm />;
  return (
    <Screen title={t("checklist.title")} width="form" onRefresh={syncNow}>
      {isUnlicensed ? (
        <EmptyState
          art="documents"
          title={t("checklist.unlicensedTitle")}
          message={t("checklist.unlicensedMessage")}
          action={{ label: t("checklist.renew"), onPress: () => navigation.navigate("MyLicence") }}
        />
      ) : (
        <EmptyState
          art="truck"
          title={t("checklist.noVehiclesTitle")}
          message={t(addVehicle ? "checklist.addVehicleMessage" : "checklist.noVehiclesMessage")}
          action={addVehicle ?? { label: t("checklist.checkAgain"), onPress: syncNow }}
        />
      )}
    </Screen>
  );
}
