import type { ReadBackProof } from "@tjd/core/contracts/read-back";
import { shiftsApi, type OpenDefect, type OwnShift } from "@tjd/core/contracts/shifts";
import { blocksAfterDropping, blocksUnseen, shiftStatus } from "@tjd/core/shifts/blocks";
import type { Block } from "@tjd/core/shifts/gate";
import { closingOf, endingWhenReplaced } from "@tjd/core/shifts/states";
import { odometerDoubt } from "@tjd/core/vehicles/odometer";
import { callTo } from "../api/call";
import { defineOperation, type Operation, type Workset } from "../operation";
import { keysOf, type StoredFile } from "../stored-file";
import { keepingBreaches, withShiftAmendment } from "./amendments";
import { WORK_REST } from "./fatigue";
import { voidOffCombination } from "./loads";
import type { ShiftCheck } from "./shift-check";

/** One lane for all of a driver's shifts, as each start can close or inherit from the one before. */
const subject = (): string => "shift";

function withShift(
  workset: Workset,
  shiftId: string,
  change: (shift: OwnShift) => Partial<OwnShift> | null,
): Workset {
  const shifts = workset.shifts.map((shift) =>
    shift.id === shiftId ? { ...shift, ...change(shift) } : shift,
  );
  return { ...workset, shifts };
}

function withReading(workset: Workset, vehicleId: string, km: number | null | undefined): Workset {
  const vehicles = workset.vehicles.map((vehicle) =>
    vehicle.id === vehicleId && km && !odometerDoubt(km, vehicle.odometerKm)
      ? { ...vehicle, odometerKm: km }
      : vehicle,
  );
  return { ...workset, vehicles };
}

function withDefects(workset: Workset, found: OpenDefect[]): Workset {
  const isHeld = (defect: OpenDefect): boolean =>
    workset.defects.some(
      (held) =>
        held.vehicleId === defect.vehicleId &&
        held.text === defect.text &&
        held.openedAt === defect.openedAt,
    );
  return { ...workset, defects: [...workset.defects, ...found.filter((one) => !isHeld(one))] };
}

function withClosed(
  workset: Workset,
  shiftId: string,
  closing: Pick<OwnShift, "endAt" | "ending"> & { endOdometer?: number | null | undefined },
): Workset {
  const shift = workset.shifts.find(({ id }) => id === shiftId);
  if (!shift) return workset;
  const endOdometer = closing.endOdometer ?? shift.endOdometer;
  const closed = withShift(workset, shiftId, () => ({ ...closing, endOdometer, status: "closed" }));
  return withReading(closed, shift.vehicleId, closing.endOdometer);
}

interface ShiftStart {
  id: string;
  vehicleId: string;
  trailerIds: string[];
  startAt: string;
  workStartAt: string;
  enteredStart?: { openedAt: string; reason: string };
  startOdometer: number;
  replaces?: { shiftId: string; endOdometer: number | null } | undefined;
  check: ShiftCheck;
}

export const startShift = defineOperation<ShiftStart>({
  name: "shift.start.v1",
  subject,
  after: ({ check }) => check.voids,
  files: ({ check }) => check.photos,
  request: ({ check, ...start }) =>
    callTo(shiftsApi.start, { body: { ...start, checklist: check.checklist } }),
  apply(before, { check, replaces, enteredStart, ...start }) {
    if (before.shifts.some(({ id }) => id === start.id)) return before;
    let workset = before;
    if (enteredStart) {
      const { openedAt: fromAt, reason } = enteredStart;
      const { id: shiftId, workStartAt: toAt, startAt: madeAt } = start;
      workset = withShiftAmendment(workset, {
        shiftId,
        edge: "start",
        fromAt,
        toAt,
        reason,
        madeAt,
      });
    }
    const replaced = workset.shifts.find(({ id }) => id === replaces?.shiftId);
    if (replaced && replaced.status !== "closed") {
      workset = withClosed(workset, replaced.id, {
        endAt: start.startAt,
        ending: endingWhenReplaced(replaced),
        endOdometer: replaces?.endOdometer,
      });
    }
    const shift: OwnShift = {
      ...start,
      driverId: workset.user.id,
      endAt: null,
      endOdometer: null,
      status: shiftStatus({ endAt: null, blocks: check.blocks }),
      ending: null,
      checkId: start.id,
      blocks: check.blocks,
      override: null,
      flags: [],
    };
    workset = withDefects({ ...workset, shifts: [...workset.shifts, shift] }, check.defects);
    workset = withReading(workset, start.vehicleId, start.startOdometer);
    return shift.status === "open" ? voidOffCombination(workset, shift, start.startAt) : workset;
  },
});

