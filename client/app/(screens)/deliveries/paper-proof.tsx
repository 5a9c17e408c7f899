import { StackActions, useNavigation } from "@react-navigation/native";
import { deliveriesApi, type NewProof } from "@tjd/core/contracts/deliveries";
import { jobsApi } from "@tjd/core/contracts/jobs";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import DateTimeField from "@/components/Form/DateTimeField";
import FormError from "@/components/Form/FormError";
import { mustBePast } from "@/components/Jobs/past-time";
import PhotoField from "@/components/Media/PhotoField";
import RestoredDraft from "@/components/RestoredDraft";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { nowIso } from "@/device/clock";
import { useDraft } from "@/hooks/forms/use-draft";
import { uploadFiles } from "@/hooks/media/transfers";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { useServerData } from "@/hooks/server/use-server-data";
import { useWriteState, writeToServer } from "@/hooks/server/writes";
import { t as driverText } from "@/locales/en/deliveries";
import { useText } from "@/locales/en/deliveries-office";
import ProofFields, {
  BLANK_PROOF,
  confirmCount,
  exceptionIn,
  type ProofValues,
} from "./proof-fields";

export default function PaperProof({ route }: ScreenProps<"PaperProof">): ReactElement {
  const { jobId } = route.params;
  const t = useText();
  const navigation = useNavigation();
  const ifFocused = useIfFocused();
  const query = useServerData(jobsApi.get, { params: { id: jobId } });
  const form = useForm<ProofValues>({ defaultValues: { ...BLANK_PROOF, at: nowIso() } });
  const { control } = form;
  const draft = useDraft(`paper-proof:${jobId}`, form);

  const entry = useWriteState(async (values: ProofValues) => {
    const { receiverName, itemCount, note, at } = values;
    const expected = query.data?.expectedItemCount ?? null;
    if (!(await confirmCount(values, expected))) return;
    const exception = exceptionIn(values, expected);
    const photoKeys = await uploadFiles(values.photos);
    const proof: NewProof = { jobId, receiverName, itemCount, exception, note, at, photoKeys };
    await writeToServer(deliveriesApi.submitProof, {
      body: { ...proof, jobVersion: query.data?.version },
    });
    await draft.clear();
    ifFocused(navigation.goBack);
  }, t("paper.title"));

  const startAgain = async (): Promise<void> => {
    await draft.clear();
    navigation.dispatch(StackActions.replace("PaperProof", { jobId }));
  };

  return (
    <Screen
      title={t("paper.title")}
      width="form"
      footer={
        query.data && (
          <>
            <FormError error={entry.error} />
            <Button
              label={driverText("proof.submit")}
              busy={entry.isPending}
              onPress={form.handleSubmit((values) => entry.mutate(values))}
            />
          </>
        )
      }
    >
      <ServerData query={query}>
        {(job) => (
          <>
            <Text tone="muted">{t("paper.hint", { number: job.number })}</Text>
            {draft.restored && <RestoredDraft onDiscard={startAgain} />}
            <ProofFields control={control} expected={job.expectedItemCount}>
              <DateTimeField
                control={control}
                name="at"
                label={t("paper.at")}
                zone={job.timezone}
                validate={mustBePast}
              />
              <PhotoField control={control} name="photos" label={t("paper.scans")} pdfs optional />
            </ProofFields>
          </>
        )}
      </ServerData>
    </Screen>
  );
}
