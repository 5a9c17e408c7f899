import { accountsApi } from "@tjd/core/contracts/accounts";
import { formatPhone, parsePhone } from "@tjd/core/fields/identifiers";
import { parseName } from "@tjd/core/fields/text";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useSubmit } from "@/hooks/forms/use-submit";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/accounts";
import { updateUser, useUser } from "@/stores/session";
import { toast } from "@/stores/toast";

export default function ProfileForm(): ReactElement {
  const t = useText();
  const user = useUser();
  const form = useForm({ defaultValues: { name: user.name, phone: user.phone } });
  const { control } = form;
  const formName = { title: t("settings.title"), key: "profile" };
  const { submit, busy, error } = useSubmit(
    form,
    async ({ name, phone }) => {
      const body = { name, phone: phone ?? "" };
      updateUser(await writeToServer(accountsApi.editProfile, { body }));
      toast.success(t("settings.profileSaved"));
    },
    formName,
  );
  return (
    <Stack>
      <Field control={control} name="name" label={t("field.name")} kind="name" parse={parseName} />
      <Field
        control={control}
        name="phone"
        label={t("field.phone")}
        kind="phone"
        parse={parsePhone}
        format={formatPhone}
        optional
        onSubmit={submit}
      />
      <Text size="caption" tone="muted">
        {t("settings.emailHint", { email: user.email })}
      </Text>
      <FormError error={error} />
      <Button label={t("settings.saveProfile")} busy={busy} onPress={submit} />
    </Stack>
  );
}
