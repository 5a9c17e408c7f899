import type { User } from "@tjd/core/contracts/accounts";
import type { Defect, Shift } from "@tjd/core/contracts/shifts";
import type { Vehicle } from "@tjd/core/contracts/vehicles";
import { ODOMETER_FLAGS } from "@tjd/core/shifts/states";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import {
  endShift,
  overrideShift,
  reportDefect,
  startShift,
  swapTrailers,
} from "../../shifts/testing";
import { PASSWORD } from "../person";
import type { Action, World } from "./world";

const reason = "Entered wrongly";
const isRunning = ({ status }: Shift): boolean => status !== "closed";
const anyShift = (world: World, fits?: (shift: Shift) => unknown): Promise<Shift> =>
  world.anyAt("/shifts", fits);

/** Now and then a typo, in either direction. */
const readingAfter = (world: World, km: number): number =>
  km + world.oneOf([0, 300, 300, 700, 700, -5_000, 100_000]);

async function start(world: World): Promise<unknown> {
  const driver = world.oneOf(world.home.drivers);
  const truck = await world.home.office.get<Vehicle>(
    `/vehicles/${world.oneOf(world.home.trucks).id}`,
  );
  const [last] = await world.home.office.list<Shift>(`/shifts?driverId=${driver.id}`);
  return startShift(driver, truck, {
    // One from a phone with no signal is off the minute, so that no two shifts start together.
    startAt: iso(world.server.now() - world.oneOf([0, 0, 0, 10.5]) * MINUTE),
    startOdometer: readingAfter(world, truck.odometerKm),
    failing: [
      ...world.oneOf([
        [],
        [],
        [],
        [],
        ["brakes"],
        ["fit-for-duty"],
        ["brakes", "fit-for-duty"],
        ["leaks"],
      ]),
    ],
    replaces: last?.status === "open" ? { shiftId: last.id } : undefined,
  });
}

async function end(world: World): Promise<unknown> {
  const shift = await anyShift(world, isRunning);
  const endOdometer = readingAfter(world, shift.startOdometer);
  return endShift(world.driverOf(shift), shift, { endOdometer });
}

async function enterEnd(world: World): Promise<unknown> {
  const shift = await anyShift(world);
  const startAt = Date.parse(shift.startAt);
  const endAt = iso(startAt + (world.server.now() - startAt) * world.oneOf([0.1, 0.5, 1]));
  return endShift(world.oneOf([world.home.office, world.driverOf(shift)]), shift, {
    endAt,
    reason,
  });
}

async function override(world: World): Promise<unknown> {
  return overrideShift(world.home.office, await anyShift(world, ({ blocks }) => blocks.length));
}

async function coupleOrDrop(world: World): Promise<unknown> {
  const shift = await anyShift(world, isRunning);
  const driver = world.driverOf(shift);
  if (shift.trailerIds.length > 0)
    return swapTrailers(driver, shift, [], { reason: "Left at the yard" });
  const failing = [...world.oneOf([[], ["coupling"]])];
  return swapTrailers(driver, shift, [world.home.trailer.id], { failing });
}

function findDefect(world: World): Promise<unknown> {
  const { drivers, trucks, trailer } = world.home;
  const critical = world.oneOf([true, false]);
  return reportDefect(world.oneOf(drivers), world.oneOf([...trucks, trailer]), { critical });
}

async function clearDefect(world: World): Promise<unknown> {
  const { id } = await world.anyAt<Defect>("/defects?open=true");
  return world.home.office.patch(`/defects/${id}`, { clearedNote: "Repaired" });
}

async function reviewReading(world: World): Promise<unknown> {
  const doubted = ({ flags, wrongReadings = [] }: Shift): string[] =>
    ODOMETER_FLAGS.filter((reading) => [...flags, ...wrongReadings].includes(reading));
  const shift = await anyShift(world, (one) => doubted(one).length);
  const { odometerKm } = await world.home.office.get<Vehicle>(`/vehicles/${shift.vehicleId}`);
  return world.home.office.post("/odometer-reviews", {
    shiftId: shift.id,
    reading: world.oneOf(doubted(shift)),
    confirmed: false,
    ...world.oneOf([{}, { confirmed: true }, { correctedKm: odometerKm + 100, reason }]),
  });
}

async function editTruck(world: World): Promise<unknown> {
  const change = world.oneOf([{ odometerKm: 120_000 }, { odometerKm: 210_000 }, { active: false }]);
  const { id } = world.oneOf(world.home.trucks);
  return world.home.office.patch(`/vehicles/${id}`, { active: true, ...change });
}

function standDown(world: World): Promise<unknown> {
  const change = world.oneOf([{ active: false }, { role: "dispatcher" }]);
  return world.home.office.patch(`/users/${world.oneOf(world.home.drivers).id}`, change);
}

async function reinstate(world: World): Promise<void> {
  const { id, email } = await world.anyAt<User>(
    "/users",
    (user) => !user.active || user.role === "dispatcher",
  );
  await world.home.office.patch(`/users/${id}`, { active: true, role: "driver" });
  const driver = world.driverOf({ driverId: id });
  driver.session = await world.server.anonymous.post("/auth/login", { email, password: PASSWORD });
}

export const SHIFT_ACTIONS: Action[] = [
  [7, start],
  [3, end],
  [2, enterEnd],
  [2, override],
  [3, coupleOrDrop],
  [2, findDefect],
  [4, clearDefect],
  [3, reviewReading],
  [2, editTruck],
  [4, standDown],
  [25, reinstate],
];