interface ShiftFinish {
  shiftId: string;
  endAt: string;
  previousEndAt: string | null;
  endOdometer: number | null;
  reason?: string | undefined;
  /** When the end was typed. */
  madeAt?: string;
}

export const endShift = defineOperation<ShiftFinish>({
  name: "shift.end.v1",
  subject,
  // A typed end amends the breaks that were logged before it.
  after: ({ reason }) => (reason ? [WORK_REST] : []),
  request: ({ shiftId, ...body }) => callTo(shiftsApi.end, { params: { id: shiftId }, body }),
  apply(workset, { shiftId, endAt, previousEndAt, endOdometer, reason, madeAt = endAt }) {
    const shift = workset.shifts.find(({ id }) => id === shiftId);
    if (shift?.endAt !== previousEndAt) return workset;
    const end = { endAt, endOdometer, ending: closingOf(shift, reason) };
    if (!reason || endAt === previousEndAt) return withClosed(workset, shiftId, end);
    const change = { shiftId, edge: "end" as const, fromAt: previousEndAt, toAt: endAt, madeAt };
    const amended = withShiftAmendment(workset, { ...change, reason });
    return keepingBreaches(workset, withClosed(amended, shiftId, end), madeAt);
  },
});

type ShiftOverride = { id: string; shiftId: string; checkId: string; at: string } & (
  { proof: ReadBackProof } | { note: string; blocks?: Block[] }
);

export const overrideShift = defineOperation<ShiftOverride>({
  name: "shift.override.v1",
  subject,
  request: (body) => callTo(shiftsApi.override, { body }),
  apply(workset, override) {
    const { shiftId, checkId, at } = override;
    const shift = workset.shifts.find(({ id }) => id === shiftId);
    if (shift?.status !== "blocked" || shift.checkId !== checkId) return workset;
    const seen = ("note" in override && override.blocks) || shift.blocks;
    const blocks = blocksUnseen(shift.blocks, seen);
    const status = shiftStatus({ ...shift, blocks });
    const lifted = withShift(workset, shiftId, () => ({
      status,
      blocks,
      override:
        "note" in override
          ? { route: "self", byName: workset.user.name, note: override.note, at }
          : { route: "code", byName: null, note: "", at },
    }));
    return status === "open" ? voidOffCombination(lifted, shift, at) : lifted;
  },
});

interface TrailerSwap {
  id: string;
  shiftId: string;
  at: string;
  trailerIds: string[];
  /** Why a trailer that blocks the shift was dropped. */
  reason?: string;
  check: ShiftCheck;
}

export const swapTrailers = defineOperation<TrailerSwap>({
  name: "shift.trailers.v1",
  subject,
  after: ({ check }) => check.voids,
  files: ({ check }) => check.photos,
  request: ({ check, ...swap }) =>
    callTo(shiftsApi.swapTrailers, { body: { ...swap, checklist: check.checklist } }),
  apply(workset, { id: checkId, shiftId, at, trailerIds, reason, check }) {
    const shift = workset.shifts.find(({ id }) => id === shiftId);
    if (!shift || shift.status === "closed" || shift.checkId === checkId) return workset;
    const blocks = [...blocksAfterDropping(shift, { trailerIds, reason }), ...check.blocks];
    const status = shiftStatus({ ...shift, blocks });
    const changed = withShift(workset, shiftId, () => ({ trailerIds, checkId, blocks, status }));
    const swapped = withDefects(changed, check.defects);
    const { vehicleId } = shift;
    return status === "open" ? voidOffCombination(swapped, { vehicleId, trailerIds }, at) : swapped;
  },
});

export const reportDefect = defineOperation<OpenDefect & { photos: StoredFile[] }>({
  name: "defect.report.v1",
  subject: ({ id }) => `defect:${id}`,
  files: ({ photos }) => photos,
  request: ({ photos, ...defect }) =>
    callTo(shiftsApi.reportDefect, { body: { ...defect, photoKeys: keysOf(photos) } }),
  apply: (workset, { photos: _photos, ...defect }) => withDefects(workset, [defect]),
});

export const operations: Operation[] = [
  startShift,
  endShift,
  overrideShift,
  swapTrailers,
  reportDefect,
];
