import type { DriverLog } from "@tjd/core/contracts/fatigue";
import type { Shift } from "@tjd/core/contracts/shifts";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { recordWork, startRest, startWork } from "../../fatigue/testing";
import { endShift } from "../../shifts/testing";
import type { Person } from "../person";
import { everyRow, type Action, type World } from "./world";

const reason = "Forgot to tap";

async function anyoneOnShift(world: World): Promise<Person> {
  return world.driverOf(await world.anyAt<Shift>("/shifts?status=open"));
}

async function switchDuty(world: World): Promise<unknown> {
  const at = world.server.now() - world.oneOf([0, 0, 40]) * MINUTE;
  return world.oneOf([startRest, startWork])(await anyoneOnShift(world), at);
}

/** To a warning, to the limit itself or just past it, and then perhaps stops. */
async function workUpToLimit(world: World): Promise<void> {
  const driver = await anyoneOnShift(world);
  const { standing } = await world.home.office.get<DriverLog>(`/fatigue/drivers/${driver.id}`);
  await world.pass(Math.max(0, standing.workLeftMin + world.oneOf([-25, -5, 0, 0, 2])) * MINUTE);
  if (world.oneOf([true, false])) await startRest(driver);
}

function anyRecentSpan(world: World): [number, number] {
  const endAt = world.server.now() - world.oneOf([0, 1, 3]) * HOUR;
  return [endAt - world.oneOf([0.5, 2, 6]) * HOUR, endAt];
}

function amend(world: World): Promise<unknown> {
  const driver = world.oneOf(world.home.drivers);
  const [startAt, endAt] = anyRecentSpan(world).map((at) => iso(at));
  const amendment = { driverId: driver.id, kind: world.oneOf(["rest", "rest", "work"]), reason };
  const author = world.oneOf([driver, world.home.office]);
  return author.post("/work-rest-amendments", { ...amendment, startAt, endAt });
}

const recordOtherWork = (world: World): Promise<unknown> =>
  recordWork(world.oneOf(world.home.drivers), ...anyRecentSpan(world));

/** The whole firm's hours are left for the next sweep to check. */
async function changeLimits(world: World): Promise<void> {
  await world.home.office.patch("/fatigue/limits", {
    workIn5h30Min: world.oneOf([240, 315]),
    reason,
  });
  await world.server.sweep();
}

const changeBase = (world: World): Promise<unknown> =>
  world.home.office.patch(
    `/fatigue/drivers/${world.oneOf(world.home.drivers).id}`,
    world.oneOf([{ baseZone: "Australia/Perth" }, { writtenDiary: true }, { writtenDiary: false }]),
  );

async function moveFirm(world: World): Promise<void> {
  world.home.zone = world.oneOf(["Australia/Perth", "Australia/Sydney"]);
  await world.home.office.patch("/organisation", { timezone: world.home.zone });
}

const wait = (world: World): Promise<void> => world.pass(world.oneOf([0.25, 0.25, 1, 3]) * HOUR);

async function forgetToEndShift(world: World): Promise<void> {
  await anyoneOnShift(world);
  await world.pass(18 * HOUR);
}

async function takeDaysOff(world: World): Promise<void> {
  for (const shift of await everyRow<Shift>(world.home.office, "/shifts"))
    if (shift.endAt === null) await endShift(world.driverOf(shift), shift);
  await world.pass(world.oneOf([1, 1, 7, 24]) * DAY);
}

export const HOURS_ACTIONS: Action[] = [
  [4, switchDuty],
  [5, workUpToLimit],
  [3, amend],
  [1, recordOtherWork],
  [1, changeLimits],
  [1, changeBase],
  [1, moveFirm],
  [4, wait],
  [2, forgetToEndShift],
  [2, takeDaysOff],
];
