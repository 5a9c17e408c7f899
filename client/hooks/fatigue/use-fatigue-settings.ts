import { fatigueApi, type DriverFatiguePatch } from "@tjd/core/contracts/fatigue";
import { api } from "@/config/api";
import { useServerWrite } from "@/hooks/server/use-server-write";
import { toast } from "@/stores/toast";

interface FatigueSettings {
  change: (patch: DriverFatiguePatch) => void;
  saving: boolean;
}

/** Saves how a driver's hours are counted, which needs a connection. */
export function useFatigueSettings(driverId: string): FatigueSettings {
  const write = useServerWrite((patch: DriverFatiguePatch) =>
    api.call(fatigueApi.editDriver, { params: { id: driverId }, body: patch }),
  );
  return {
    change: (patch) => write.mutate(patch, { onError: toast.error }),
    saving: write.isPending,
  };
}
