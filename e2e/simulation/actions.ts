import type { Answer, Question } from "@tjd/core/checklists/answers";
import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import { stepAfter, type JobStatus } from "@tjd/core/jobs/states";
import { currentShift } from "@tjd/core/shifts/states";
import { iso } from "@tjd/core/time/iso";
import type { Operation, Workset } from "@/sync/operation";
import { deliver, failDelivery } from "@/sync/operations/deliveries";
import { switchWorkRest } from "@/sync/operations/fatigue";
import { declineJob, takeStep } from "@/sync/operations/jobs";
import { loadCheckPayload } from "@/sync/operations/load-check-payload";
import { submitLoadCheck } from "@/sync/operations/loads";
import { finishCheck, planStart } from "@/sync/operations/shift-check";
import { endShift, reportDefect, startShift } from "@/sync/operations/shifts";
import { keysOf, type StoredFile } from "@/sync/stored-file";

export type ActionKind =
  | "start shift"
  | "end shift"
  | "work or rest"
  | "defect"
  | "job step"
  | "decline"
  | "load check"
  | "delivery"
  | "short delivery"
  | "could not deliver";

/** One tap, as the screens would queue it. */
export interface Action {
  kind: ActionKind;
  operation: Operation;
  payload: unknown;
  at: number;
  /** The job that it is about, and the status that the driver then sees; null once it is gone. */
  job?: { id: string; status: JobStatus | null };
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
  job?: Action["job"],
): Action {
  return { kind, operation, payload, at, job };
}

const recordOf = ({ id, at }: Moment, job: DriverJob) => ({
  id,
  jobId: job.id,
  at: iso(at),
  ...position,
});

function allPass(questions: Question[], photos: StoredFile[] = []): Answer[] {
  return questions.map(({ id }, index) => ({
    itemId: id,
    result: "pass",
    photoKeys: index === 0 ? keysOf(photos) : [],
  }));
}

export function startingShift(moment: Moment, photos: StoredFile[] = []): Action {
  const { workset, id } = moment;
  const at = iso(moment.at);
  const { id: vehicleId, odometerKm } = workset.vehicles[0]!;
  const plan = planStart(workset, vehicleId, []);
  const check = finishCheck(plan, { answers: allPass(plan.questions, photos), photos, at });
  const start = {
    id,
    vehicleId,
    trailerIds: [],
    startAt: at,
    workStartAt: at,
    startOdometer: odometerKm,
  };
  return action("start shift", moment, startShift, { ...start, check });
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
    vehicleId: workset.vehicles[0]!.id,
    openedAt: iso(at),
    photos,
  });
}

export function stepping(moment: Moment, job: DriverJob): Action {
  const status = stepAfter(job.status)!;
  return action(
    "job step",
    moment,
    takeStep,
    { ...recordOf(moment, job), status },
    { id: job.id, status },
  );
}

export function declining(moment: Moment, job: DriverJob): Action {
  const payload = { ...recordOf(moment, job), reason: "No room on the truck" };
  return action("decline", moment, declineJob, payload, { id: job.id, status: null });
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
  return action("load check", moment, submitLoadCheck, loadCheckPayload(workset, job, entry), {
    id: job.id,
    status: "loaded",
  });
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
    : { itemCount: 4, exception: null, note: null };
  const proof = {
    ...recordOf(moment, job),
    ...outcome,
    receiverName: "Trần Thị Ánh",
    signature,
    photos,
  };
  return action(short ? "short delivery" : "delivery", moment, deliver, proof, {
    id: job.id,
    status: "delivered",
  });
}

export function failingDelivery(moment: Moment, job: DriverJob, photos: StoredFile[]): Action {
  const failure = { ...recordOf(moment, job), reason: "site_closed", photos, note: null } as const;
  return action("could not deliver", moment, failDelivery, failure, {
    id: job.id,
    status: job.status,
  });
}

/** The next thing to do for a job that is going to plan. */
export function advancing(moment: Moment, job: DriverJob, takePhotos: () => StoredFile[]): Action {
  if (job.status === "at_pickup") return checkingLoad(moment, job, takePhotos());
  return job.status === "at_drop"
    ? delivering(moment, job, { photos: takePhotos() })
    : stepping(moment, job);
}
