import { entityOf, fieldsOf, type NamedField } from "@tjd/core/reports/catalogue";
import { isDated } from "@tjd/core/reports/fields";
import { rangeProblem, workDaysProblem } from "@tjd/core/reports/filters";
import { Fragment, type ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import Columns from "@/components/Columns";
import Divider from "@/components/Divider";
import DateField from "@/components/Form/DateField";
import Select from "@/components/Form/Select";
import IconButton from "@/components/IconButton";
import type { Option } from "@/components/Inputs/parts/props";
import SelectInput from "@/components/Inputs/SelectInput";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import { t } from "@/locales/en/reports";
import type { ReportPartProps } from "./column-picker";
import FilterInput, { endsOf } from "./filter-input";
import { blankFilter, fieldNamed } from "./values";

const optionOf = ({ key, label }: NamedField): Option => ({ value: key, label });

export default function Filters({ control, entity }: ReportPartProps): ReactNode {
  const { fields: rows, append, remove } = useFieldArray({ control, name: "filters" });
  const rangeField = useWatch({ control, name: "range.field" });
  const unused = fieldsOf(entity).filter(
    ({ key, right }) => !right && !rows.some(({ field }) => field === key),
  );
  const { needsRange } = entityOf(entity);
  return (
    <Stack>
      <Select
        control={control}
        name="range.field"
        label={t("filter.dateField")}
        hint={t("filter.rangeHint")}
        options={unused.filter(isDated).map(optionOf)}
      />
      <Columns minWidth={180}>
        <DateField
          control={control}
          name="range.from"
          label={t("filter.from")}
          optional={!needsRange}
        />
        <DateField
          control={control}
          name="range.to"
          label={t("filter.to")}
          optional={!needsRange}
          validate={(_, { range }) =>
            (needsRange ? workDaysProblem : rangeProblem)(endsOf<string>(range))
          }
        />
      </Columns>
      {rows.map((row, index) => {
        const field = fieldNamed(entity, row.field);
        return (
          <Fragment key={row.id}>
            <Divider />
            <Row align="start">
              <Stack grow>
                <FilterInput control={control} index={index} field={field} />
              </Stack>
              <IconButton
                icon="close"
                label={t("filter.remove", { field: field.label })}
                single
                onPress={() => remove(index)}
              />
            </Row>
          </Fragment>
        );
      })}
      <Divider />
      <SelectInput
        label={t("filter.add")}
        placeholder={t("filter.choose")}
        options={unused.filter(({ key }) => key !== rangeField).map(optionOf)}
        value={null}
        onChange={(key) => append(blankFilter(key))}
      />
    </Stack>
  );
}
