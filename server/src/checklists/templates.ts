import { BUILT_IN_CHECKLISTS, isBuiltInChecklist } from "@tjd/core/checklists/built-in";
import { CHECKLIST_KINDS, type Checklist, type ChecklistKind } from "@tjd/core/checklists/template";
import type { ChecklistTemplate, NewChecklistTemplate } from "@tjd/core/contracts/checklists";
import { checkVersion, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { toJson } from "../db/table";
import type { Read, Write } from "../http/context";
import { insertTemplate, isTemplateIdTaken, newestTemplate } from "./template-queries";

/** Published versions never change: each edit is the next version of its kind. */
export async function publishTemplate(
  write: Write,
  { kind, basedOnVersion, ...body }: z.output<typeof NewChecklistTemplate>,
): Promise<ChecklistTemplate | Refusal> {
  const { db, caller, now } = write;
  const { orgId } = caller;
  const current = await newestTemplate(db, orgId, { kind });
  const stale = checkVersion(basedOnVersion, current ?? { version: 0 });
  if (stale) return stale;

  const id = body.id ?? current?.id ?? newId();
  if (id !== current?.id && (isBuiltInChecklist(id) || (await isTemplateIdTaken(db, id))))
    return refuse("id_taken");
  const version = (current?.version ?? 0) + 1;
  const items = body.items.map((item) => ({
    ...item,
    id: item.id ?? newId(),
    about: kind === "load" ? ("vehicle" as const) : item.about,
  }));
  const row = {
    id,
    version,
    orgId,
    kind,
    items: toJson(items),
    publishedAt: now,
    publishedBy: caller.id,
  };
  if (!(await insertTemplate(db, row))) return refuse("stale_edit");

  await audit(write, {
    action: `published version ${version}`,
    subjectKind: `${kind} checklist`,
    subjectId: id,
    before: current && { items: current.items },
    after: { items },
  });
  return (await newestTemplate(db, orgId, { kind, version }))!;
}

export async function currentTemplates({ db, caller }: Read): Promise<ChecklistTemplate[]> {
  const templates = [];
  for (const kind of CHECKLIST_KINDS)
    templates.push(await newestTemplate(db, caller.orgId, { kind }));
  return templates.filter((template) => template !== undefined);
}

/** The version that a driver answered, however old. Unnamed, it is the current one. */
export async function answeredChecklist(
  { db, caller }: Read,
  kind: ChecklistKind,
  { templateId: id, templateVersion: version }: { templateId?: string; templateVersion?: number },
): Promise<Checklist | undefined> {
  const builtIn = BUILT_IN_CHECKLISTS[kind];
  if (id === builtIn.id) return builtIn;
  const published = await newestTemplate(db, caller.orgId, { kind, id, version });
  return (
    published ??
    (id === undefined && (version ?? builtIn.version) === builtIn.version ? builtIn : undefined)
  );
}
