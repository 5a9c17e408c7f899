import { useNavigation } from "@react-navigation/native";
import type { OwnLoadCheck } from "@tjd/core/contracts/loads";
import { useEffect, useEffectEvent, useState } from "react";
import { toast } from "@/components/Toast";
import { t } from "@/locales/en/loads";

/** Returns to the job when its load becomes approved, as the driver's next step is there. */
export function useLeaveOnApproval(check: OwnLoadCheck | undefined): void {
  const navigation = useNavigation();
  const approvedId = check?.state === "approved" ? check.id : undefined;
  const [approvedOnOpening] = useState(approvedId);

  const leave = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    // A person's decision comes with an alert, which shows its own toast.
    if (check?.decisions[0]?.route !== "person") toast.success(t("status.justApproved"));
    navigation.goBack();
  });
  useEffect(() => {
    if (approvedId && approvedId !== approvedOnOpening) leave();
  }, [approvedId, approvedOnOpening]);
}
