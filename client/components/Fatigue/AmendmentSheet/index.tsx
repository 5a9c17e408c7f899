import { checkAmendment } from "@tjd/core/fatigue/entry-checks";
import { ENTRY_KINDS, type EntryKind } from "@tjd/core/fatigue/timeline";
import { parseIso } from "@tjd/core/time/iso";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import DateTimeField from "@/components/Form/DateTimeField";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Segmented from "@/components/Form/Segmented";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { now } from "@/device/clock";
import { useDraft } from "@/hooks/forms/use-draft";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { useText } from "@/locales/en/fatigue";
import { toast } from "@/stores/toast";

export interface AmendmentValues {
  kind: EntryKind;
  startAt: string;
  endAt: string | null;
  reason: string;
}

export interface AmendmentStart extends Omit<AmendmentValues, "reason"> {
  /** The base on the day being amended. */
  zone?: Zone;
}

export const BLANK_AMENDMENT: AmendmentStart = { kind: "rest", startAt: "", endAt: null };

interface AmendmentSheetProps {
  driverId: string;
  zone: Zone;
  start: AmendmentStart;
  /** For compliance. A driver may amend only the last seven days. */
  anyPeriod?: boolean;
  onSave: (amendment: AmendmentValues) => Promise<unknown>;
  onClose: () => void;
}

export default function AmendmentSheet({
  driverId,
  zone: baseToday,
  start: { zone = baseToday, ...start },
  anyPeriod = false,
  onSave,
  onClose,
}: AmendmentSheetProps): ReactNode {
  const t = useText();
  const hasLeft = useHasLeft();
  const form = useForm<AmendmentValues>({ defaultValues: { ...start, reason: "" } });
  const { control } = form;
  const draft = useDraft(`amendment:${driverId}:${start.startAt}`, form);

  async function save(values: AmendmentValues): Promise<void> {
    const span = {
      startAt: Date.parse(values.startAt),
      endAt: parseIso(values.endAt),
    };
    const refusal = checkAmendment(span, now(), anyPeriod);
    if (refusal) {
      const field = refusal.field as keyof typeof span;
      return form.setError(field, { message: refusal.reason }, { shouldFocus: true });
    }
    await onSave(values);
    await draft.clear();
    toast.success(t("amendments.saved"));
    if (!hasLeft()) onClose();
  }

  const formName = { title: t("amendments.sheetTitle") };
  const { submit, busy, error } = useSubmit(form, save, formName);

  const kinds = ENTRY_KINDS.map((value) => ({ value, label: t(`diary.kind.${value}`) }));
  return (
    <Sheet
      open
      title={t("amendments.sheetTitle")}
      onClose={onClose}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("amendments.save")} busy={busy} onPress={submit} />
        </>
      }
    >
      <Text tone="muted">{t("amendments.intro")}</Text>
      <Segmented control={control} name="kind" label={t("amendments.kind")} options={kinds} />
      <DateTimeField control={control} name="startAt" label={t("amendments.start")} zone={zone} />
      <DateTimeField
        control={control}
        name="endAt"
        label={t("amendments.end")}
        hint={t("amendments.endHint")}
        zone={zone}
        optional
      />
      <Field control={control} name="reason" label={t("amendments.reasonLabel")} kind="multiline" />
    </Sheet>
  );
}
