import { expiryState } from "@tjd/core/compliance/expiry";
import type { ComplianceItem } from "@tjd/core/contracts/compliance";
import { parseDate } from "@tjd/core/fields/dates";
import type { ReactNode } from "react";
import { dueText } from "@/components/Compliance/ExpiringDocuments/due-text";
import Notice from "@/components/Notice";
import { useToday } from "@/hooks/time/use-today";
import { useText } from "@/locales/en/compliance-office";
import { dotted } from "@/utils/dotted";

interface LicenceEffectsProps {
  licence: Pick<ComplianceItem, "kind" | "expiresAt">;
  onFile: ComplianceItem[];
}

/** What putting a person's licence in force will do, said before it is done. */
export default function LicenceEffects({ licence, onFile }: LicenceEffectsProps): ReactNode {
  const t = useText();
  const today = useToday();
  // A form holds a half-typed date as it was typed.
  const date = parseDate(licence.expiresAt ?? "");
  const expiresAt = date.ok ? date.value : null;
  return (
    <>
      {!!expiresAt && expiryState(expiresAt, today) === "expired" && (
        <Notice
          tone="danger"
          title={t("effects.past")}
          message={licence.kind === "licence" ? t("effects.blocks") : undefined}
        />
      )}
      {onFile.map((old) => (
        <Notice
          key={old.id}
          tone={expiresAt && expiresAt < old.expiresAt! ? "warning" : "info"}
          title={t("effects.replaces")}
          message={dotted([old.number, old.licenceClass, t("renews.due", { due: dueText(old) })])}
        />
      ))}
    </>
  );
}
