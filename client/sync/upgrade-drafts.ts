import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { ChecklistKind } from "@tjd/core/checklists/template";
import type { Firm } from "@tjd/core/contracts/workset";
import type { Tagged } from "./api/api";
import type { Records } from "./records";
import { storageKeys } from "./storage-keys";

/** By the part of a draft's name that comes before any colon. */
const CHECKLIST_OF_FORM: Record<string, ChecklistKind> = {
  "shift-checklist": "shift",
  "trailer-swap": "shift",
  "report-defect": "shift",
  load: "load",
};

/**
 * The first release saved answers without their checklist, and showed them against the cached one.
 * This gives each such draft that checklist, so it must run before a pull replaces the cache.
 */
export async function upgradeDrafts(records: Records, userId: string): Promise<void> {
  if (await records.read(storageKeys.draftsUpgraded(userId))) return;
  const prefix = storageKeys.draft(userId, "");
  for (const key of await records.keys(prefix)) {
    const kind = CHECKLIST_OF_FORM[key.slice(prefix.length).split(":")[0]!];
    // Its form reports a draft that cannot be read.
    const draft = kind && (await records.read<object>(key).catch(() => undefined));
    if (!draft || "checklist" in draft) continue;
    const firm = await records.read<Tagged<Firm>>(storageKeys.cache(userId, "firm"));
    if (!firm) break;
    const checklist = currentChecklist(firm.body.checklistTemplates, kind);
    await records.write(key, { ...draft, checklist });
  }
  await records.write(storageKeys.draftsUpgraded(userId), true);
}
