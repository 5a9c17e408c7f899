import { ANSWER_RESULTS } from "@tjd/core/checklists/answers";
import {
  GOODS_CHECKS,
  GOODS_CLASSES,
  GOODS_UNITS,
  parseGoodsQuantity,
  parseUnNumber,
} from "@tjd/core/loads/dangerous-goods";
import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import Field from "@/components/Form/Field";
import Segmented from "@/components/Form/Segmented";
import Select from "@/components/Form/Select";
import { plainOption } from "@/components/Inputs/options";
import Section from "@/components/Section";
import { useText } from "@/locales/en/loads";
import type { CheckValues } from "./check-values";

interface YesOrNoProps {
  control: Control<CheckValues>;
  name: "dangerousGoods" | "largeReceptacle";
  label: string;
}

function YesOrNo(props: YesOrNoProps): ReactNode {
  const t = useText();
  const options = (["no", "yes"] as const).map((value) => ({ value, label: t(`goods.${value}`) }));
  return <Segmented {...props} options={options} />;
}

function GoodsDetailFields({ control }: { control: Control<CheckValues> }): ReactNode {
  const t = useText();
  const results = ANSWER_RESULTS.map((value) => ({ value, label: t(`goods.results.${value}`) }));
  return (
    <>
      <Field
        control={control}
        name="goods.unNumber"
        label={t("goods.unNumber")}
        kind="integer"
        parse={parseUnNumber}
      />
      <Select
        control={control}
        name="goods.goodsClass"
        label={t("goods.goodsClass")}
        options={GOODS_CLASSES.map(plainOption)}
      />
      <Field
        control={control}
        name="goods.quantity"
        label={t("goods.quantity")}
        kind="decimal"
        parse={parseGoodsQuantity}
      />
      <Segmented
        control={control}
        name="goods.unit"
        label={t("goods.unit")}
        options={GOODS_UNITS.map(plainOption)}
      />
      <YesOrNo control={control} name="largeReceptacle" label={t("goods.largeReceptacle")} />
      {GOODS_CHECKS.map((check) => (
        <Segmented
          key={check}
          control={control}
          name={`goods.checks.${check}`}
          label={t(`goods.checks.${check}`)}
          hint={check === "document" ? t("goods.documentHint") : undefined}
          // The transport document always applies.
          options={check === "document" ? results.filter(({ value }) => value !== "na") : results}
        />
      ))}
    </>
  );
}

export default function GoodsFields({
  control,
  declared,
}: {
  control: Control<CheckValues>;
  declared: boolean;
}): ReactNode {
  const t = useText();
  const present = useWatch({ control, name: "dangerousGoods" }) === "yes";
  return (
    <Section title={t("goods.title")} hint={t(declared ? "goods.declared" : "goods.undeclared")}>
      <YesOrNo control={control} name="dangerousGoods" label={t("goods.present")} />
      {present ? <GoodsDetailFields control={control} /> : null}
    </Section>
  );
}
