import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { inductionsApi, type Induction } from "@tjd/core/contracts/inductions";
import { checkContent } from "@tjd/core/inductions/content-rules";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import FormError from "@/components/Form/FormError";
import RestoredDraft from "@/components/RestoredDraft";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Sheet from "@/components/Sheet";
import Skeleton from "@/components/Skeleton";
import Text from "@/components/Text";
import { api } from "@/config/api";
import { useDraftedEdit } from "@/hooks/forms/use-drafted-edit";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useScrollToTop } from "@/hooks/layout/use-scroll-to-top";
import { uploadFiles } from "@/hooks/media/transfers";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { useServerData } from "@/hooks/server/use-server-data";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/inductions-office";
import { toast } from "@/stores/toast";
import { differs } from "@/utils/differences";
import EditorFields from "./editor-fields";
import { contentOf, editorValues, materialOf } from "./editor-values";
import InductionSteps from "./induction-steps";
import {
  startingValues,
  type AttemptValues,
  type Material,
} from "./induction-steps/attempt-values";
import NewerInduction from "./newer-induction";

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

const fetchSaved = (id: string): Promise<Induction> =>
  api.call(inductionsApi.get, { params: { id } });

function Editor({ induction }: { induction?: Induction }): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const ifFocused = useIfFocused();
  const [showing, setShowing] = useState<"form" | "preview" | "redoQuestion">("form");
  const edit = useDraftedEdit({ name: "induction-editor", fetchSaved }, induction, editorValues);
  const { form, base, overtaken, ready, discard } = edit;
  const page = useScrollToTop(overtaken);

  const write = async (mustRedo: boolean): Promise<void> => {
    const values = form.getValues();
    await uploadFiles(values.pages.flatMap(({ files }) => files.added));
    if (base) {
      // Who must do it and whether it is in use change with no new version for the server to check.
      const current = await fetchSaved(base.id);
      const from = editorValues(base);
      if (differs(from, editorValues(current))) return edit.rebase(current, form.getValues(), from);
    }
    const body = {
      ...contentOf(values),
      driverIds: values.who === "named" ? values.driverIds : null,
    };
    const saved = await edit.save((id) =>
      base
        ? writeToServer(inductionsApi.edit, {
            params: { id },
            body: { ...body, active: values.active, version: base.version, mustRedo },
          })
        : writeToServer(inductionsApi.create, { body: { ...body, id } }),
    );
    if (!saved) return;
    toast.success(t("editor.published"));
    ifFocused(navigation.goBack);
  };
  const formName = { title: t(base ? "editor.edit" : "templates.add") };
  const { submit, busy, error } = useSubmit(
    form,
    async (values) => {
      const isNewVersion = base && differs(contentOf(editorValues(base)), contentOf(values));
      // An empty one goes straight to its refusal, with no question about holders first.
      if (isNewVersion && !checkContent(materialOf(values))) setShowing("redoQuestion");
      else await write(false);
    },
    formName,
  );
  const publish = (mustRedo: boolean) => () => write(mustRedo).finally(() => setShowing("form"));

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
      title={t(base ? "editor.edit" : "templates.add")}
      width="form"
      scrollRef={page}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("editor.publish")} busy={busy} disabled={!ready} onPress={submit} />
        </>
      }
    >
      {base && <NewerInduction induction={base} overtaken={overtaken} />}
      {discard && <RestoredDraft onDiscard={discard} />}
      {ready ? <EditorFields form={form} isPublished={!!base} /> : <Skeleton count={3} />}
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
  const query = useServerData(
    inductionsApi.get,
    inductionId ? { params: { id: inductionId }, pollMs: false } : null,
  );
  // A cached copy may be of an older version, and the form starts from it only once.
  if (!inductionId || (query.data && query.isFetchedAfterMount))
    return <Editor key={inductionId} induction={query.data} />;
  return (
    <Screen title={t("editor.edit")} width="form">
      <ServerData query={{ ...query, data: undefined }}>{() => null}</ServerData>
    </Screen>
  );
}
