import type { ReactNode } from "react";
import Facts from "@/components/Facts";
import Notice from "@/components/Notice";
import type { Overtaken } from "@/hooks/forms/use-edit";
import { useText } from "@/locales/en/edits";

export type SavedValue = [label: string, value: string | boolean | null | undefined];

interface NewerValuesProps<Values> {
  overtaken: Overtaken<Values> | null;
  /** How each field of the saved record reads. */
  saved: { [Field in keyof Values]?: SavedValue };
  title?: string;
}

/** What was saved while a form was open, to be read before the form is saved over it. */
export default function NewerValues<Values>({
  overtaken,
  saved,
  title,
}: NewerValuesProps<Values>): ReactNode {
  const t = useText();
  if (!overtaken) return null;
  const { fields, isOwn, saveAsNew } = overtaken;
  const items = fields.flatMap((field) => {
    if (!saved[field]) return [];
    const [label, value] = saved[field];
    const text = typeof value === "boolean" ? t(value ? "yes" : "no") : value;
    return { label, value: text || t("blank") };
  });
  const hint = isOwn ? "alreadySavedHint" : "staleHint";
  return (
    <Notice
      tone="danger"
      title={isOwn ? t("alreadySaved") : (title ?? t("stale"))}
      message={t(items.length > 0 ? hint : "noClash")}
      action={saveAsNew && { label: t("saveAsNew"), onPress: saveAsNew }}
    >
      {items.length > 0 && <Facts items={items} />}
    </Notice>
  );
}
