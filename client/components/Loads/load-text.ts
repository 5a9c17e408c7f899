import type { LoadDecision } from "@tjd/core/contracts/loads";
import { formatKg } from "@tjd/core/fields/numbers";
import type { LoadFailure } from "@tjd/core/loads/failures";
import type { LoadChange } from "@tjd/core/loads/voiding";
import { t } from "@/locales/en/loads";

export const changesText = (changes: readonly LoadChange[]): string =>
  changes.map((change) => t(`change.${change}`)).join(", ");

export const missedText = (changes: readonly LoadChange[]): string =>
  t("failure.booking_changed", { changes: changesText(changes) });

export function failureText(failure: LoadFailure): string {
  switch (failure.kind) {
    case "item":
      return t("failure.item", { text: failure.text });
    case "over_payload":
      return t("failure.over_payload", {
        onBoard: formatKg(failure.onBoardKg),
        limit: formatKg(failure.limitKg),
      });
    case "over_booked":
    case "under_booked":
      return t(`failure.${failure.kind}`, {
        weight: formatKg(failure.weightKg),
        booked: formatKg(failure.bookedKg),
      });
    case "goods_check":
      return t("failure.item", { text: t(`goods.checks.${failure.check}`) });
    case "goods_licence":
      return t(`failure.${failure.holder}Licence`);
    case "booking_changed":
      return missedText(failure.changes);
    default:
      return t(`failure.${failure.kind}`);
  }
}

/** Names the route of every approval. */
export function decisionText({ outcome, route, byName, changes }: LoadDecision): string {
  const name = byName ?? "";
  if (outcome === "voided") return t("decision.voided", { changes: changesText(changes) });
  if (outcome !== "approved") return t(`decision.${outcome}`, { name });
  if (route === "code" && byName === null) return t("decision.codeUnsent");
  return t(`decision.${route ?? "person"}`, { name });
}
