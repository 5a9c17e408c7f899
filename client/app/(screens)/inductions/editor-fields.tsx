import { accountsApi } from "@tjd/core/contracts/accounts";
import { numberParser } from "@tjd/core/fields/numbers";
import { FILES_PER_PAGE, VALID_MONTHS } from "@tjd/core/inductions/content-rules";
import { LIMITS } from "@tjd/core/limits";
import type { ReactNode } from "react";
import { useWatch, type Control, type UseFormReturn } from "react-hook-form";
import CheckboxGroup from "@/components/Form/CheckboxGroup";
import Field from "@/components/Form/Field";
import RadioGroup from "@/components/Form/RadioGroup";
import Switch from "@/components/Form/Switch";
import { namedOption } from "@/components/Inputs/options";
import AttachmentsField from "@/components/Media/AttachmentsField";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import { newId } from "@/device/ids";
import { useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/inductions-office";
import EditorList from "./editor-list";
import { blankPage, type EditorValues } from "./editor-values";
import QuestionFields from "./question-fields";

const parseMonths = numberParser(VALID_MONTHS);

function NamedDrivers({ control }: { control: Control<EditorValues> }): ReactNode {
  const t = useText();
  const drivers = useServerList(accountsApi.listUsers, { query: { role: "driver", active: true } });
  return (
    <ServerData query={drivers} skeleton={{ count: 1, height: 52 }}>
      {(all) => (
        <CheckboxGroup
          control={control}
          name="driverIds"
          label={t("editor.drivers")}
          options={all.map(namedOption)}
        />
      )}
    </ServerData>
  );
}

export default function EditorFields({
  form,
  isPublished,
}: {
  form: UseFormReturn<EditorValues>;
  isPublished: boolean;
}): ReactNode {
  const t = useText();
  const { control } = form;
  const who = useWatch({ control, name: "who" });
  return (
    <>
      <Stack>
        <Field control={control} name="title" label={t("editor.name")} />
        <Field
          control={control}
          name="validMonths"
          label={t("editor.validMonths")}
          kind="integer"
          parse={parseMonths}
          suffix={t("editor.months")}
        />
        <RadioGroup
          control={control}
          name="who"
          label={t("editor.who")}
          options={(["everyone", "named"] as const).map((value) => ({
            value,
            label: t(`editor.${value}`),
          }))}
        />
        {who === "named" && <NamedDrivers control={control} />}
        {isPublished && (
          <Switch
            control={control}
            name="active"
            label={t("editor.active")}
            hint={t("editor.activeHint")}
          />
        )}
      </Stack>
      <EditorList
        control={control}
        name="pages"
        icon="article"
        most={LIMITS.inductionPages}
        addLabel={t("editor.addPage")}
        itemTitle={(number) => t("editor.page", { number })}
        blank={blankPage}
      >
        {(index) => (
          <>
            <Field
              control={control}
              name={`pages.${index}.text`}
              kind="multiline"
              label={t("editor.pageText", { number: index + 1 })}
              optional
            />
            <AttachmentsField
              control={control}
              name={`pages.${index}.files`}
              label={t("editor.pageFiles", { number: index + 1 })}
              max={FILES_PER_PAGE}
            />
          </>
        )}
      </EditorList>
      <EditorList
        control={control}
        name="questions"
        icon="quiz"
        most={LIMITS.inductionQuestions}
        addLabel={t("editor.addQuestion")}
        itemTitle={(number) => t("editor.question", { number })}
        blank={() => ({ text: "", options: ["", ""], answer: null })}
      >
        {(index) => <QuestionFields form={form} index={index} />}
      </EditorList>
      <EditorList
        control={control}
        name="slots"
        icon="upload-file"
        most={LIMITS.inductionSlots}
        addLabel={t("editor.addSlot")}
        itemTitle={(number) => t("editor.slot", { number })}
        blank={() => ({ slotId: newId(), name: "", instructions: "", required: true })}
      >
        {(index) => (
          <>
            <Field
              control={control}
              name={`slots.${index}.name`}
              label={t("editor.slotName", { number: index + 1 })}
              hint={t("editor.slotHint")}
            />
            <Field
              control={control}
              name={`slots.${index}.instructions`}
              kind="multiline"
              label={t("editor.instructions", { number: index + 1 })}
              optional
            />
            <Switch
              control={control}
              name={`slots.${index}.required`}
              label={t("editor.required")}
            />
          </>
        )}
      </EditorList>
    </>
  );
}
