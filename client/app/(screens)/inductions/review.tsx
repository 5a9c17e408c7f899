import { useNavigation } from "@react-navigation/native";
import { can } from "@tjd/core/access/roles";
import { inductionsApi, type InductionReview as Review } from "@tjd/core/contracts/inductions";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import FormError from "@/components/Form/FormError";
import AttemptsTable from "@/components/Inductions/AttemptsTable";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { useServerData } from "@/hooks/server/use-server-data";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/inductions-office";
import { askReason } from "@/stores/questions";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import ReviewFacts from "./review-facts";
import ReviewFiles, { type Verdicts } from "./review-files";

function ReviewScreen({ recordId }: { recordId: string }): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const ifFocused = useIfFocused();
  const query = useServerData(inductionsApi.getRecord, { params: { id: recordId } });
  const mayReview = can(useUser(), "comply");
  const mayDecide = mayReview && query.data?.stage === "pending";
  const form = useForm<Verdicts>({ defaultValues: { byKey: {} } });
  const files = Object.entries(useWatch({ control: form.control, name: "byKey" })).flatMap(
    ([key, file]) =>
      file?.verdict
        ? [{ key, accepted: file.verdict === "accept", reason: file.reason ?? "" }]
        : [],
  );
  const status = files.every(({ accepted }) => accepted) ? "approved" : "rejected";

  const decide = async (review: Review): Promise<void> => {
    const { userName } = await writeToServer(inductionsApi.review, {
      params: { id: recordId },
      body: { ...review, version: query.data?.version },
    });
    toast.success(
      review.status === "approved"
        ? t("review.approved")
        : t("review.sentBack", { name: userName }),
    );
    ifFocused(navigation.goBack);
  };
  const formName = {
    title: t("review.title"),
    key: `induction-review:${recordId}:${query.data?.version}`,
  };
  const { submit, busy, error } = useSubmit(form, () => decide({ status, files }), formName);
  const rejectAll = (): void =>
    void askReason({
      title: t("review.rejectTitle"),
      message: t("review.rejectMessage"),
      confirmLabel: t("review.reject"),
      danger: true,
      onSubmit: (reason) => decide({ status: "rejected", reason }),
    });
  const withdraw = (): void =>
    void askReason({
      title: t("withdraw.title"),
      message: t("withdraw.message"),
      choices: [t("withdraw.wrongDriver"), t("withdraw.wrongDate")],
      confirmLabel: t("withdraw.confirm"),
      danger: true,
      onSubmit: (reason) => writeToServer(inductionsApi.withdraw, { body: { recordId, reason } }),
    });

  const footer = (
    <>
      <FormError error={error} />
      <Button
        label={t(status === "approved" ? "review.approve" : "review.sendBack")}
        variant={status === "approved" ? "primary" : "danger"}
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen
      title={t("review.title")}
      footer={mayDecide ? footer : undefined}
      onRefresh={query.refetch}
    >
      <ServerData query={query}>
        {(record) => (
          <>
            <Columns weights={[2, 3]}>
              <ReviewFacts record={record} />
              <Stack>
                <ReviewFiles record={record} control={mayDecide ? form.control : undefined} />
                {mayDecide && (
                  <Button label={t("review.rejectAll")} variant="quiet" onPress={rejectAll} />
                )}
                {mayReview && record.stage === "approved" && (
                  <Button
                    label={t(record.enteredByOffice ? "withdraw.paper" : "withdraw.approval")}
                    icon="undo"
                    variant="quiet"
                    onPress={withdraw}
                  />
                )}
              </Stack>
            </Columns>
            <Section title={t("review.attempts")}>
              <AttemptsTable filter={{ userId: record.userId, inductionId: record.inductionId }} />
            </Section>
          </>
        )}
      </ServerData>
    </Screen>
  );
}

export default function InductionReview({ route }: ScreenProps<"InductionReview">): ReactNode {
  return <ReviewScreen key={route.params.recordId} recordId={route.params.recordId} />;
}
