import { can } from "@tjd/core/access/roles";
import type { ChecklistResponse, RecordedAnswer } from "@tjd/core/contracts/checklists";
import type { Page, PageQuery } from "@tjd/core/contracts/common";
import { iso } from "@tjd/core/time/iso";
import type { SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { regoOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Db, NewRow, Schema } from "../db/schema";
import { fromJson, toFlag, toJson } from "../db/table";
import type { Read } from "../http/context";

export async function insertResponse(
  db: Db,
  response: NewRow<"checklistResponses">,
  answers: RecordedAnswer[],
): Promise<void> {
  await db.insertInto("checklistResponses").values(response).execute();
  if (answers.length === 0) return;
  const rows = answers.map(({ vehicleRego: _vehicleRego, ...answer }, position) => ({
    ...answer,
    responseId: response.id,
    position,
    critical: toFlag(answer.critical),
    photoKeys: toJson(answer.photoKeys),
  }));
  await db.insertInto("checklistAnswers").values(rows).execute();
}

type ResponseField = "id" | "shiftId" | "jobId";

/** Oldest first. The caller has already checked that the reader may see these records. */
export async function responsesBy(
  db: Db,
  field: ResponseField,
  values: readonly string[],
): Promise<ChecklistResponse[]> {
  if (values.length === 0) return [];
  const responses = await db
    .selectFrom("checklistResponses")
    .select(["id", "templateId", "templateVersion", "shiftId", "jobId", "submittedAt"])
    .where(field, "in", values)
    .orderBy("submittedAt")
    .execute();
  const answers = await db
    .selectFrom("checklistResponses")
    .innerJoin("checklistAnswers", "responseId", "checklistResponses.id")
    .selectAll("checklistAnswers")
    .select(regoOf<string | null>("vehicleId", "submittedAt").as("vehicleRego"))
    .where(`checklistResponses.${field}`, "in", values)
    .orderBy("position")
    .execute();

  const byId = new Map<string, ChecklistResponse>(
    responses.map((row) => [row.id, { ...row, submittedAt: iso(row.submittedAt), answers: [] }]),
  );
  for (const { responseId, position: _position, ...answer } of answers) {
    const { critical, photoKeys } = answer;
    byId
      .get(responseId)
      ?.answers.push({ ...answer, critical: critical === 1, photoKeys: fromJson(photoKeys) });
  }
  return [...byId.values()];
}

/** The office's are its firm's, and a driver's are those that they gave. */
function ownResponses({
  db,
  caller,
}: Read): SelectQueryBuilder<Schema, "checklistResponses", { id: string; submittedAt: number }> {
  const responses = db
    .selectFrom("checklistResponses")
    .select(["id", "submittedAt"])
    .where("orgId", "=", caller.orgId);
  return can(caller, "watch") ? responses : responses.where("userId", "=", caller.id);
}

export async function findOwnResponse(
  read: Read,
  id: string,
): Promise<ChecklistResponse | undefined> {
  const found = await ownResponses(read).where("id", "=", id).executeTakeFirst();
  return found && (await responsesBy(read.db, "id", [id]))[0];
}

export async function listOwnResponses(
  read: Read,
  page: z.output<typeof PageQuery>,
): Promise<Page<ChecklistResponse>> {
  const order = { by: "checklistResponses.submittedAt", direction: "desc" } as const;
  const { items: ids, nextCursor } = await readPage(
    ownResponses(read),
    order,
    page,
    ({ id }) => id,
  );
  return { items: (await responsesBy(read.db, "id", ids)).reverse(), nextCursor };
}
