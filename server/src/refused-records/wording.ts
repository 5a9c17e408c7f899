import { valuesAt, type Wording } from "@tjd/core/refused-records/contents";
import { findUser } from "../accounts/queries";
import { answeredChecklist } from "../checklists/templates";
import { namesOf } from "../db/names";
import type { Read } from "../http/context";
import { hook } from "../http/hook";
import { findVehicles } from "../vehicles/queries";

export interface RefusedRequest {
  kind: string;
  userId: string;
  request: Record<string, unknown>;
}

/** A feature above this one words the ids in its own kinds of request. */
export const refusedWording = hook<[read: Read, record: RefusedRequest, at: number], Wording>();

/** A refused request may hold any id at all, so only the firm's own are named. */
async function partyWording({ db, caller }: Read, request: unknown, at: number): Promise<Wording> {
  const idsAt = (...fields: string[]) => [...new Set(valuesAt(request, fields) as string[])];
  const unitIds = idsAt("vehicleId", "trailerId", "trailerIds", "subjectId");
  const ids = (await findVehicles(db, caller.orgId, unitIds)).map(({ id }) => id);
  for (const id of idsAt("driverId", "subjectId")) {
    if (await findUser(db, caller.orgId, id)) ids.push(id);
  }
  if (ids.length === 0) return {};
  const names = await namesOf(db, ids);
  return Object.fromEntries(ids.map((id) => [id, names(id, at)!]));
}

async function checklistWording(read: Read, { kind, request }: RefusedRequest): Promise<Wording> {
  const isLoad = kind === "load_check";
  const answered = isLoad ? request : request.checklist;
  if (!answered) return {};
  const checklist = await answeredChecklist(read, isLoad ? "load" : "shift", answered);
  return Object.fromEntries((checklist?.items ?? []).map(({ id, text }) => [id, text]));
}

/** The regos, names and questions that a request's ids stood for at that time. */
export async function wordingOf(read: Read, record: RefusedRequest, at: number): Promise<Wording> {
  return Object.assign(
    await partyWording(read, record.request, at),
    await checklistWording(read, record),
    ...(await refusedWording(read, record, at)),
  );
}
