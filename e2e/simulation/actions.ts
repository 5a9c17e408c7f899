import type { Answer, Question } from "@tjd/core/checklists/answers";
import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { ReadBackProof } from "@tjd/core/contracts/read-back";
import { recordedOver } from "@tjd/core/fatigue/amendments";
import type { Span } from "@tjd/core/fatigue/spans";
import { stepAfter } from "@tjd/core/jobs/states";
import { currentShift } from "@tjd/core/shifts/states";
import { iso } from "@tjd/core/time/iso";
import { fatigueLogOf } from "@/sync/fatigue-log";
import type { Operation, Workset } from "@/sync/operation";
import { deliver, failDelivery, unitsIn } from "@/sync/operations/deliveries";
import { amendWorkRest, switchWorkRest } from "@/sync/operations/fatigue";
import { declineJob, takeStep } from "@/sync/operations/jobs";
import { loadCheckPayload } from "@/sync/operations/load-check-payload";
import { approveByCode, checksOf, submitLoadCheck } from "@/sync/operations/loads";
import { finishCheck, planStart, planSwap } from "@/sync/operations/shift-check";
import { endShift, reportDefect, startShift, swapTrailers } from "@/sync/operations/shifts";
import { keysOf, type StoredFile } from "@/sync/stored-file";

export type ActionKind =
  | "start shift"
  | "entered start"
  | "end shift"
  | "corrected end"
  | "amendment"
  | "trailer swap"
  | "work or rest"
  | "defect"
  | "job step"
  | "decline"
  | "load check"
  | "read-back code"
  | "delivery"
  | "short delivery"
  | "could not deliver";

/** One tap, as the screens would queue it. */
export interface Action {
  kind: ActionKind;
  operation: Operation;
  payload: unknown;
  at: number;
  jobId?: string;
}

/** What the driver has in front of them. */
export interface Moment {
  workset: Workset;
  at: number;
  id: string;
}

const position = { lat: -27.47, lng: 153.03, accuracyM: 8 };

function action<Payload>(
  kind: ActionKind,
  { at }: Moment,
  operation: Operation<Payload>,
  payload: Payload,
  job?: DriverJob,
): Action {
  return { kind, operation, payload, at, jobId: job?.id };
}

const recordOf = ({ id, at }: Moment, job: DriverJob) => ({
  id,
  jobId: job.id,
  jobVersion: job.version,
  at: iso(at),
  ...position,
});

const truckIn = ({ vehicles }: Workset) => vehicles.find(({ type }) => type !== "trailer")!;

function allPass(questions: Question[], photos: StoredFile[] = []): Answer[] {
  return questions.map(({ id, trailerId }, index) => ({
    itemId: id,
    trailerId,
    result: "pass",
    photoKeys: index === 0 ? keysOf(photos) : [],
  }));
}

/** `beganAt` is when the driver says that work began, if that was before the checklist. */
export function startingShift(moment: Moment, photos: StoredFile[] = [], beganAt?: number): Action {
  const { workset, id } = moment;
  const at = iso(moment.at);
  const { id: vehicleId, odometerKm } = truckIn(workset);
  const plan = planStart(workset, vehicleId, []);
  const check = finishCheck(plan, { answers: allPass(plan.questions, photos), photos, at });
  const start = {
    id,
    vehicleId,
    trailerIds: [],
    startAt: at,
    workStartAt: at,
    startOdometer: odometerKm,
    check,
  };
  if (beganAt === undefined) return action("start shift", moment, startShift, start);
  return action("entered start", moment, startShift, {
    ...start,
    workStartAt: iso(beganAt),
    enteredStart: { openedAt: at, reason: "Loaded in the yard first" },
  });
}

export function endingShift(moment: Moment): Action {
  const shiftId = currentShift(moment.workset.shifts)!.id;
  return action("end shift", moment, endShift, {
    shiftId,
    endAt: iso(moment.at),
    previousEndAt: null,
    endOdometer: null,
  });
}

/** Types an end for the last shift, whether or not it has one. */
export function correctingEnd(moment: Moment, endAt: number): Action {
  const shift = moment.workset.shifts.at(-1)!;
  return action("corrected end", moment, endShift, {
    shiftId: shift.id,
    endAt: iso(endAt),
    previousEndAt: shift.endAt,
    endOdometer: null,
    reason: "Ended it at the wrong time",
    madeAt: iso(moment.at),
  });
}

