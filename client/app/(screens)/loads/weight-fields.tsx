import { formatKg, parseWeightKg } from "@tjd/core/fields/numbers";
import type { LoadSetting } from "@tjd/core/loads/failures";
import { WEIGHT_SOURCES } from "@tjd/core/loads/weight";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import Field from "@/components/Form/Field";
import RadioGroup from "@/components/Form/RadioGroup";
import Segmented from "@/components/Form/Segmented";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { useTextScale } from "@/device/display/text-scale";
import { useText } from "@/locales/en/loads";
import type { CheckValues } from "./check-values";
import PayloadMeter from "./payload-meter";

/** Above this text size the three sources do not fit across a phone. */
const LARGEST_SIDE_BY_SIDE = 1.25;

interface WeightFieldsProps {
  control: Control<CheckValues>;
  setting: LoadSetting;
}

export default function WeightFields({ control, setting }: WeightFieldsProps): ReactNode {
  const t = useText();
  const SourceChoice = useTextScale() > LARGEST_SIDE_BY_SIDE ? RadioGroup : Segmented;
  // The form holds text that does not parse as it was typed.
  const weightKg = Number(useWatch({ control, name: "weightKg" })) || 0;
  const { otherFreightKg, payloadLimitKg, booked } = setting;
  return (
    <Section
      title={t("weight.title")}
      hint={t("weight.booked", { weight: formatKg(booked.weightKg) })}
    >
      <Field
        control={control}
        name="weightKg"
        label={t("weight.actual")}
        kind="decimal"
        parse={parseWeightKg}
        suffix="kg"
      />
      <SourceChoice
        control={control}
        name="weightSource"
        label={t("weight.source")}
        options={WEIGHT_SOURCES.map((value) => ({ value, label: t(`weight.sources.${value}`) }))}
      />
      <PayloadMeter onBoardKg={weightKg + otherFreightKg} limitKg={payloadLimitKg} />
      {otherFreightKg > 0 ? (
        <Text size="caption" tone="muted">
          {t("weight.others", { weight: formatKg(otherFreightKg) })}
        </Text>
      ) : null}
    </Section>
  );
}
