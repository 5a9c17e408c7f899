import { iso } from "@tjd/core/time/iso";
import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import type { EarlierDraft } from "@/hooks/forms/use-visit-draft";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/edits";
import { dotted } from "@/utils/dotted";

/** Offers what was entered on an earlier visit and never sent. */
export default function EarlierVisit({ draft }: { draft: EarlierDraft | null }): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  if (!draft) return null;
  return (
    <Notice
      tone="info"
      title={t("earlier.title")}
      message={t("earlier.hint", { visit: dotted([dateTime(iso(draft.at)), draft.about]) })}
      action={{ label: t("earlier.restore"), onPress: draft.restore }}
    />
  );
}
