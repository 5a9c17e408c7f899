import type { DriverInduction } from "@tjd/core/contracts/inductions";
import type { InductionProgress } from "@tjd/core/inductions/progress";
import { formatDate } from "@tjd/core/time/format";
import { t } from "@/locales/en/inductions";

/** "2 pages · 5 questions · 1 upload · Lasts 12 months". */
export function contentsText({ pages, questions, slots, validMonths }: DriverInduction): string {
  const counts = {
    pages: pages.length,
    questions: questions.length,
    uploads: slots.length,
    months: validMonths,
  };
  return (["pages", "questions", "uploads", "months"] as const)
    .filter((part) => counts[part] > 0)
    .map((part) => t(part, { count: counts[part] }))
    .join(" · ");
}

export function validityText({ validity, expiresAt }: InductionProgress): string | null {
  return (
    expiresAt &&
    t(validity === "expired" ? "expiredOn" : "validUntil", { date: formatDate(expiresAt) })
  );
}
