import { accountsApi } from "@tjd/core/contracts/accounts";
import type { ReactElement } from "react";
import SignUpLinkSection from "@/components/Accounts/SignUpLinkSection";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { useSignUpMode } from "@/hooks/accounts/use-sign-up-mode";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/accounts-office";
import LastBackup from "./last-backup";
import OrganisationForm from "./organisation-form";
import SurveillanceAdvice from "./surveillance-advice";

export default function Organisation(): ReactElement {
  const t = useText();
  const query = useServerData(accountsApi.getOrganisation);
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
