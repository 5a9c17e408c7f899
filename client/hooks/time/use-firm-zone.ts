import type { Zone } from "@tjd/core/time/zones";
import { useFirm } from "@/stores/workset";

export function useFirmZone(): Zone {
  return useFirm((firm) => firm.organisation.timezone);
}
