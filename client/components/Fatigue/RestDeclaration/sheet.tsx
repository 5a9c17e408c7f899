import { checkDeclaration, MOST_DECLARED_SPANS } from "@tjd/core/fatigue/entry-checks";
import { iso } from "@tjd/core/time/iso";
import { DAY } from "@tjd/core/time/units";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import { useFieldArray, useForm, type FieldPath } from "react-hook-form";
import Button from "@/components/Button";
import Card from "@/components/Card";
import DateTimeField from "@/components/Form/DateTimeField";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { now } from "@/device/clock";
import { useDraft } from "@/hooks/forms/use-draft";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/fatigue";
import { declare, type OtherWork } from "./declare";

interface Values {
  work: OtherWork[];
}

interface DeclarationSheetProps {
  from: number;
  zone: Zone;
  startsWithWork: boolean;
  onClose: () => void;
}

const BLANK: OtherWork = { startAt: "", endAt: "" };

const instants = ({ startAt, endAt }: OtherWork) => ({
  startAt: Date.parse(startAt),
  endAt: Date.parse(endAt),
});

/** The last day's pieces of work, a day later. */
function nextDayOf(work: OtherWork[]): OtherWork[] {
  const spans = work.map(instants).filter(({ startAt, endAt }) => startAt < endAt);
  const lastEnd = Math.max(...spans.map(({ endAt }) => endAt));
  return spans
    .filter(({ startAt }) => startAt >= lastEnd - DAY)
    .map(({ startAt, endAt }) => ({ startAt: iso(startAt + DAY), endAt: iso(endAt + DAY) }));
}

export default function DeclarationSheet({
  from,
  zone,
  startsWithWork,
  onClose,
}: DeclarationSheetProps): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText(zone);
  const form = useForm<Values>({ defaultValues: { work: startsWithWork ? [BLANK] : [] } });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "work" });
  const draft = useDraft("rest-declaration", form);
  const room = MOST_DECLARED_SPANS - fields.length;

  async function save({ work }: Values): Promise<void> {
    const refusal = checkDeclaration({ startAt: from, endAt: now() }, work.map(instants));
    if (refusal) {
      const field = refusal.field as FieldPath<Values>;
      return form.setError(field, { message: refusal.reason }, { shouldFocus: true });
    }
    await declare(from, work);
    await draft.clear();
    onClose();
  }

  const saveLabel = t(fields.length === 0 ? "declare.none" : "declare.save");
  return (
    <Sheet
      open
      title={t("declare.gapTitle")}
      onClose={onClose}
      footer={<Button size="large" label={saveLabel} onPress={form.handleSubmit(save)} />}
    >
      <Text>{t("declare.intro", { since: dateTime(from) })}</Text>
      <Text tone="muted">{t("declare.stationary")}</Text>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        const removeButton = (
          <IconButton
            icon="delete"
            label={t("declare.remove", { number })}
            single
            onPress={() => remove(index)}
          />
        );
        return (
          <Card key={id} title={t("declare.piece", { number })} right={removeButton}>
            <DateTimeField
              control={control}
              name={`work.${index}.startAt`}
              label={t("declare.start", { number })}
              zone={zone}
            />
            <DateTimeField
              control={control}
              name={`work.${index}.endAt`}
              label={t("declare.end", { number })}
              zone={zone}
            />
          </Card>
        );
      })}
      <Row wrap>
        <Button
          variant="secondary"
          icon="add"
          fit
          label={t("declare.add")}
          disabled={room <= 0}
          onPress={() => append(BLANK)}
        />
        {fields.length > 0 && (
          <Button
            variant="quiet"
            fit
            label={t("declare.repeat")}
            onPress={() => append(nextDayOf(form.getValues("work")).slice(0, room))}
          />
        )}
      </Row>
    </Sheet>
  );
}
