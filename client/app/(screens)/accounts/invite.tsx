import { accountsApi } from "@tjd/core/contracts/accounts";
import { parseCode } from "@tjd/core/fields/identifiers";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import { phoneLink } from "@/app/navigation/links";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Stack from "@/components/Stack";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useLayout } from "@/hooks/layout/use-layout";
import { useText } from "@/locales/en/accounts";
import { callTo } from "@/sync/api/call";
import { KeepSignedInField, NewPasswordField } from "./fields";
import { join } from "./join";
import SignInInstead from "./sign-in-instead";
import WayIn from "./way-in";

/** An invite and a password reset are the same step: a code, and a new password. */
export default function Invite({ route }: ScreenProps<"Invite">): ReactElement {
  const t = useText();
  const code = route.params?.code ?? "";
  const form = useForm({ values: { code, password: "", keepSignedIn: false } });
  const { control } = form;
  const { submit, busy, error } = useSubmit(form, (body) =>
    join(callTo(accountsApi.acceptInvite, { body }), body.keepSignedIn),
  );
  const isPhoneBrowser = !useLayout().isWide && Platform.OS === "web";
  const openApp = () => openURL(phoneLink(`/invite/${encodeURIComponent(code)}`));

  return (
    <WayIn title={t("invite.title")} heading={t("invite.heading")} line={t("invite.line")}>
      <Stack>
        <Field
          control={control}
          name="code"
          label={t("invite.code")}
          hint={t("invite.codeHint")}
          kind="code"
          parse={parseCode}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t("field.newPassword")}
          onSubmit={submit}
        />
        <KeepSignedInField control={control} name="keepSignedIn" />
        <FormError error={error} />
        <Button label={t("invite.submit")} size="large" busy={busy} onPress={submit} />
        {isPhoneBrowser && code !== "" && (
          <Button label={t("invite.openApp")} variant="secondary" onPress={openApp} />
        )}
        <SignInInstead />
      </Stack>
    </WayIn>
  );
}
