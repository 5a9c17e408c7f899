import { accountsApi, type RegisterRequest } from "@tjd/core/contracts/accounts";
import { parseAbn, parseCode, parseEmail } from "@tjd/core/fields/identifiers";
import { parseName } from "@tjd/core/fields/text";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import Checkbox from "@/components/Form/Checkbox";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Notice from "@/components/Notice";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/accounts";
import { callTo } from "@/sync/api/call";
import { KeepSignedInField, NewPasswordField, ZoneField } from "./fields";
import { join } from "./join";
import SignInInstead from "./sign-in-instead";
import WayIn from "./way-in";

function SignUpForm({ code }: { code: string }): ReactElement {
  const t = useText();
  const { signUp: mode, signUpNeedsCode = mode === "link" } =
    useServerData(accountsApi.config).data ?? {};
  const form = useForm<RegisterRequest>({
    defaultValues: {
      organisation: { name: "", abn: "" },
      name: "",
      email: "",
      password: "",
      drives: false,
      keepSignedIn: false,
      signUpCode: code,
    },
  });
  const { control } = form;
  const { submit, busy, error } = useSubmit(form, (values) =>
    join(
      callTo(accountsApi.register, {
        body: { ...values, signUpCode: values.signUpCode || undefined },
      }),
      values.keepSignedIn,
    ),
  );

  return (
    <WayIn title={t("signUp.title")} heading={t("signUp.heading")} line={t("signUp.line")}>
      {mode === "closed" && <Notice tone="warning" message={t("signUp.closed")} />}
      {signUpNeedsCode && (
        <Field
          control={control}
          name="signUpCode"
          label={t("signUp.code")}
          hint={t(mode === "first" ? "signUp.firstCodeHint" : "signUp.codeHint")}
          kind="code"
          parse={parseCode}
        />
      )}
      <Section title={t("signUp.firm")}>
        <Field
          control={control}
          name="organisation.name"
          label={t("field.firmName")}
          parse={parseName}
        />
        <Field
          control={control}
          name="organisation.abn"
          label={t("field.abn")}
          kind="integer"
          parse={parseAbn}
        />
        <ZoneField control={control} name="organisation.timezone" />
      </Section>
      <Section title={t("signUp.you")}>
        <Field
          control={control}
          name="name"
          label={t("field.yourName")}
          kind="name"
          parse={parseName}
        />
        <Field
          control={control}
          name="email"
          label={t("field.email")}
          kind="email"
          parse={parseEmail}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t("field.password")}
          onSubmit={submit}
        />
        <Checkbox
          control={control}
          name="drives"
          label={t("signUp.drives")}
          hint={t("signUp.drivesHint")}
        />
        <KeepSignedInField control={control} name="keepSignedIn" />
      </Section>
      <Stack gap="sm">
        <FormError error={error} />
        <Button
          label={t("signUp.submit")}
          size="large"
          busy={busy}
          disabled={mode === "closed"}
          onPress={submit}
        />
        <SignInInstead />
      </Stack>
    </WayIn>
  );
}

export default function SignUp({ route }: ScreenProps<"SignUp">): ReactElement {
  const code = route.params?.code ?? "";
  return <SignUpForm key={code} code={code} />;
}
