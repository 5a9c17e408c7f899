import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { ChecklistKind } from "@tjd/core/checklists/template";
import type { ChecklistInput } from "@tjd/core/contracts/checklists";
import type { Consignment } from "@tjd/core/contracts/deliveries";
import { iso } from "@tjd/core/time/iso";
import { fail, ok } from "node:assert/strict";
import type { Operation } from "@/sync/operation";
import type { deliver, failDelivery } from "@/sync/operations/deliveries";
import type { amendWorkRest, switchWorkRest } from "@/sync/operations/fatigue";
import type { declineJob, takeStep } from "@/sync/operations/jobs";
import type { submitLoadCheck } from "@/sync/operations/loads";
import type { endShift, reportDefect, startShift, swapTrailers } from "@/sync/operations/shifts";
import type { ActionKind } from "./actions";
import type { Reading } from "./reader";
import { carrierIn, driverIn, regosIn, type Sight } from "./sight";
import { labelOf } from "./verdict";

type PayloadOf<Declared> = Declared extends Operation<infer Payload> ? Payload : never;

const entered = <Declared>({ action }: Sight) => action.payload as PayloadOf<Declared>;

const madeAt = <Item extends { id: string }>({ id }: Sight, records: Item[]): Item | undefined =>
  records.find((record) => record.id === id);

/** Throws unless `read` holds all of `seen`. It may have other fields, but no other list items. */
export function checkReadsAs(label: string, read: unknown, seen: unknown): void {
  if (read === seen) return;
  if (!(read instanceof Object && seen instanceof Object))
    fail(`${label} reads ${JSON.stringify(read)}, but its maker saw ${JSON.stringify(seen)}`);
  for (const field of Object.getOwnPropertyNames(seen))
    checkReadsAs(`${label}.${field}`, Reflect.get(read, field), Reflect.get(seen, field));
}

function checklistAsAsked(sight: Sight, kind: ChecklistKind, { answers }: ChecklistInput) {
  const { id, version, items } = currentChecklist(sight.workset.checklistTemplates, kind);
  return {
    templateId: id,
    templateVersion: version,
    submittedAt: iso(sight.action.at),
    answers: answers.map(({ itemId, result }) => {
      const { text, critical } = items.find((item) => item.id === itemId)!;
      return { itemId, text, critical, result };
    }),
  };
}

const signed = (sight: Sight) => ({ at: iso(sight.action.at), byName: driverIn(sight) });

function consignmentIn(sight: Sight): Consignment {
  const { customer, reference, pickup, drop, loadDesc, weightKg, ...job } = sight.job!;
  return {
    ...{ customer, reference, loadDesc, weightKg },
    pickupAddress: pickup.address,
    dropAddress: drop.address,
    expectedItemCount: job.expectedItemCount,
    dangerousGoods: job.dangerousGoods,
    ownerName: job.ownerOrgId === job.assigneeOrgId ? null : sight.names.get(job.ownerOrgId)!,
    carrierName: carrierIn(sight),
    driverName: driverIn(sight),
    regos: regosIn(sight),
  };
}

/** Finds a tap's record, and says how it must read. */
type Witness = (sight: Sight, reading: Reading) => [read: object | undefined, seen: object];

const proof: Witness = (sight, { proofs }) => {
  const { receiverName, itemCount, exception, note } = entered<typeof deliver>(sight);
  const isShort = itemCount! < (sight.job!.expectedItemCount ?? 0);
  return [
    madeAt(sight, proofs),
    {
      ...signed(sight),
      receiverName,
      itemCount,
      exception: exception ?? (isShort ? "short" : null),
      note: note ?? "",
      consignment: consignmentIn(sight),
    },
  ];
};

const start: Witness = (sight, { shifts, shiftAmendments }) => {
  const { vehicleId, startAt, workStartAt, enteredStart, check } =
    entered<typeof startShift>(sight);
  const shift = madeAt(sight, shifts);
  const amendment = shiftAmendments.find(({ edge }) => edge === "start");
  return [
    shift && { ...shift, check: shift.checklists[0], amendment },
    {
      startAt,
      workStartAt,
      driverName: driverIn(sight),
      vehicleRego: sight.names.get(vehicleId),
      check: checklistAsAsked(sight, "shift", check.checklist),
      amendment: enteredStart && {
        fromAt: enteredStart.openedAt,
        toAt: workStartAt,
        reason: enteredStart.reason,
        byName: driverIn(sight),
      },
    },
  ];
};

