import { isPowered } from "@tjd/core/vehicles/types";
import type { ReactElement } from "react";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import { useText } from "@/locales/en/shifts";
import { syncNow } from "@/stores/outbox";
import StartForm from "./start-form";
import { useUnitOptions } from "./use-unit-options";

export default function ShiftChecklist(): ReactElement {
  const t = useText();
  const hasVehicles = useUnitOptions(isPowered).length > 0;

  if (hasVehicles) return <StartForm />;
  return (
    <Screen title={t("checklist.title")} width="form" onRefresh={syncNow}>
      <EmptyState
        art="truck"
        title={t("checklist.noVehiclesTitle")}
        message={t("checklist.noVehiclesMessage")}
        action={{ label: t("checklist.checkAgain"), onPress: syncNow }}
      />
    </Screen>
  );
}
