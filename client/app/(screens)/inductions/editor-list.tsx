import type { ReactNode } from "react";
import { useFieldArray, useFormState, type Control, type FieldArray } from "react-hook-form";
import Accordion from "@/components/Accordion";
import Button from "@/components/Button";
import Card from "@/components/Card";
import type { IconName } from "@/components/Icon";
import IconButton from "@/components/IconButton";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import { useText } from "@/locales/en/inductions-office";
import type { EditorValues } from "./editor-values";

type ListName = "pages" | "questions" | "slots";

interface EditorListProps<Name extends ListName> {
  control: Control<EditorValues>;
  name: Name;
  icon: IconName;
  most: number;
  addLabel: string;
  itemTitle(number: number): string;
  blank(): FieldArray<EditorValues, Name>;
  children(index: number): ReactNode;
}

/** One of the editor's ordered lists, with its add, move and remove buttons. */
export default function EditorList<Name extends ListName>(props: EditorListProps<Name>): ReactNode {
  const { control, name, icon, most, addLabel, itemTitle, blank, children } = props;
  const t = useText();
  const { fields, append, remove, move } = useFieldArray({ control, name });
  const { errors } = useFormState({ control, name });
  return (
    <Accordion
      title={t(`editor.${name as ListName}`)}
      icon={icon}
      right={<Pill label={String(fields.length)} />}
      startOpen
      forceOpen={!!errors[name]}
    >
      {fields.map(({ id }, index) => {
        const title = itemTitle(index + 1);
        const buttons = (
          <Row gap="none">
            {index > 0 && (
              <IconButton
                icon="arrow-upward"
                label={t("editor.moveUp", { name: title })}
                onPress={() => move(index, index - 1)}
              />
            )}
            {index < fields.length - 1 && (
              <IconButton
                icon="arrow-downward"
                label={t("editor.moveDown", { name: title })}
                onPress={() => move(index, index + 1)}
              />
            )}
            <IconButton
              icon="delete"
              label={t("editor.remove", { name: title })}
              single
              onPress={() => remove(index)}
            />
          </Row>
        );
        return (
          <Card key={id} variant="outlined" title={title} right={buttons}>
            {children(index)}
          </Card>
        );
      })}
      {fields.length < most && (
        <Button label={addLabel} icon="add" variant="secondary" onPress={() => append(blank())} />
      )}
    </Accordion>
  );
}
