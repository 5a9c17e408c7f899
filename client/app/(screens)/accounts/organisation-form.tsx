import { accountsApi, type Organisation } from "@tjd/core/contracts/accounts";
import { formatAbn, formatPhone, parseAbn, parsePhone } from "@tjd/core/fields/identifiers";
import { parseName } from "@tjd/core/fields/text";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Switch from "@/components/Form/Switch";
import Section from "@/components/Section";
import { useSubmit } from "@/hooks/forms/use-submit";
import { writeToServer } from "@/hooks/server/writes";
import { useText as useAccountText } from "@/locales/en/accounts";
import { useText } from "@/locales/en/accounts-office";
import { toast } from "@/stores/toast";
import { ZoneField } from "./fields";

export default function OrganisationForm({
  organisation,
}: {
  organisation: Organisation;
}): ReactElement {
  const t = useText();
  const account = useAccountText();
  // A colleague's newer values come in, and what is being typed stays.
  const form = useForm({ values: organisation, resetOptions: { keepDirtyValues: true } });
  const { control } = form;
  const formName = { title: t("organisation.title"), key: "organisation" };
  const { submit, busy, error } = useSubmit(
    form,
    async ({ id, code, phone, ...fields }) => {
      const body = { ...fields, phone: phone ?? "" };
      const saved = await writeToServer(accountsApi.editOrganisation, { body });
      form.reset(saved, { keepDirtyValues: false });
      toast.success(t("organisation.saved"));
    },
    formName,
  );
  return (
    <Section title={t("organisation.details")}>
      <Field control={control} name="name" label={account("field.firmName")} parse={parseName} />
      <Field
        control={control}
        name="abn"
        label={account("field.abn")}
        kind="integer"
        parse={parseAbn}
        format={formatAbn}
      />
      <ZoneField control={control} name="timezone" />
      <Field
        control={control}
        name="phone"
        label={t("organisation.phone")}
        hint={t("organisation.phoneHint")}
        kind="phone"
        parse={parsePhone}
        format={formatPhone}
        optional
      />
      <Switch
        control={control}
        name="loadAutoApprove"
        label={t("organisation.autoApprove")}
        hint={t("organisation.autoApproveHint")}
      />
      <FormError error={error} />
      <Button label={t("organisation.save")} busy={busy} onPress={submit} />
    </Section>
  );
}
