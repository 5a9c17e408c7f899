import { useNavigation } from "@react-navigation/native";
import { parseEmail } from "@tjd/core/fields/identifiers";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Divider from "@/components/Divider";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Notice from "@/components/Notice";
import Stack from "@/components/Stack";
import OtherUsersWaiting from "@/components/Sync/OtherUsersWaiting";
import Text from "@/components/Text";
import { useSignUpMode } from "@/hooks/accounts/use-sign-up-mode";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useText } from "@/locales/en/accounts";
import { signIn, useSession } from "@/stores/session";
import { KeepSignedInField } from "./fields";
import WayIn from "./way-in";

export default function SignIn(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const signUpMode = useSignUpMode();
  const lapsedUser = useSession(({ status, user }) => (status === "expired" ? user : null));
  const form = useForm({
    defaultValues: { email: lapsedUser?.email ?? "", password: "", keepSignedIn: false },
  });
  const { control } = form;
  const { submit, busy, error } = useSubmit(form, signIn);
  const signUp = { label: t("signIn.signUp"), onPress: () => navigation.navigate("SignUp") };

  return (
    <WayIn title={t("signIn.title")} heading={t("signIn.heading")} line={t("signIn.line")}>
      {signUpMode === "first" && (
        <Notice
          tone="brand"
          title={t("signIn.firstTitle")}
          message={t("signIn.first")}
          action={signUp}
        />
      )}
      {lapsedUser && <Notice tone="info" message={t("signIn.expired")} />}
      <OtherUsersWaiting />
      <Stack>
        <Field
          control={control}
          name="email"
          label={t("field.email")}
          kind="email"
          parse={parseEmail}
          onSubmit={submit}
        />
        <Field
          control={control}
          name="password"
          label={t("field.password")}
          kind="password"
          onSubmit={submit}
        />
        <KeepSignedInField control={control} name="keepSignedIn" />
        <FormError error={error} />
        <Button label={t("signIn.title")} size="large" busy={busy} onPress={submit} />
        <Text size="caption" tone="muted" align="center">
          {t("signIn.forgotten")}
        </Text>
      </Stack>
      <Divider label={t("signIn.or")} />
      <Stack gap="sm">
        <Button
          label={t("signIn.useCode")}
          variant="secondary"
          onPress={() => navigation.navigate("Invite")}
        />
        {(signUpMode === "open" || signUpMode === "link") && <Button {...signUp} variant="quiet" />}
      </Stack>
    </WayIn>
  );
}
