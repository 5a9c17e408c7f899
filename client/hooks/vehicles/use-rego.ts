import { useText } from "@/locales/en/shifts";
import { useFirm } from "@/stores/workset";

/** Names a vehicle or trailer as a record names it, or else from the cached fleet. */
export function useRego(recorded?: Record<string, string>): (vehicleId: string) => string {
  const t = useText();
  const vehicles = useFirm((firm) => firm.vehicles);
  return (vehicleId) =>
    recorded?.[vehicleId] ?? vehicles.find(({ id }) => id === vehicleId)?.rego ?? t("unknownUnit");
}
