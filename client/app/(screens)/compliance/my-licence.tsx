import { documentState, expiryState } from "@tjd/core/compliance/expiry";
import { documentName } from "@tjd/core/compliance/kinds";
import { licenceValidity } from "@tjd/core/compliance/licence";
import { complianceApi } from "@tjd/core/contracts/compliance";
import { LIMITS } from "@tjd/core/limits";
import { formatDate } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Card from "@/components/Card";
import ExpiryPill from "@/components/Compliance/ExpiryPill";
import DateField from "@/components/Form/DateField";
import Field from "@/components/Form/Field";
import PhotoField from "@/components/Media/PhotoField";
import Notice from "@/components/Notice";
import Pill from "@/components/Pill";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useDraft } from "@/hooks/forms/use-draft";
import { writeToServer } from "@/hooks/server/writes";
import { useToday } from "@/hooks/time/use-today";
import { useText } from "@/locales/en/compliance";
import { enqueue, syncNow } from "@/stores/outbox";
import { askReason, confirm } from "@/stores/questions";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import { useWorkset } from "@/stores/workset";
import { submitRenewal, type Renewal } from "@/sync/operations/compliance";
import DocumentFacts from "./document-facts";
import LicenceFields from "./licence-fields";

type Values = Omit<Renewal, "id" | "subjectId" | "submittedAt">;

export default function MyLicence(): ReactNode {
  const t = useText();
  const user = useUser();
  const today = useToday();
  const documents = useWorkset((workset) => workset.documents);
  const { state, expiresAt } = licenceValidity(documents, today);
  const licences = documents.filter(({ kind }) => kind === "licence");
  const onFile = licences.find(
    (licence) => licence.expiresAt === expiresAt && licence.status === "current",
  );
  const [latest] = licences;
  const isWaiting = latest?.status === "pending";

  const { number = "", licenceState = null, licenceClass = null } = latest ?? {};
  const form = useForm<Values>({
    defaultValues: { number, licenceState, licenceClass, expiresAt: "", files: [] },
  });
  const { control } = form;
  const draft = useDraft("licence", form);
  const meansDate = async (date: string): Promise<boolean> =>
    expiryState(date, today) !== "expired" ||
    confirm({
      title: t("mine.pastTitle", { date: formatDate(date) }),
      message: t("mine.past"),
      confirmLabel: t("mine.sendAnyway"),
      cancelLabel: t("mine.changeDate"),
      danger: true,
    });
  const takeBack = (itemId: string): void =>
    void askReason({
      title: t("mine.takeBackTitle"),
      message: t("mine.takeBackMessage"),
      choices: [t("mine.wrongDate"), t("mine.wrongPhoto")],
      confirmLabel: t("mine.takeBack"),
      onSubmit: (reason) => writeToServer(complianceApi.withdraw, { body: { itemId, reason } }),
    });
  const send = form.handleSubmit(async (values) => {
    if (!(await meansDate(values.expiresAt!))) return;
    await enqueue(
      submitRenewal,
      { ...values, id: newId(), subjectId: user.id, submittedAt: nowIso() },
      t("mine.outbox"),
    );
    await draft.clear();
    form.reset({ ...values, expiresAt: "", files: [] });
    toast.success(t("mine.saved"));
  });

  return (
    <Screen
      title={t("mine.title")}
      width="form"
      onRefresh={syncNow}
      footer={
        isWaiting ? undefined : (
          <Button label={t("mine.send")} size="large" disabled={!draft.ready} onPress={send} />
        )
      }
    >
      <Card
        variant="outlined"
        title={t("mine.licence")}
        right={
          state === "missing" ? (
            <Pill tone="warning" label={t("mine.missing")} />
          ) : (
            <ExpiryPill state={state} />
          )
        }
      >
        {onFile && <DocumentFacts document={onFile} label={t("mine.licence")} />}
      </Card>
      {documents.map((document) =>
        document.kind === "licence" ? null : (
          <Card
            key={document.id}
            title={documentName(document)}
            right={<ExpiryPill state={documentState(document, today)} />}
          >
            <DocumentFacts document={document} label={documentName(document)} />
          </Card>
        ),
      )}
      {latest?.status === "rejected" && (
        <Notice tone="danger" title={t("mine.rejectedTitle")} message={latest.reason} />
      )}
      {isWaiting ? (
        <Notice
          tone="warning"
          title={t(latest.version === 0 ? "mine.unsentTitle" : "mine.pendingTitle")}
          message={t("mine.pending", { date: formatDate(latest.expiresAt!) })}
          action={
            latest.version === 0
              ? undefined
              : { label: t("mine.takeBack"), onPress: () => takeBack(latest.id) }
          }
        />
      ) : (
        <Section
          title={t(onFile ? "mine.renew" : "mine.first")}
          hint={t(onFile ? "mine.renewHint" : "mine.firstHint")}
        >
          <PhotoField
            control={control}
            name="files"
            label={t("mine.photos")}
            max={LIMITS.filesPerRegisterItem}
            pdfs
          />
          <Field control={control} name="number" label={t("field.licenceNumber")} />
          <LicenceFields control={control} />
          <DateField control={control} name="expiresAt" label={t("field.expiresAt")} />
        </Section>
      )}
    </Screen>
  );
}
