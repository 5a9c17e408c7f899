import { windowProblems, type JobWindow } from "@tjd/core/jobs/fields";
import { dateIn, instantAt, minuteOfDay } from "@tjd/core/time/calendar";
import { iso } from "@tjd/core/time/iso";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import DateTimeField from "@/components/Form/DateTimeField";
import { ZONE_OPTIONS } from "@/components/Inputs/options";
import SelectInput from "@/components/Inputs/SelectInput";
import Section from "@/components/Section";
import { useText } from "@/locales/en/jobs-office";
import { TIME_FIELDS, type JobValues } from "./values";

/** A time that is blank or half typed is NaN, which no comparison finds fault with. */
function instantOf(value: string | null): number {
  return value?.endsWith("Z") ? Date.parse(value) : NaN;
}

function problemAt(field: keyof JobWindow, values: JobValues): string | undefined {
  return windowProblems({
    windowStart: instantOf(values.windowStart),
    windowEnd: instantOf(values.windowEnd),
    pickupBy: instantOf(values.pickupBy),
    deliverFrom: instantOf(values.deliverFrom),
  })[field];
}

export default function TimeFields({ form }: { form: UseFormReturn<JobValues> }): ReactElement {
  const t = useText();
  const { control } = form;
  const zone = useWatch({ control, name: "timezone" });

  /** "08:00" stays "08:00", now in the chosen zone. */
  const changeZone = (next: Zone): void => {
    for (const field of TIME_FIELDS) {
      const at = instantOf(form.getValues(field));
      if (at) form.setValue(field, iso(instantAt(next, dateIn(zone, at), minuteOfDay(zone, at))));
    }
    form.setValue("timezone", next);
  };

  return (
    <Section title={t("form.times")}>
      {(["windowStart", "windowEnd", "pickupBy", "deliverFrom"] as const).map((field) => (
        <DateTimeField
          key={field}
          control={control}
          name={field}
          label={t(`field.${field}`)}
          zone={zone}
          optional={field === "pickupBy" || field === "deliverFrom"}
          validate={(_, values) => problemAt(field, values)}
        />
      ))}
      <SelectInput
        label={t("field.timezone")}
        hint={t("form.zoneHint")}
        options={ZONE_OPTIONS}
        value={zone}
        onChange={changeZone}
      />
    </Section>
  );
}
