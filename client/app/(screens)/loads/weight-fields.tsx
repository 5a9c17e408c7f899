import { formatKg, parseWeightKg } from "@tjd/core/fields/numbers";
import type { LoadSetting } from "@tjd/core/loads/failures";
import { isUnderBooked, WEIGHT_SOURCES } from "@tjd/core/loads/weight";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import Field from "@/components/Form/Field";
import RadioGroup from "@/components/Form/RadioGroup";
import Segmented from "@/components/Form/Segmented";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { useTextScale } from "@/device/display/text-scale";
import { t as text, useText } from "@/locales/en/loads";
import { confirm } from "@/stores/questions";
import type { CheckValues } from "./check-values";
import PayloadMeter from "./payload-meter";

/** Above this text size the three sources do not fit across a phone. */
const LARGEST_SIDE_BY_SIDE = 1.25;

/** Queries a weight that looks like a slip, and says whether to go on with it. */
export async function confirmWeight(weightKg: number, { booked }: LoadSetting): Promise<boolean> {
  if (!isUnderBooked(weightKg, booked.weightKg)) return true;
  return confirm({
    title: text("weight.query.title", { weight: formatKg(weightKg) }),
    message: text("weight.query.message", { booked: formatKg(booked.weightKg) }),
    confirmLabel: text("weight.query.confirm"),
    cancelLabel: text("weight.query.change"),
  });
}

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
