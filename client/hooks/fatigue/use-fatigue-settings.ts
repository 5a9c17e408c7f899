import { fatigueApi, type DriverFatiguePatch } from "@tjd/core/contracts/fatigue";
import { useWriteState, writeToServer } from "@/hooks/server/writes";
import { toast } from "@/stores/toast";

interface FatigueSettings {
  change: (patch: DriverFatiguePatch) => void;
  saving: boolean;
}

/** Saves how a driver's hours are counted, which needs a connection. */
export function useFatigueSettings(driverId: string): FatigueSettings {
  const write = useWriteState((patch: DriverFatiguePatch) =>
    writeToServer(fatigueApi.editDriver, { params: { id: driverId }, body: patch }),
  );
  return {
    change: (patch) => write.mutate(patch, { onError: toast.error }),
    saving: write.isPending,
  };
}
