import type { NewReport, ReportPatch, SavedReport } from "@tjd/core/contracts/reports";
import { checkVersion, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { definitionOf, readReport, type Definition } from "@tjd/core/reports/definition";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import type { Row } from "../db/schema";
import { toJson } from "../db/table";
import type { Write } from "../http/context";
import { findReport, insertReport, updateReport } from "./queries/saved";

type Stored = Pick<Row<"savedReports">, "name" | "entity" | "fields" | "filters">;

function checked({ caller }: Write, asked: Definition & { name: string }): Stored | Refusal {
  const report = readReport(asked, caller);
  if (isRefusal(report)) return report;
  const { entity, fields, filters } = definitionOf(report);
  return { name: asked.name, entity, fields: toJson(fields), filters: toJson(filters) };
}

export async function saveReport(
  write: Write,
  body: z.output<typeof NewReport>,
): Promise<SavedReport | Refusal> {
  const stored = checked(write, body);
  if (isRefusal(stored)) return stored;
  const after = await insertReport(write.db, {
    ...stored,
    id: body.id ?? newId(),
    orgId: write.caller.orgId,
    createdBy: write.caller.id,
    createdAt: write.now,
  });
  if (!after) return refuse("id_taken");
  await audit(write, { action: "created", subjectKind: "report", subjectId: after.id, after });
  return after;
}

export async function editReport(
  write: Write,
  id: string,
  patch: z.output<typeof ReportPatch>,
): Promise<SavedReport | Refusal> {
  const before = await findReport(write, id);
  if (!before) return refuse("not_found", "Report");
  const stored = checkVersion(patch.version, before) ?? checked(write, { ...before, ...patch });
  if (isRefusal(stored)) return stored;
  const after = await updateReport(write.db, before, stored);
  if (!after) return refuse("stale_edit");
  await audit(write, { action: "changed", subjectKind: "report", subjectId: id, before, after });
  return after;
}

export async function archiveReport(write: Write, id: string): Promise<{ ok: true } | Refusal> {
  const before = await findReport(write, id);
  if (!before) return refuse("not_found", "Report");
  if (!(await updateReport(write.db, before, { archivedAt: write.now })))
    return refuse("stale_edit");
  await audit(write, { action: "deleted", subjectKind: "report", subjectId: id, before });
  return { ok: true };
}
