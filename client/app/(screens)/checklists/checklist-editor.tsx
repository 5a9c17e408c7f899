import { useNavigation } from "@react-navigation/native";
import { BUILT_IN_CHECKLISTS } from "@tjd/core/checklists/built-in";
import type { ChecklistKind } from "@tjd/core/checklists/template";
import {
  checklistsApi,
  type ChecklistTemplate,
  type NewChecklistTemplate,
} from "@tjd/core/contracts/checklists";
import { LIMITS } from "@tjd/core/limits";
import type { ReactElement } from "react";
import { useFieldArray, useForm, useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Accordion from "@/components/Accordion";
import Button from "@/components/Button";
import FormError from "@/components/Form/FormError";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useDraft } from "@/hooks/forms/use-draft";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { useServerList } from "@/hooks/server/use-server-list";
import { useWriteState, writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/checklists-office";
import { toast } from "@/stores/toast";
import ItemEditor, { blankItem, type EditorValues } from "./item-editor";
import ItemList from "./item-list";

export default function ChecklistEditor({ route }: ScreenProps<"ChecklistEditor">): ReactElement {
  const t = useText();
  const kind = route.params.kind === "load" ? "load" : "shift";
  const newest = useServerList(checklistsApi.listTemplates, { query: { kind, limit: 1 } });
  if (newest.data) return <Editor key={kind} kind={kind} current={newest.data[0]} />;
  return (
    <Screen title={t(`editing.${kind}`)} width="page">
      <ServerData query={newest}>{() => null}</ServerData>
    </Screen>
  );
}

interface EditorProps {
  kind: ChecklistKind;
  current: ChecklistTemplate | undefined;
}

function Editor({ kind, current }: EditorProps): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const ifFocused = useIfFocused();
  const published: EditorValues = {
    basedOnVersion: current?.version ?? 0,
    items: (current ?? BUILT_IN_CHECKLISTS[kind]).items.map((item) => ({
      ...item,
      help: item.help ?? null,
    })),
  };
  const form = useForm<EditorValues>({ defaultValues: published });
  const { control } = form;
  const draft = useDraft(`checklist-editor:${kind}`, form);
  const items = useFieldArray({ control, name: "items", keyName: "rowKey" });
  const basedOnVersion = useWatch({ control, name: "basedOnVersion" });
  const isFull = items.fields.length >= LIMITS.checklistItems;

  const publish = useWriteState(
    async (body: NewChecklistTemplate) => {
      const { version } = await writeToServer(checklistsApi.publishTemplate, { body });
      await draft.clear();
      toast.success(t("publishedToast", { version }));
      ifFocused(navigation.goBack);
    },
    t(`editing.${kind}`),
  );
  const submit = form.handleSubmit((values) => {
    const edited = values.items.map((item) => ({ ...item, help: item.help ?? undefined }));
    // Names the newest version on screen: a notice has said so if it is not the one edited.
    const body = { kind, items: edited, basedOnVersion: published.basedOnVersion };
    publish.mutate(body);
  });

  async function discard(): Promise<void> {
    await draft.clear();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(`editing.${kind}`)}
      width="page"
      footer={
        <>
          <FormError error={publish.error} />
          <Button label={t("publish")} icon="publish" busy={publish.isPending} onPress={submit} />
        </>
      }
    >
      <Text tone="muted">
        {t(`criticalMeans.${kind}`)} {t("publishingMeans")}
      </Text>
      {draft.restored && (
        <Notice
          tone="info"
          message={t("restored")}
          action={{ label: t("discard"), onPress: discard }}
        />
      )}
      {current &&
        current.version !== basedOnVersion &&
        !publish.isPending &&
        !publish.isSuccess && (
          <Notice
            tone="warning"
            title={t("overtaken", { version: current.version })}
            message={t("overtakenHint")}
          >
            <Accordion title={t("version", { version: current.version })}>
              <ItemList checklist={current} />
            </Accordion>
          </Notice>
        )}
      <Stack gap="md">
        {items.fields.map((row, index) => (
          <ItemEditor key={row.rowKey} control={control} kind={kind} index={index} items={items} />
        ))}
        {isFull ? (
          <Text tone="muted">{t("full", { limit: LIMITS.checklistItems })}</Text>
        ) : (
          <Button
            variant="secondary"
            icon="add"
            label={t("addItem")}
            onPress={() => items.append(blankItem())}
          />
        )}
      </Stack>
    </Screen>
  );
}
