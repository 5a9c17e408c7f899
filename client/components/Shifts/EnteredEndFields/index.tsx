import { parseReason } from "@tjd/core/fields/text";
import { checkEnd } from "@tjd/core/shifts/ending";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import DateTimeField from "@/components/Form/DateTimeField";
import Field from "@/components/Form/Field";
import { now } from "@/device/clock";
import { useText } from "@/locales/en/shifts";

export interface EndValues {
  endAt: string | null;
  reason: string | null;
  endOdometer: number | null;
}

interface EnteredEndFieldsProps {
  control: Control<EndValues>;
  startAt: string;
  hint?: string | undefined;
}

/** An end time typed afterwards, with its reason. The app never suggests a time. */
export default function EnteredEndFields(props: EnteredEndFieldsProps): ReactElement {
  const { control, startAt, hint } = props;
  const t = useText();
  return (
    <>
      <DateTimeField
        control={control}
        name="endAt"
        label={t("end.endAt")}
        hint={hint}
        validate={(endAt) =>
          endAt && checkEnd(Date.parse(endAt), Date.parse(startAt), now())?.reason
        }
      />
      <Field
        control={control}
        name="reason"
        label={t("end.reason")}
        hint={t("end.amends")}
        kind="multiline"
        parse={parseReason}
      />
    </>
  );
}
