import type { Vehicle } from "@tjd/core/contracts/vehicles";
import { useText } from "@/locales/en/shifts";
import { useFirm } from "@/stores/workset";

/** The fleet in service as a pick-list, with any unit that would block a shift marked. */
export function useUnitOptions(
  include: (vehicle: Vehicle) => boolean,
): { value: string; label: string }[] {
  const t = useText();
  const vehicles = useFirm((firm) => firm.vehicles);
  const defects = useFirm((firm) => firm.defects);
  const grounded = new Set(defects.filter((one) => one.critical).map((one) => one.vehicleId));
  return vehicles
    .filter((vehicle) => vehicle.active && include(vehicle))
    .map(({ id, rego, description }) => {
      const unit = description ? `${rego} · ${description}` : rego;
      return { value: id, label: grounded.has(id) ? t("checklist.grounded", { unit }) : unit };
    });
}
