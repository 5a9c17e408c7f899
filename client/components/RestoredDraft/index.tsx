import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { useText } from "@/locales/en/edits";

export default function RestoredDraft({ onDiscard }: { onDiscard(): Promise<void> }): ReactNode {
  const t = useText();
  return (
    <Notice
      tone="info"
      message={t("restored")}
      action={{ label: t("discard"), onPress: onDiscard }}
    />
  );
}
