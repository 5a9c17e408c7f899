import type { ChecklistKind } from "@tjd/core/checklists/template";
import type { ChecklistTemplate } from "@tjd/core/contracts/checklists";
import type { Page } from "@tjd/core/contracts/common";
import { iso } from "@tjd/core/time/iso";
import { insertIfNew } from "../db/insert";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Db, NewRow } from "../db/schema";
import { fromJson } from "../db/table";

interface TemplateFilter {
  id?: string | undefined;
  kind?: ChecklistKind | undefined;
  version?: number | undefined;
}

/** Published versions, newest first. */
export function listTemplates(
  db: Db,
  orgId: string,
  query: TemplateFilter & { cursor?: string; limit: number },
): Promise<Page<ChecklistTemplate>> {
  let templates = db
    .selectFrom("checklistTemplates")
    .selectAll("checklistTemplates")
    .select(nameOf("publishedBy", "publishedAt").as("publishedByName"))
    .where("checklistTemplates.orgId", "=", orgId);
  for (const field of ["id", "kind", "version"] as const) {
    const wanted = query[field];
    if (wanted !== undefined)
      templates = templates.where(`checklistTemplates.${field}`, "=", wanted);
  }
  return readPage(
    templates,
    { by: "checklistTemplates.version", direction: "desc" },
    query,
    (row) => ({
      ...row,
      items: fromJson(row.items),
      publishedAt: iso(row.publishedAt),
    }),
  );
}

export async function newestTemplate(
  db: Db,
  orgId: string,
  filter: TemplateFilter,
): Promise<ChecklistTemplate | undefined> {
  return (await listTemplates(db, orgId, { ...filter, limit: 1 })).items[0];
}

export async function isTemplateIdTaken(db: Db, id: string): Promise<boolean> {
  const holder = db.selectFrom("checklistTemplates").select("id").where("id", "=", id).limit(1);
  return (await holder.executeTakeFirst()) !== undefined;
}

/** False when someone else published that version first. */
export function insertTemplate(db: Db, values: NewRow<"checklistTemplates">): Promise<boolean> {
  return insertIfNew(db, "checklistTemplates", [values]);
}
