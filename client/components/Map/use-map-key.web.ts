import { accountsApi } from "@tjd/core/contracts/accounts";
import { MINUTE } from "@tjd/core/time/units";
import { useServerData } from "@/hooks/server/use-server-data";

export function useMapKey(): string | null {
  return useServerData(accountsApi.config, { freshMs: MINUTE }).data?.googleMapsKey ?? null;
}
