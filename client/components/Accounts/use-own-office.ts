import { can, type Right } from "@tjd/core/access/roles";
import type { Action } from "@/components/Button";
import { openPath } from "@/device/address";
import { useUser } from "@/stores/session";

/** For a driver who is their own office: an action that opens the office screen they now need. */
export function useOwnOffice(right: Right, label: string, path: string): Action | undefined {
  return can(useUser(), right) ? { label, icon: "add", onPress: () => openPath(path) } : undefined;
}
