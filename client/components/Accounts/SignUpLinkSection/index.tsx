import { accountsApi } from "@tjd/core/contracts/accounts";
import { useState, type ReactElement } from "react";
import HandOverSheet, { type HandOver } from "@/components/Accounts/HandOverSheet";
import Button from "@/components/Button";
import Section from "@/components/Section";
import { api } from "@/config/api";
import { useText } from "@/locales/en/accounts-office";

export default function SignUpLinkSection(): ReactElement {
  const t = useText();
  const [handOver, setHandOver] = useState<HandOver | null>(null);

  async function makeLink(): Promise<void> {
    const { signUpCode: code, expiresAt } = await api.call(accountsApi.createSignUpLink);
    setHandOver({
      title: t("handOver.signUpTitle"),
      code,
      path: `/sign-up?code=${code}`,
      expiresAt,
    });
  }

  return (
    <Section title={t("organisation.otherFirms")} hint={t("organisation.signUpHint")}>
      <Button
        label={t("organisation.makeSignUpLink")}
        icon="link"
        variant="secondary"
        onPress={makeLink}
      />
      {handOver && <HandOverSheet handOver={handOver} onClose={() => setHandOver(null)} />}
    </Section>
  );
}
