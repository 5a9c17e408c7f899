import type { PublicConfig } from "@tjd/core/contracts/accounts";
import { useServerData } from "./use-server-data";

export function useMapKey(): string | null {
  return useServerData<PublicConfig>("/config").data?.googleMapsKey ?? null;
}
