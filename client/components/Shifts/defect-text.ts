import type { OpenDefect } from "@tjd/core/contracts/shifts";
import { t } from "@/locales/en/shifts";

/** A check is worded as what should be true, so alone it would read as good news. */
export function defectText({ itemId, text }: Pick<OpenDefect, "itemId" | "text">): string {
  return itemId ? t("defect.failed", { text }) : text;
}
