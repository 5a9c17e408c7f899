import type { InductionFile, InductionRecord } from "@tjd/core/contracts/inductions";
import { t } from "@/locales/en/inductions";

interface FilledSlot {
  slot: InductionRecord["slots"][number];
  files: InductionFile[];
}

/** The slots that hold files. The scan of an induction done on paper is in none, so it gets its own. */
export function filesBySlot({ slots, files }: InductionRecord): FilledSlot[] {
  const scan = { id: "", name: t("files.scan"), instructions: "", required: false };
  return [...slots, scan]
    .map((slot) => ({ slot, files: files.filter(({ slotId }) => slotId === slot.id) }))
    .filter((filled) => filled.files.length > 0);
}
