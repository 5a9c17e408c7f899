import { NavigationContext } from "@react-navigation/native";
import { MINUTE } from "@tjd/core/time/units";
import { useCallback, useContext, useSyncExternalStore } from "react";
import type { QueryParams } from "@/sync/api/api";

export interface ServerDataOptions {
  params?: QueryParams;
  /** A minute unless given; false for data that does not change. */
  pollMs?: number | false;
  /** How long an answer serves a screen that opens, without being asked for again. */
  freshMs?: number;
}

/** Sheets are drawn outside any screen, and count as in view. */
function useInView(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener("focus", onChange),
        navigation?.addListener("blur", onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Query options that poll only while the screen is in view, and fetch again when it returns. */
export function usePolling(
  path: string | null,
  { pollMs = MINUTE, freshMs = 0 }: ServerDataOptions,
): { enabled: boolean; refetchInterval: number | false; staleTime: number } {
  const inView = useInView();
  return { enabled: path !== null && inView, refetchInterval: pollMs, staleTime: freshMs };
}
