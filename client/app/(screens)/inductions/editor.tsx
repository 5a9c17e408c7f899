import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { Induction } from "@tjd/core/contracts/inductions";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import FormError from "@/components/Form/FormError";
import InductionSteps from "@/components/InductionSteps";
import {
  startingValues,
  type AttemptValues,
  type Material,
} from "@/components/InductionSteps/attempt-values";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Sheet from "@/components/Sheet";
import Skeleton from "@/components/Skeleton";
import Text from "@/components/Text";
import { toast } from "@/components/Toast";
import { api } from "@/config/api";
import { newId } from "@/device/ids";
import { useDraft } from "@/hooks/use-draft";
import { useServerData } from "@/hooks/use-server-data";
import { useServerWrite } from "@/hooks/use-server-write";
import { useSubmit } from "@/hooks/use-submit";
import { useText } from "@/locales/en/inductions-office";
import { uploadFiles } from "@/utils/uploads";
import EditorFields from "./editor-fields";
import { contentOf, editorValues, materialOf, type EditorValues } from "./editor-values";

function Preview({
  title,
  material,
  onEnd,
}: {
  title: string;
  material: Material;
  onEnd(): void;
}): ReactNode {
  const t = useText();
  const form = useForm<AttemptValues>({ defaultValues: startingValues(material) });
  const navigation = useNavigation();
  // Android's Back and the iOS swipe end the preview, as the header's arrow does.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === "GO_BACK" || action.type === "POP") onEnd();
    else navigation.dispatch(action);
  });
  return (
    <InductionSteps
      title={t("editor.previewTitle", { title })}
      material={material}
      form={form}
      finish={{ label: t("editor.endPreview"), onPress: onEnd }}
      onBack={onEnd}
    />
  );
}

function Editor({ induction }: { induction?: Induction }): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const [id] = useState(newId);
  const [opened] = useState(induction);
  const [showing, setShowing] = useState<"form" | "preview" | "redoQuestion">("form");
  const form = useForm<EditorValues>({ defaultValues: editorValues(opened) });
  const draft = useDraft(
    `induction-editor:${opened ? `${opened.id}:${opened.version}` : "new"}`,
    form,
  );

  const write = useServerWrite(async (mustRedo: boolean) => {
    const values = form.getValues();
    await uploadFiles(values.pages.flatMap(({ files }) => files.added));
    const body = {
      ...contentOf(values),
      driverIds: values.who === "named" ? values.driverIds : null,
    };
    await (opened
      ? api.patch(`/inductions/${opened.id}`, {
          ...body,
          active: values.active,
          version: opened.version,
          mustRedo,
        })
      : api.post("/inductions", { ...body, id }));
    await draft.clear();
    toast.success(t("editor.published"));
    navigation.goBack();
  });
  const { submit, busy, error } = useSubmit(form, async (values) => {
    const isNewVersion =
      opened &&
      JSON.stringify(contentOf(values)) !== JSON.stringify(contentOf(editorValues(opened)));
    if (isNewVersion) setShowing("redoQuestion");
    else await write.mutateAsync(false);
  });
  const publish = (mustRedo: boolean) => () =>
    write.mutateAsync(mustRedo).finally(() => setShowing("form"));

  if (showing === "preview")
    return (
      <Preview
        title={form.getValues("title")}
        material={materialOf(form.getValues())}
        onEnd={() => setShowing("form")}
      />
    );
  return (
    <Screen
      title={t(opened ? "editor.edit" : "templates.add")}
      width="form"
      footer={
        <>
          <FormError error={error} />
          <Button
            label={t("editor.publish")}
            busy={busy}
            disabled={!draft.ready}
            onPress={submit}
          />
        </>
      }
    >
      {draft.ready ? <EditorFields form={form} isPublished={!!opened} /> : <Skeleton count={3} />}
      <Button
        label={t("editor.preview")}
        icon="visibility"
        variant="secondary"
        onPress={() => setShowing("preview")}
      />
      <Sheet
        open={showing === "redoQuestion"}
        title={t("editor.redoTitle")}
        onClose={() => setShowing("form")}
      >
        <Text>{t("editor.redoMessage")}</Text>
        <Button label={t("editor.redoYes")} variant="secondary" onPress={publish(true)} />
        <Button label={t("editor.redoNo")} onPress={publish(false)} />
      </Sheet>
    </Screen>
  );
}

export default function InductionEditor({ route }: ScreenProps<"InductionEditor">): ReactNode {
  const t = useText();
  const inductionId = route.params?.inductionId;
  const query = useServerData<Induction>(inductionId ? `/inductions/${inductionId}` : null, {
    pollMs: false,
  });
  // A cached copy may be of an older version, and the form starts from it only once.
  if (!inductionId || (query.data && query.isFetchedAfterMount))
    return <Editor key={inductionId} induction={query.data} />;
  return (
    <Screen title={t("editor.edit")} width="form">
      <ServerData query={{ ...query, data: undefined }}>{() => null}</ServerData>
    </Screen>
  );
}
