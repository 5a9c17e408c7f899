import type { Firm, OwnWork } from "@tjd/core/contracts/workset";
import { failedTrailers } from "@tjd/core/shifts/blocks";
import { currentShift } from "@tjd/core/shifts/states";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { signUpFirm } from "@tjd/server/accounts/testing";
import { serverForFile } from "@tjd/server/testing/server-for-file";
import { addTrailer, addVehicle } from "@tjd/server/vehicles/testing";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { pathOf } from "@/sync/api/call";
import type { Operation, Workset } from "@/sync/operation";
import { finishCheck, planStart, planSwap, type CheckPlan } from "@/sync/operations/shift-check";
import {
  endShift,
  overrideShift,
  reportDefect,
  startShift,
  swapTrailers,
} from "@/sync/operations/shifts";

const server = await serverForFile();

const taps = fc.record({
  kind: fc.constantFrom("start", "start", "swap", "swap", "override", "defect", "end"),
  truck: fc.nat(1),
  trailers: fc.subarray([0, 1, 2]),
  failing: fc.subarray(["fit-for-duty", "brakes", "leaks", "coupling", "trailer-body"], {
    maxLength: 1,
  }),
  drivenKm: fc.constantFrom(0, 300, 5_000, -40),
  critical: fc.boolean(),
});
type Tap = typeof taps extends fc.Arbitrary<infer Value> ? Value : never;
type Queued = [Operation, unknown];

const queued = <Payload>(operation: Operation<Payload>, payload: Payload): Queued => [
  operation,
  payload,
];

/** What the screens would queue for a tap, or null when they would not offer it. */
function itemFor(tap: Tap, workset: Workset, at: string): Queued | null {
  const shift = currentShift(workset.shifts);
  const truck = workset.vehicles.filter(({ type }) => type !== "trailer")[tap.truck]!;
  const trailers = workset.vehicles.filter(({ type }) => type === "trailer");
  const trailerIds = tap.trailers.map((place) => trailers[place]!.id);
  const [id, km] = [randomUUID(), truck.odometerKm + tap.drivenKm];
  const check = (plan: CheckPlan) => {
    const answers = plan.questions.map(({ id: itemId, trailerId }) => {
      return {
        itemId,
        trailerId,
        result: tap.failing.some((one) => one === itemId) ? ("fail" as const) : ("pass" as const),
      };
    });
    return finishCheck(plan, { answers, photos: [], at });
  };

  if (tap.kind === "start") {
    const replaces = shift ? { shiftId: shift.id, endOdometer: null } : undefined;
    const start = {
      id,
      vehicleId: truck.id,
      trailerIds,
      startAt: at,
      workStartAt: at,
      startOdometer: km,
    };
    return queued(startShift, {
      ...start,
      replaces,
      check: check(planStart(workset, truck.id, trailerIds)),
    });
  }
  if (tap.kind === "defect") {
    const defect = {
      id,
      vehicleId: truck.id,
      itemId: null,
      text: `Noise at ${at}`,
      note: "",
      openedAt: at,
    };
    return queued(reportDefect, { ...defect, critical: tap.critical, photos: [] });
  }
  if (!shift) return null;
  const shiftId = shift.id;
  if (tap.kind === "end")
    return queued(endShift, { shiftId, endAt: at, previousEndAt: null, endOdometer: km });
  const [failed] = failedTrailers(shift);
  if (failed && tap.kind === "swap") {
    const rest = shift.trailerIds.filter((other) => other !== failed);
    const drop = { id, shiftId, at, trailerIds: rest, reason: "Left in the yard" };
    return queued(swapTrailers, { ...drop, check: check(planSwap(workset, shift, rest)) });
  }
  const { checkId, blocks } = shift;
  if (shift.status === "blocked")
    return queued(overrideShift, { id, shiftId, checkId, at, note: "Safe", blocks });
  return queued(swapTrailers, {
    id,
    shiftId,
    at,
    trailerIds,
    check: check(planSwap(workset, shift, trailerIds)),
  });
}

/** Flags are the server's to raise, and so are the ids of the defects that a check opens. */
function asTheDriverSees({ shifts, vehicles, defects }: Workset) {
  const inAnyOrder = (values: object[]) => values.map((value) => JSON.stringify(value)).sort();
  return {
    shifts: shifts.map((shift) => ({ ...shift, flags: [], blocks: inAnyOrder(shift.blocks) })),
    odometers: vehicles.map(({ odometerKm }) => odometerKm),
    defects: inAnyOrder(
      defects.map((one) => [one.vehicleId, one.text, one.critical, one.openedAt]),
    ),
  };
}

it("shows a driver with no signal what the server later decides, even if its replies are lost", async () => {
  const day = fc.asyncProperty(fc.array(taps, { minLength: 6, maxLength: 14 }), async (tapped) => {
    const owner = await signUpFirm(server, { drives: true });
    for (const add of [addVehicle, addVehicle, addTrailer, addTrailer, addTrailer])
      await add(owner);
    const pull = async (): Promise<Workset> => ({
      ...(await owner.get<OwnWork>("/me/workset")),
      ...(await owner.get<Firm>("/me/firm")),
    });

    let offline = await pull();
    const outbox: Queued[] = [];
    for (const tap of tapped) {
      server.clock.advance(MINUTE);
      const item = itemFor(tap, offline, iso(server.now()));
      if (!item) continue;
      outbox.push(item);
      offline = item[0].apply(offline, item[1]);
    }

    for (const [place, [operation, payload]] of outbox.entries()) {
      const call = operation.request(payload);
      expect((await owner.send(call.endpoint.method, pathOf(call), call.body)).status).toBeLessThan(
        300,
      );
      const unretired = outbox.slice(place);
      const replayed = unretired.reduce(
        (workset, [one, made]) => one.apply(workset, made),
        await pull(),
      );
      expect(asTheDriverSees(replayed)).toEqual(asTheDriverSees(offline));
    }
    expect(asTheDriverSees(await pull())).toEqual(asTheDriverSees(offline));
  });
  await fc.assert(day, { seed: 7, numRuns: 20 });
});