export function amending(moment: Moment, kind: "work" | "rest", span: Span): Action {
  return action("amendment", moment, amendWorkRest, {
    id: moment.id,
    kind,
    startAt: iso(span.start),
    endAt: iso(span.end),
    original: recordedOver(fatigueLogOf(moment.workset).record, span),
    reason: "Forgot to tap",
    madeAt: iso(moment.at),
  });
}

/** Couples the firm's trailer, or drops it if it is on. */
export function swappingTrailer(moment: Moment, takePhotos: () => StoredFile[]): Action {
  const { workset, id } = moment;
  const at = iso(moment.at);
  const shift = currentShift(workset.shifts)!;
  const trailerIds = workset.vehicles
    .filter((unit) => unit.type === "trailer" && !shift.trailerIds.includes(unit.id))
    .map((unit) => unit.id);
  const plan = planSwap(workset, shift, trailerIds);
  const photos = plan.questions.length > 0 ? takePhotos() : [];
  const check = finishCheck(plan, { answers: allPass(plan.questions, photos), photos, at });
  return action("trailer swap", moment, swapTrailers, {
    id,
    shiftId: shift.id,
    at,
    trailerIds,
    check,
  });
}

export function switchingTo(moment: Moment, kind: "work" | "rest"): Action {
  const shiftId = currentShift(moment.workset.shifts)?.id ?? null;
  return action("work or rest", moment, switchWorkRest, {
    id: moment.id,
    shiftId,
    kind,
    startAt: iso(moment.at),
  });
}

export function reportingDefect(moment: Moment, photos: StoredFile[] = []): Action {
  const { workset, id, at } = moment;
  const fault = { itemId: null, text: "Cracked mirror", note: "Passenger side", critical: false };
  return action("defect", moment, reportDefect, {
    ...fault,
    id,
    vehicleId: truckIn(workset).id,
    openedAt: iso(at),
    photos,
  });
}

export function stepping(moment: Moment, job: DriverJob): Action {
  const status = stepAfter(job.status)!;
  return action("job step", moment, takeStep, { ...recordOf(moment, job), status }, job);
}

export function declining(moment: Moment, job: DriverJob): Action {
  const payload = { ...recordOf(moment, job), reason: "No room on the truck" };
  return action("decline", moment, declineJob, payload, job);
}

export function checkingLoad(moment: Moment, job: DriverJob, files: StoredFile[]): Action {
  const { workset, id, at } = moment;
  const answers = allPass(currentChecklist(workset.checklistTemplates, "load").items);
  const found = {
    weightKg: job.weightKg,
    weightSource: "docket",
    dangerousGoods: false,
    goods: null,
  } as const;
  const entry = { ...found, id, at, position, answers, photoKeys: keysOf(files), files };
  return action("load check", moment, submitLoadCheck, loadCheckPayload(workset, job, entry), job);
}

export function enteringCode(moment: Moment, job: DriverJob, proof: ReadBackProof): Action {
  const { workset, id, at } = moment;
  const checkId = checksOf(workset, job.id).at(-1)!.id;
  const approval = { id, jobId: job.id, checkId, at: iso(at), proof };
  return action("read-back code", moment, approveByCode, approval, job);
}

export function delivering(
  moment: Moment,
  job: DriverJob,
  {
    signature = null,
    photos = [],
    short = false,
  }: { signature?: StoredFile | null; photos?: StoredFile[]; short?: boolean },
): Action {
  const outcome = short
    ? ({ itemCount: 3, exception: "short", note: "One pallet left behind" } as const)
    : { itemCount: job.expectedItemCount ?? 4, exception: null, note: null };
  const proof = {
    ...recordOf(moment, job),
    ...outcome,
    units: unitsIn(moment.workset),
    receiverName: "Trần Thị Ánh",
    signature,
    photos,
  };
  return action(short ? "short delivery" : "delivery", moment, deliver, proof, job);
}

export function failingDelivery(moment: Moment, job: DriverJob, photos: StoredFile[]): Action {
  const failure = {
    ...recordOf(moment, job),
    units: unitsIn(moment.workset),
    reason: "site_closed",
    photos,
    note: null,
  } as const;
  return action("could not deliver", moment, failDelivery, failure, job);
}

/** The next thing to do for a job that is going to plan. */
export function advancing(moment: Moment, job: DriverJob, takePhotos: () => StoredFile[]): Action {
  if (job.status === "at_pickup") return checkingLoad(moment, job, takePhotos());
  return job.status === "at_drop"
    ? delivering(moment, job, { photos: takePhotos() })
    : stepping(moment, job);
}
