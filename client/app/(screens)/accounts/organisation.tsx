import type { Organisation as Firm, SignUpLink } from "@tjd/core/contracts/accounts";
import { useState, type ReactElement } from "react";
import Button from "@/components/Button";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import SurveillanceAdvice from "@/components/SurveillanceAdvice";
import Text from "@/components/Text";
import { api } from "@/config/api";
import { useServerData } from "@/hooks/use-server-data";
import { useText } from "@/locales/en/accounts-office";
import HandOverSheet, { type HandOver } from "./hand-over-sheet";
import LastBackup from "./last-backup";
import OrganisationForm from "./organisation-form";
import { useSignUpMode } from "./use-sign-up-mode";

function SignUpLinkSection(): ReactElement {
  const t = useText();
  const [handOver, setHandOver] = useState<HandOver | null>(null);

  async function makeLink(): Promise<void> {
    const { signUpCode: code, expiresAt } = await api.post<SignUpLink>("/sign-up-links");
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

export default function Organisation(): ReactElement {
  const t = useText();
  const query = useServerData<Firm>("/organisation");
  const needsLinks = useSignUpMode() === "link";
  return (
    <Screen title={t("organisation.title")} width="form">
      <ServerData query={query}>
        {(organisation) => (
          <>
            <OrganisationForm organisation={organisation} />
            <Section title={t("organisation.code")} hint={t("organisation.codeHint")}>
              <Text size="display" selectable>
                {organisation.code}
              </Text>
            </Section>
          </>
        )}
      </ServerData>
      <LastBackup />
      <SurveillanceAdvice />
      {needsLinks && <SignUpLinkSection />}
    </Screen>
  );
}
