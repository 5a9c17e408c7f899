import type { Notice } from "@tjd/core/fatigue/warnings";
import { create } from "zustand";
import type { NoticePermission } from "@/device/notifications/types";

interface FatigueState {
  /** The most urgent warning for the work now under way. */
  notice: Notice | null;
  permission: NoticePermission | null;
}

export const useFatigue = create<FatigueState>(() => ({ notice: null, permission: null }));