const WITNESSES: Record<ActionKind, Witness> = {
  "start shift": start,
  "entered start": start,
  "trailer swap"(sight, { shifts: [shift] }) {
    const { at, check } = entered<typeof swapTrailers>(sight);
    const event = shift?.events.find((one) => one.kind === "trailers_changed" && one.at === at);
    const wasChecked = check.checklist.answers.length > 0;
    return [
      event && { ...event, check: shift!.checklists.find(({ submittedAt }) => submittedAt === at) },
      {
        ...signed(sight),
        ...(wasChecked && { check: checklistAsAsked(sight, "shift", check.checklist) }),
      },
    ];
  },
  "end shift"(sight, { shifts: [shift], shiftAmendments }) {
    const corrected = shiftAmendments.find(({ edge }) => edge === "end");
    return [
      { endAt: corrected ? corrected.fromAt : shift?.endAt },
      { endAt: iso(sight.action.at) },
    ];
  },
  "corrected end"(sight, { shiftAmendments }) {
    const { endAt, reason } = entered<typeof endShift>(sight);
    return [
      shiftAmendments.find(({ edge, toAt }) => edge === "end" && toAt === endAt),
      { fromAt: sight.shift!.endAt, reason, byName: driverIn(sight), madeAt: iso(sight.action.at) },
    ];
  },
  "work or rest"(sight, { workRest }) {
    const { kind, startAt } = entered<typeof switchWorkRest>(sight);
    return [madeAt(sight, workRest), { kind, startAt, endAt: null }];
  },
  amendment: (sight, { workRest }) => [
    madeAt(sight, workRest),
    { ...entered<typeof amendWorkRest>(sight), byName: driverIn(sight) },
  ],
  defect(sight, { defects }) {
    const { vehicleId, text, note, openedAt } = entered<typeof reportDefect>(sight);
    const vehicleRego = sight.names.get(vehicleId);
    return [
      madeAt(sight, defects),
      { text, note, openedAt, vehicleRego, openedByName: driverIn(sight) },
    ];
  },
  "job step": (sight, { events }) => [
    madeAt(sight, events),
    {
      ...signed(sight),
      status: entered<typeof takeStep>(sight).status,
      driverName: driverIn(sight),
    },
  ],
  decline: (sight, { events }) => [
    madeAt(sight, events),
    { ...signed(sight), reason: entered<typeof declineJob>(sight).reason },
  ],
  "load check"(sight, { loadChecks }) {
    const { body } = entered<typeof submitLoadCheck>(sight);
    return [
      madeAt(sight, loadChecks),
      {
        ...checklistAsAsked(sight, "load", body),
        driverName: driverIn(sight),
        regos: regosIn(sight),
        weightKg: body.weightKg,
        bookedKg: sight.job!.weightKg,
      },
    ];
  },
  "read-back code": (sight, { loadChecks }) => [
    madeAt(
      sight,
      loadChecks.flatMap(({ decisions }) => decisions),
    ),
    {
      at: iso(sight.action.at),
      outcome: "approved",
      route: "code",
      byName: sight.names.get(sight.approverId),
    },
  ],
  delivery: proof,
  "short delivery": proof,
  "could not deliver": (sight, { failures }) => [
    madeAt(sight, failures),
    {
      ...signed(sight),
      reason: entered<typeof failDelivery>(sight).reason,
      consignment: consignmentIn(sight),
    },
  ],
};

/** Throws unless each tap can be read, applied or refused, as it was when the driver made it. */
export function checkTruth(sights: Sight[], reading: Reading): void {
  for (const sight of sights) {
    const label = labelOf(sight.action);
    const [read, seen] = WITNESSES[sight.action.kind](sight, reading);
    const refused = reading.refused.find(({ at }) => at === iso(sight.action.at));
    ok(read ?? refused, `${label} cannot be read anywhere`);
    if (read) checkReadsAs(label, read, seen);
    if (!refused) continue;
    const wasAccepted = madeAt(sight, reading.proofs)?.notes.some(
      ({ kind }) => kind === "accepted",
    );
    const applied = wasAccepted ?? read !== undefined;
    checkReadsAs(`refused ${label}`, refused, { userName: driverIn(sight), applied });
  }
}
