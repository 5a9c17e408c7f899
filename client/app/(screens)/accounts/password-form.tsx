import { accountsApi } from "@tjd/core/contracts/accounts";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Stack from "@/components/Stack";
import { api } from "@/config/api";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useText } from "@/locales/en/accounts";
import { renewSession } from "@/stores/session";
import { toast } from "@/stores/toast";
import { NewPasswordField } from "./fields";

export default function PasswordForm(): ReactElement {
  const t = useText();
  const form = useForm({ defaultValues: { currentPassword: "", password: "" } });
  const { control } = form;
  const { submit, busy, error } = useSubmit(form, async (values) => {
    // The change ends every sign-in, this one included, and answers with a new one.
    await renewSession(await api.call(accountsApi.changePassword, { body: values }));
    form.reset();
    toast.success(t("settings.passwordChanged"));
  });
  return (
    <Stack>
      <Field
        control={control}
        name="currentPassword"
        label={t("field.currentPassword")}
        kind="password"
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t("field.newPassword")}
        onSubmit={submit}
      />
      <FormError error={error} />
      <Button
        label={t("settings.changePassword")}
        variant="secondary"
        busy={busy}
        onPress={submit}
      />
    </Stack>
  );
}
