import { useNavigation } from "@react-navigation/native";
import type { OwnLoadCheck } from "@tjd/core/contracts/loads";
import { useEffect } from "react";
import { t } from "@/locales/en/loads";
import { toast } from "@/stores/toast";
import { getWorkset, onWorksetChange } from "@/stores/workset";
import { currentCheckOf } from "@/sync/operations/loads";

function approvedCheck(jobId: string): OwnLoadCheck | undefined {
  const workset = getWorkset();
  const latest = workset ? currentCheckOf(workset, jobId) : undefined;
  return latest?.state === "approved" ? latest : undefined;
}

/** Returns to the job when its load becomes approved, as the driver's next step is there. */
export function useLeaveOnApproval(jobId: string): void {
  const navigation = useNavigation();
  // Heard from the store, so that the outcome is not drawn only to be left.
  useEffect(() => {
    let knownId = approvedCheck(jobId)?.id;
    return onWorksetChange(() => {
      const check = approvedCheck(jobId);
      if (!check || check.id === knownId) return;
      knownId = check.id;
      if (!navigation.isFocused()) return;
      // A person's decision comes with an alert, which shows its own toast.
      if (check.decisions[0]?.route !== "person") toast.success(t("status.justApproved"));
      navigation.goBack();
    });
  }, [jobId, navigation]);
}
