import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { reportFault } from "@/stores/engine";
import { isAllowed, useTracking } from "@/stores/tracking";
import { refreshPermission } from "@/stores/tracking-state";
import { useWorkset } from "@/stores/workset";
import { dutyOf, noticeAnswerOf } from "@/sync/gps/duty";

// Once a launch and once a shift: the prompt must never trap a driver who says no.
const prompted = new Set<string>();

/** Opens the Location screen when permission is denied, or a shift has just begun unable to log. */
export function useLocationPrompt(): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const permission = useTracking((tracking) => tracking.permission);
  const userId = useWorkset((workset) => workset.user.id);
  const shiftId = useWorkset((workset) => dutyOf(workset)?.shiftId);
  const unanswered = useWorkset(noticeAnswerOf) === "unanswered";
  const [shiftAtFirst] = useState(shiftId);

  const justBegun = shiftId !== undefined && shiftId !== shiftAtFirst;
  const unready = permission !== null && (unanswered || !isAllowed(permission));
  const level = permission?.level;
  const due = level === "denied" || (justBegun && unready);
  const occasion = shiftId ?? userId;

  useEffect(() => {
    if (!due || !focused || prompted.has(occasion)) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStale = false;
    // The driver may have allowed it in the device's settings since it was last read.
    refreshPermission().then((latest) => {
      if (isStale || latest.level !== level) return;
      // The navigator drops a move made while it is still mounting.
      timer = setTimeout(() => {
        prompted.add(occasion).add(userId);
        navigation.navigate("Location");
      });
    }, reportFault);
    return () => {
      isStale = true;
      clearTimeout(timer);
    };
  }, [due, focused, level, navigation, occasion, userId]);
}
