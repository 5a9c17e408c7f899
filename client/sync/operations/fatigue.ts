import { fatigueApi, type RecordedPart, type WorkRestEntry } from "@tjd/core/contracts/fatigue";
import { declaredEntries } from "@tjd/core/fatigue/declarations";
import type { EntryKind } from "@tjd/core/fatigue/timeline";
import { callTo } from "../api/call";
import { defineOperation, type Operation, type Workset } from "../operation";
import { keepingBreaches } from "./amendments";

type Essentials = "id" | "kind" | "startAt" | "source" | "madeAt";
type QueuedEntry = Pick<WorkRestEntry, Essentials> & Partial<WorkRestEntry>;

// A subject of their own, so that work and rest never wait behind an upload.
export const WORK_REST = "work-rest";
const subject = (): string => WORK_REST;

function withEntries(workset: Workset, queued: QueuedEntry[]): Workset {
  if (workset.workRest.some(({ id }) => id === queued[0]?.id)) return workset;
  const entries = queued.map((entry) => ({
    driverId: workset.user.id,
    shiftId: null,
    endAt: null,
    reason: null,
    byName: null,
    selfApproved: false,
    receivedAt: entry.madeAt,
    clockOffsetMs: null,
    clockFlag: null,
    ...entry,
  }));
  return { ...workset, workRest: [...workset.workRest, ...entries] };
}

interface WorkRestSwitch {
  id: string;
  shiftId: string | null;
  kind: EntryKind;
  startAt: string;
}

export const switchWorkRest = defineOperation<WorkRestSwitch>({
  name: "fatigue.switch.v1",
  request: (entry) => callTo(fatigueApi.recordEntry, { body: entry }),
  subject,
  apply: (workset, entry) =>
    withEntries(workset, [{ ...entry, source: "logged", madeAt: entry.startAt }]),
});

interface Amendment {
  id: string;
  kind: EntryKind;
  startAt: string;
  endAt: string | null;
  reason: string;
  madeAt: string;
  original?: RecordedPart[];
}

export const amendWorkRest = defineOperation<Amendment>({
  name: "fatigue.amend.v1",
  request: (amendment) => callTo(fatigueApi.amend, { body: amendment }),
  subject,
  apply(workset, amendment) {
    const entry = { ...amendment, source: "amended" as const, byName: workset.user.name };
    return keepingBreaches(workset, withEntries(workset, [entry]), amendment.madeAt);
  },
});

interface DeclaredSpan {
  id: string;
  startAt: string;
  endAt: string;
}

export const declareRest = defineOperation<DeclaredSpan & { work: DeclaredSpan[] }>({
  name: "fatigue.declare.v1",
  request: (declaration) => callTo(fatigueApi.declareRest, { body: declaration }),
  subject,
  apply: (workset, { work, ...rest }) => withEntries(workset, declaredEntries(rest, work)),
});

export const operations: Operation[] = [switchWorkRest, amendWorkRest, declareRest];
