import { numberParser } from "@tjd/core/fields/numbers";
import { parseName } from "@tjd/core/fields/text";
import type { NamedField } from "@tjd/core/reports/catalogue";
import { rangeProblem, type Range } from "@tjd/core/reports/filters";
import { inWords } from "@tjd/core/reports/values";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import Columns from "@/components/Columns";
import CheckboxGroup from "@/components/Form/CheckboxGroup";
import DateField from "@/components/Form/DateField";
import Field from "@/components/Form/Field";
import Segmented from "@/components/Form/Segmented";
import { t } from "@/locales/en/reports";
import type { FilterValues, ReportValues } from "./values";

const parseAmount = numberParser({ max: Number.MAX_SAFE_INTEGER });
const YES_OR_NO = [
  { value: true, label: t("filter.yes") },
  { value: false, label: t("filter.no") },
];

export function endsOf<End extends string | number>({ from, to }: FilterValues): Range<End> {
  return { from: from ?? undefined, to: to ?? undefined } as Range<End>;
}

function endsProblem(filter: FilterValues): string | undefined {
  return (filter.from ?? filter.to) === null ? t("filter.needsEnd") : rangeProblem(endsOf(filter));
}

interface FilterInputProps {
  control: Control<ReportValues>;
  index: number;
  field: NamedField;
}

export default function FilterInput({ control, index, field }: FilterInputProps): ReactNode {
  const { type, label, choices = [] } = field;
  const whole = { control, name: `filters.${index}.value`, label } as const;
  if (type === "text")
    return <Field {...whole} label={t("filter.contains", { field: label })} parse={parseName} />;
  if (type === "flag") return <Segmented {...whole} options={YES_OR_NO} />;
  if (type === "choice") {
    const options = choices.map((value) => ({ value, label: inWords(value) }));
    return <CheckboxGroup {...whole} options={options} minWidth={136} />;
  }
  return (
    <Columns minWidth={180}>
      {(["from", "to"] as const).map((end) => {
        const props = {
          control,
          name: `filters.${index}.${end}`,
          label: t(end === "from" ? "filter.least" : "filter.most", { field: label }),
          optional: true,
          validate: (_: unknown, { filters }: ReportValues) =>
            end === "to" ? endsProblem(filters[index]!) : undefined,
        } as const;
        return type === "number" ? (
          <Field key={end} {...props} kind="decimal" parse={parseAmount} />
        ) : (
          <DateField key={end} {...props} />
        );
      })}
    </Columns>
  );
}
