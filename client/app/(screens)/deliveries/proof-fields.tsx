import {
  DELIVERY_EXCEPTIONS,
  exceptionOf,
  isCountDoubtful,
  type DeliveryException,
} from "@tjd/core/deliveries/outcomes";
import { exceptionNoteProblem } from "@tjd/core/deliveries/rules";
import { parseName } from "@tjd/core/fields/text";
import { ITEM_COUNT } from "@tjd/core/jobs/fields";
import type { ReactElement, ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import Field from "@/components/Form/Field";
import Select from "@/components/Form/Select";
import Stepper from "@/components/Form/Stepper";
import Notice from "@/components/Notice";
import type { FormJob } from "@/hooks/jobs/held-job";
import { t as text, useText } from "@/locales/en/deliveries";
import { confirm } from "@/stores/questions";
import type { StoredFile } from "@/sync/stored-file";

export interface ProofValues {
  receiverName: string;
  signature: StoredFile | null;
  photos: StoredFile[];
  itemCount: number | null;
  condition: DeliveryException | "clean";
  note: string | null;
  /** Only a paper proof has its time typed in. */
  at?: string;
  /** The job as the driver had it when they began. */
  begunOn?: FormJob;
}

export const BLANK_PROOF: ProofValues = {
  receiverName: "",
  signature: null,
  photos: [],
  itemCount: null,
  condition: "clean",
  note: null,
};

export function exceptionIn(
  { condition, itemCount }: Partial<ProofValues>,
  expected: number | null,
): DeliveryException | null {
  return exceptionOf({ exception: condition === "clean" ? null : condition, itemCount }, expected);
}

/** Queries a count that looks like a slip, and says whether to go on with it. */
export async function confirmCount(
  { itemCount }: ProofValues,
  expected: number | null,
): Promise<boolean> {
  if (itemCount === null || expected === null || !isCountDoubtful(itemCount, expected)) return true;
  return confirm({
    title: text("proof.query.title", { itemCount }),
    message: text("proof.query.message", { expected }),
    confirmLabel: text("proof.query.confirm"),
    cancelLabel: text("proof.query.change"),
  });
}

interface ProofFieldsProps {
  control: Control<ProofValues>;
  /** The item count on the booking. */
  expected: number | null;
  /** The signature and photos, or the scan of a paper proof. */
  children: ReactNode;
}

/** The fields that a driver's proof of delivery and a paper one share. */
export default function ProofFields({
  control,
  expected,
  children,
}: ProofFieldsProps): ReactElement {
  const t = useText();
  const [condition, itemCount] = useWatch({ control, name: ["condition", "itemCount"] });
  const exception = exceptionIn({ condition, itemCount }, expected);
  const noteWanted = exceptionNoteProblem(exception, "");
  return (
    <>
      <Field
        control={control}
        name="receiverName"
        label={t("proof.receiver")}
        kind="name"
        parse={parseName}
      />
      {children}
      <Stepper
        control={control}
        name="itemCount"
        label={t("proof.count")}
        hint={expected === null ? t("proof.countHint") : t("proof.booked", { expected })}
        min={0}
        max={ITEM_COUNT.max}
        optional
      />
      <Select
        control={control}
        name="condition"
        label={t("proof.condition")}
        options={[
          { value: "clean", label: t("proof.clean") },
          ...DELIVERY_EXCEPTIONS.map((value) => ({ value, label: t(`exception.${value}`) })),
        ]}
      />
      {exception && condition === "clean" && expected !== null && (
        <Notice tone="warning" message={t("proof.isShort", { expected })} />
      )}
      <Field
        control={control}
        name="note"
        label={noteWanted ?? t("proof.note")}
        kind="multiline"
        optional={!noteWanted}
      />
    </>
  );
}
