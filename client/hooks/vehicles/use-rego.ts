import { useText } from "@/locales/en/shifts";
import { useFirm } from "@/stores/workset";

/** Names a vehicle or trailer from the cached fleet. */
export function useRego(): (vehicleId: string) => string {
  const t = useText();
  const vehicles = useFirm((firm) => firm.vehicles);
  return (vehicleId) => vehicles.find(({ id }) => id === vehicleId)?.rego ?? t("unknownUnit");
}
