import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { markAlertRead } from "@/stores/preferences";
import { useUser } from "@/stores/session";
import { useWorkset } from "@/stores/workset";

/** A screen that shows how a load was decided has told the driver all that its alert does. */
export function useReadLoadDecision(jobId: string): void {
  const { id: userId } = useUser();
  const alertId = useWorkset(
    ({ alerts }) =>
      alerts.find((alert) => alert.kind === "load_decided" && alert.jobId === jobId)?.id,
  );
  useFocusEffect(
    useCallback(() => {
      if (alertId) markAlertRead(userId, alertId);
    }, [alertId, userId]),
  );
}
