import {
  ITEM_SUBJECTS,
  type ChecklistItem,
  type ChecklistKind,
} from "@tjd/core/checklists/template";
import { parseName, parseNote } from "@tjd/core/fields/text";
import type { ReactElement } from "react";
import type { Control, UseFieldArrayReturn } from "react-hook-form";
import Card from "@/components/Card";
import Columns from "@/components/Columns";
import Checkbox from "@/components/Form/Checkbox";
import Field from "@/components/Form/Field";
import Select from "@/components/Form/Select";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { newId } from "@/device/ids";
import { useText } from "@/locales/en/checklists-office";

type ItemValues = Omit<ChecklistItem, "help"> & { help: string | null };

export interface EditorValues {
  basedOnVersion: number;
  items: ItemValues[];
}

export function blankItem(): ItemValues {
  return {
    id: newId(),
    text: "",
    critical: false,
    photoRequired: false,
    about: "vehicle",
    help: null,
  };
}

interface ItemEditorProps {
  control: Control<EditorValues>;
  items: UseFieldArrayReturn<EditorValues, "items", "rowKey">;
  kind: ChecklistKind;
  index: number;
}

export default function ItemEditor({ control, items, kind, index }: ItemEditorProps): ReactElement {
  const t = useText();
  const number = index + 1;
  const path = `items.${index}` as const;
  return (
    <Card variant="outlined">
      <Row gap="none">
        <Text size="lead" weight="bold" heading grow>
          {t("item", { number })}
        </Text>
        <IconButton
          icon="arrow-upward"
          label={t("moveUp", { number })}
          disabled={index === 0}
          onPress={() => items.move(index, index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          label={t("moveDown", { number })}
          disabled={number === items.fields.length}
          onPress={() => items.move(index, index + 1)}
        />
        <IconButton
          icon="delete"
          label={t("remove", { number })}
          disabled={items.fields.length === 1}
          single
          onPress={() => items.remove(index)}
        />
      </Row>
      <Columns weights={[3, 2]}>
        <Field control={control} name={`${path}.text`} label={t("text")} parse={parseName} />
        <Field
          control={control}
          name={`${path}.help`}
          label={t("help")}
          parse={parseNote}
          optional
        />
      </Columns>
      <Columns weights={[3, 2]}>
        <Row gap="xl" wrap>
          <Checkbox control={control} name={`${path}.critical`} label={t("critical")} />
          <Checkbox control={control} name={`${path}.photoRequired`} label={t("photoRequired")} />
        </Row>
        {kind === "shift" && (
          <Select
            control={control}
            name={`${path}.about`}
            label={t("about")}
            options={ITEM_SUBJECTS.map((value) => ({ value, label: t(`subjects.${value}`) }))}
          />
        )}
      </Columns>
    </Card>
  );
}
