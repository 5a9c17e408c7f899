import { useSyncState } from "@/stores/engine";

/** Whether the server answered the last time that the app tried it. */
export function useOnline(): boolean {
  return useSyncState((state) => state.online);
}
