import { jobsApi, type Job } from "@tjd/core/contracts/jobs";
import { rightsOver } from "@tjd/core/jobs/rights";
import { hasReached } from "@tjd/core/jobs/states";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Notice from "@/components/Notice";
import RestoredDraft from "@/components/RestoredDraft";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import { useScrollToTop } from "@/hooks/layout/use-scroll-to-top";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/jobs-office";
import { t as partnerText } from "@/locales/en/partners";
import { useUser } from "@/stores/session";
import CrewFields from "./form/crew-fields";
import LoadFields from "./form/load-fields";
import NewerJob from "./form/newer-job";
import PartnerFields from "./form/partner-fields";
import StopFields from "./form/stop-fields";
import TimeFields from "./form/time-fields";
import { useJobForm } from "./form/use-job-form";

const COLUMN_MIN_WIDTH = 400;

function Form({ job }: { job?: Job }): ReactElement {
  const t = useText();
  const user = useUser();
  const { form, base, overtaken, discard, submit, busy, error } = useJobForm(job);
  const { control } = form;
  const rights = base && rightsOver(base, user);
  const books = rights?.dispatchesForOwner ?? true;
  const carries = rights?.dispatchesForAssignee ?? true;
  const mayOffer =
    books && carries && !base?.offered && !(base && hasReached(base.status, "loaded"));
  const goesToPartner = useWatch({ control, name: "partnerOrgId" }) || base?.offered;
  const page = useScrollToTop(overtaken);

  return (
    <Screen
      title={base ? t("form.edit", { number: base.number }) : t("form.create")}
      scrollRef={page}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("form.save")} busy={busy} onPress={submit} />
        </>
      }
    >
      {base && overtaken && <NewerJob job={base} overtaken={overtaken} />}
      {discard && <RestoredDraft onDiscard={discard} />}
      {(base?.loadApproval === "approved" || base?.loadApproval === "pending") && (
        <Notice tone="warning" message={t("form.voids")} />
      )}
      {books && (
        <>
          <Columns minWidth={200}>
            <Field control={control} name="customer" label={t("field.customer")} />
            <Field control={control} name="reference" label={t("field.reference")} optional />
          </Columns>
          <Columns minWidth={COLUMN_MIN_WIDTH}>
            <StopFields form={form} stop="pickup" />
            <StopFields form={form} stop="drop" />
          </Columns>
          <Columns minWidth={COLUMN_MIN_WIDTH}>
            <TimeFields form={form} />
            <LoadFields control={control} />
          </Columns>
        </>
      )}
      <Columns minWidth={COLUMN_MIN_WIDTH}>
        <>
          {mayOffer && <PartnerFields control={control} />}
          {base?.offered && <Notice tone="info" message={partnerText("form.onOffer")} />}
          {carries && !goesToPartner && <CrewFields form={form} job={base} />}
        </>
        {books && (
          <Section title={t("form.notes")}>
            <Field
              control={control}
              name="instructions"
              label={t("field.instructions")}
              kind="multiline"
              optional
            />
            <Field
              control={control}
              name="pricingNotes"
              label={t("field.pricingNotes")}
              hint={t("form.pricingHint")}
              kind="multiline"
              optional
            />
          </Section>
        )}
      </Columns>
    </Screen>
  );
}

export default function JobForm({ route }: ScreenProps<"JobForm">): ReactElement {
  const t = useText();
  const jobId = route.params?.jobId;
  const query = useServerData(jobsApi.get, jobId ? { params: { id: jobId }, pollMs: false } : null);
  if (!jobId) return <Form />;
  if (query.data) return <Form key={jobId} job={query.data} />;
  return (
    <Screen title={t("form.title")}>
      <ServerData query={query}>{() => null}</ServerData>
    </Screen>
  );
}
