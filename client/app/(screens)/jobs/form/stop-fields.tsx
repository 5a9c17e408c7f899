import { formatPhone, parsePhone } from "@tjd/core/fields/identifiers";
import { coordinatesOf, formatCoordinates, parseCoordinates } from "@tjd/core/fields/position";
import { useState, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import Field from "@/components/Form/Field";
import PlacesMap from "@/components/Jobs/PlacesMap";
import { useMapKey } from "@/components/Map/use-map-key";
import Section from "@/components/Section";
import { useText } from "@/locales/en/jobs-office";
import UsedPlaces from "./used-places";
import type { JobValues } from "./values";

interface StopFieldsProps {
  form: UseFormReturn<JobValues>;
  stop: "pickup" | "drop";
}

export default function StopFields({ form, stop }: StopFieldsProps): ReactElement {
  const t = useText();
  const { control } = form;
  const hasStreets = useMapKey() !== null;
  const [pinning, setPinning] = useState(false);
  const [address, typedAt] = useWatch({ control, name: [`${stop}Address`, `${stop}At`] });
  // Until it parses, the form holds the text as typed.
  const at = typeof typedAt === "object" ? typedAt : null;
  const checked = { shouldValidate: true };

  return (
    <Section title={t(`form.${stop}`)}>
      <Field control={control} name={`${stop}Address`} label={t(`field.${stop}Address`)} />
      <UsedPlaces
        form={form}
        field={`${stop}Address`}
        onPick={({ address, lat, lng }) => {
          form.setValue(`${stop}Address`, address, checked);
          form.setValue(`${stop}At`, coordinatesOf({ lat, lng }), checked);
        }}
      />
      <Field
        control={control}
        name={`${stop}At`}
        label={t(`field.${stop}At`)}
        hint={t("form.coordinatesHint")}
        kind="figures"
        parse={parseCoordinates}
        format={formatCoordinates}
        optional
      />
      {hasStreets && !pinning && (
        <Button
          label={t("form.pin")}
          icon="place"
          variant="quiet"
          size="small"
          fit
          onPress={() => setPinning(true)}
        />
      )}
      {pinning && (
        <PlacesMap
          places={[{ role: stop, address, lat: null, lng: null, ...at }]}
          onPick={(picked) => form.setValue(`${stop}At`, picked, checked)}
        />
      )}
      <Columns gap="md" minWidth={200}>
        <Field
          control={control}
          name={`${stop}ContactName`}
          label={t(`field.${stop}ContactName`)}
          optional
        />
        <Field
          control={control}
          name={`${stop}ContactPhone`}
          label={t(`field.${stop}ContactPhone`)}
          kind="phone"
          parse={parsePhone}
          format={formatPhone}
          optional
        />
      </Columns>
    </Section>
  );
}
