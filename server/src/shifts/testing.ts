import type { Role } from "@tjd/core/access/roles";
import type { Defect, NewDefect, NewShift, Shift, ShiftEnd } from "@tjd/core/contracts/shifts";
import type { Vehicle } from "@tjd/core/contracts/vehicles";
import { iso } from "@tjd/core/time/iso";
import { staffedFirm } from "../accounts/testing";
import { answerChecklist, type Answering } from "../checklists/testing";
import type { Person, Site } from "../testing/person";
import { addVehicle } from "../vehicles/testing";

export type ShiftDetails = Partial<NewShift> & Answering;

/** A start made now, at the vehicle's last reading, with every item passed but those `failing`. */
export async function shiftRequest(
  driver: Person,
  { id: vehicleId }: { id: string },
  { failing, ...details }: ShiftDetails = {},
): Promise<NewShift> {
  return {
    vehicleId,
    startAt: iso(driver.site.now()),
    startOdometer:
      details.startOdometer ?? (await driver.get<Vehicle>(`/vehicles/${vehicleId}`)).odometerKm,
    checklist: await answerChecklist(driver, "shift", { failing, trailerIds: details.trailerIds }),
    ...details,
  };
}

/** `{ failing: ["brakes"] }` gives a blocked shift on the built-in checklist. */
export async function startShift(
  driver: Person,
  vehicle: { id: string },
  details?: ShiftDetails,
): Promise<Shift> {
  return driver.post("/shifts", await shiftRequest(driver, vehicle, details));
}

/** The office must add a `reason`. */
export function endShift(
  person: Person,
  shift: { id: string },
  details: Partial<ShiftEnd> = {},
): Promise<Shift> {
  return person.patch(`/shifts/${shift.id}`, { endAt: iso(person.site.now()), ...details });
}

export function overrideShift(
  approver: Person,
  shift: { id: string },
  note = "Workshop says it is safe for today",
): Promise<Shift> {
  return approver.post("/shift-overrides", { shiftId: shift.id, note });
}

export function reportDefect(
  driver: Person,
  vehicle: { id: string },
  details: Partial<NewDefect> = {},
): Promise<Defect> {
  return driver.post("/defects", {
    vehicleId: vehicle.id,
    text: "Air leak behind the cab",
    critical: true,
    ...details,
  });
}

/** A new firm with one person in each role, and a truck. */
export async function firmWithTruck(
  site: Site,
): Promise<Record<Role, Person> & { truck: Vehicle }> {
  const firm = await staffedFirm(site);
  return { ...firm, truck: await addVehicle(firm.admin) };
}

/** Changes the shift's trailers now, answering for those just coupled. */
export async function swapTrailers(
  driver: Person,
  shift: Shift,
  trailerIds: string[],
  { failing, reason }: Pick<Answering, "failing"> & { reason?: string } = {},
): Promise<Shift> {
  const all = await answerChecklist(driver, "shift", { trailerIds, failing });
  const answers = all.answers.filter(
    ({ trailerId }) => trailerId && !shift.trailerIds.includes(trailerId),
  );
  const swap = { shiftId: shift.id, at: iso(driver.site.now()), trailerIds, reason };
  return driver.post("/trailer-swaps", { ...swap, checklist: { ...all, answers } });
}
