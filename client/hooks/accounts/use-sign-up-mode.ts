import { accountsApi, type PublicConfig } from "@tjd/core/contracts/accounts";
import { useServerData } from "@/hooks/server/use-server-data";

/** How this server takes new organisations; undefined until it has said. */
export function useSignUpMode(): PublicConfig["signUp"] | undefined {
  return useServerData(accountsApi.config).data?.signUp;
}
