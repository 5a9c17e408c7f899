import type { SavedReport } from "@tjd/core/contracts/reports";
import { parseName } from "@tjd/core/fields/text";
import { ENTITY_NAMES, entityOf, type EntityName } from "@tjd/core/reports/catalogue";
import { useEffect, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import Card from "@/components/Card";
import Columns from "@/components/Columns";
import Field from "@/components/Form/Field";
import { namedOption } from "@/components/Inputs/options";
import SelectInput from "@/components/Inputs/SelectInput";
import Notice from "@/components/Notice";
import { t } from "@/locales/en/reports";
import { closeOrAsk } from "@/stores/questions";
import { useUser } from "@/stores/session";
import Actions from "./actions";
import ColumnPicker from "./column-picker";
import Filters from "./filters";
import Results from "./results";
import { useReport } from "./use-report";
import { blankReport, withheldFrom } from "./values";

const ENTITY_OPTIONS = ENTITY_NAMES.map((value) => ({ value, label: entityOf(value).label }));

interface BuilderProps {
  reports: SavedReport[];
  opened: SavedReport | undefined;
  /** With no id, a new report. */
  onOpen: (id?: string) => void;
  onSaved: (id: string) => void;
  onEdited: (isEdited: boolean) => void;
}

export default function Builder({
  reports,
  opened,
  onOpen,
  onSaved,
  onEdited,
}: BuilderProps): ReactNode {
  const user = useUser();
  const report = useReport(opened, onSaved);
  const { control, formState, getValues, reset } = report.form;
  const { isDirty } = formState;
  useEffect(() => onEdited(isDirty), [isDirty, onEdited]);
  const entity = useWatch({ control, name: "entity" });
  const withheld = opened && !report.saved ? withheldFrom(user, opened) : [];
  const open = (id?: string): void => void closeOrAsk(isDirty, () => onOpen(id));
  const changeEntity = (next: EntityName): void =>
    reset({ ...blankReport(next), name: getValues("name") }, { keepDefaultValues: true });

  return (
    <>
      <Columns minWidth={220}>
        <SelectInput
          label={t("saved")}
          placeholder={t("newReport")}
          options={reports.map(namedOption)}
          value={opened?.id}
          onChange={open}
          onClear={open}
        />
        <SelectInput
          label={t("form.entity")}
          options={ENTITY_OPTIONS}
          value={entity}
          onChange={changeEntity}
        />
        <Field
          control={control}
          name="name"
          label={t("form.name")}
          hint={t("form.nameHint")}
          parse={parseName}
          optional
        />
      </Columns>
      {withheld.length > 0 && (
        <Notice
          tone="info"
          message={t("form.withheld", { fields: withheld.map(({ label }) => label).join(", ") })}
        />
      )}
      {report.isOutOfDate && (
        <Notice
          tone="warning"
          message={t("form.changed")}
          action={{ label: t("form.reopen"), onPress: () => open(opened?.id) }}
        />
      )}
      <Columns key={entity}>
        <Card variant="outlined">
          <ColumnPicker control={control} entity={entity} />
        </Card>
        <Card variant="outlined">
          <Filters control={control} entity={entity} />
        </Card>
      </Columns>
      <Actions report={report} onDeleted={() => onOpen()} />
      <Results run={report.shown} />
    </>
  );
}
