import { zoneAbbreviation, type Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useWatch, type FieldPath, type FieldValues } from "react-hook-form";
import { MINUTE } from "@tjd/core/time/units";
import type { Binding, Unbound } from "@/components/Form/binding";
import { useParsedText } from "@/components/Form/use-parsed-text";
import DateTextInput from "@/components/Inputs/DateInput/date-text-input";
import Message from "@/components/Inputs/parts/message";
import type { InputProps } from "@/components/Inputs/parts/props";
import TextInput from "@/components/Inputs/TextInput";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import { useTextScale } from "@/device/display/text-scale";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/kit";
import { formatDateAndTime, halves, joined, parseDateAndTime } from "./date-and-time";

const DATE_WIDTH = 170;
const TIME_WIDTH = 108;

type DateTimeFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Binding<
  Values,
  Name
> &
  Unbound<InputProps> & { zone?: Zone };

export default function DateTimeField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  label,
  hint,
  optional,
  disabled,
  zone: chosenZone,
}: DateTimeFieldProps<Values, Name>): ReactNode {
  const t = useText();
  const { zone } = useTimeText(chosenZone);
  const textScale = useTextScale();
  const now = useNow(MINUTE);
  const at = Date.parse(useWatch({ control, name })) || now;
  const { value, onChange, onBlur, error, focusRef } = useParsedText(
    { control, name, validate },
    {
      optional,
      parse: (text) => parseDateAndTime(zone, text),
      format: (instant) => formatDateAndTime(zone, instant),
    },
  );
  const [date, time] = halves(value);
  const both = { disabled, onBlur, error, hideMessage: true };
  return (
    <Stack gap="xs">
      <Row align="start" wrap>
        <View style={[styles.date, { flexBasis: DATE_WIDTH * textScale }]}>
          <DateTextInput
            {...both}
            label={label}
            accessibilityLabel={t("field.dateOf", { label })}
            optional={optional}
            focusRef={focusRef}
            value={date}
            onChange={(text) => onChange(joined(text, time))}
          />
        </View>
        <View style={[styles.time, { flexBasis: TIME_WIDTH * textScale }]}>
          <TextInput
            {...both}
            kind="figures"
            label={t("field.timeIn", { zone: zoneAbbreviation(zone, at) })}
            accessibilityLabel={t("field.timeOf", { label })}
            placeholder={t("field.timePattern")}
            value={time}
            onChange={(text) => onChange(joined(date, text))}
          />
        </View>
      </Row>
      <Message hint={hint} error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 1 },
});
