import { partnersApi, type NewPartnerLink } from "@tjd/core/contracts/partners";
import { parseCode } from "@tjd/core/fields/identifiers";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Card from "@/components/Card";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Text from "@/components/Text";
import { useSubmit } from "@/hooks/forms/use-submit";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/partners";
import { toast } from "@/stores/toast";

export default function LinkRequestForm(): ReactElement {
  const t = useText();
  const form = useForm<NewPartnerLink>({ defaultValues: { code: "" } });
  const formName = { title: t("links.ask"), key: "link-request" };
  const { submit, busy, error } = useSubmit(
    form,
    async (values) => {
      const { partner } = await writeToServer(partnersApi.requestLink, { body: values });
      toast.success(t("links.sent", { name: partner.name }));
      form.reset();
    },
    formName,
  );
  return (
    <Card variant="outlined" title={t("links.ask")}>
      <Text tone="muted">{t("links.askHint")}</Text>
      <Field
        control={form.control}
        name="code"
        label={t("links.theirCode")}
        kind="code"
        parse={parseCode}
        onSubmit={submit}
      />
      <FormError error={error} />
      <Button label={t("links.send")} busy={busy} onPress={submit} />
    </Card>
  );
}
