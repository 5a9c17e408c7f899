import { documentName } from "@tjd/core/compliance/kinds";
import { plainlyRenewed } from "@tjd/core/compliance/renewal";
import type { ComplianceItem } from "@tjd/core/contracts/compliance";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import { dueText } from "@/components/Compliance/ExpiringDocuments/due-text";
import { useBinding } from "@/components/Form/binding";
import RadioInput from "@/components/Inputs/RadioInput";
import { useText } from "@/locales/en/compliance-office";
import { dotted } from "@/utils/dotted";
import type { ItemValues } from "./item-values";

const SEPARATE = "separate";

/** The item that the person chose, or until they choose, the one that is plainly renewed. */
export function renewedBy(
  { renews, kind, title, number }: Pick<ItemValues, "renews" | "kind" | "title" | "number">,
  onFile: ComplianceItem[],
): ComplianceItem | undefined {
  if (renews === SEPARATE) return undefined;
  return (
    onFile.find(({ id }) => id === renews) ??
    plainlyRenewed({ kind, title: title ?? "", number: number ?? "" }, onFile)
  );
}

export default function RenewalField({
  control,
  onFile,
}: {
  control: Control<ItemValues>;
  onFile: ComplianceItem[];
}): ReactNode {
  const t = useText();
  const [renews, kind, title, number] = useWatch({
    control,
    name: ["renews", "kind", "title", "number"],
  });
  const chosen =
    renews === SEPARATE ? SEPARATE : renewedBy({ renews, kind, title, number }, onFile)?.id;
  const bound = useBinding({ control, name: "renews" }, () =>
    chosen ? undefined : t("renews.choose"),
  );
  const options = onFile.map((item) => ({
    value: item.id,
    label: t("renews.item", { name: documentName(item) }),
    hint: dotted([item.number, t("renews.due", { due: dueText(item) })]),
  }));
  return (
    <RadioInput
      {...bound}
      label={t("renews.label")}
      value={chosen ?? null}
      options={[...options, { value: SEPARATE, label: t("renews.separate") }]}
    />
  );
}
