import { accountsApi } from "@tjd/core/contracts/accounts";
import { partnersApi } from "@tjd/core/contracts/partners";
import type { ReactElement } from "react";
import SignUpLinkSection from "@/components/Accounts/SignUpLinkSection";
import Card from "@/components/Card";
import Columns from "@/components/Columns";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { useSignUpMode } from "@/hooks/accounts/use-sign-up-mode";
import { ALERT_POLL_MS } from "@/hooks/alerts/use-alerts";
import { useServerData } from "@/hooks/server/use-server-data";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/partners";
import LinkRequestForm from "./link-request-form";
import LinkTable from "./link-table";

export default function Partners(): ReactElement {
  const t = useText();
  const links = useServerList(partnersApi.listLinks, { pollMs: ALERT_POLL_MS });
  const organisation = useServerData(accountsApi.getOrganisation, { pollMs: false });
  const needsLinks = useSignUpMode() === "link";
  return (
    <Screen title={t("links.title")} onRefresh={links.refetch}>
      <Section title={t("links.list")}>
        <ServerData query={links}>
          {(rows) => <LinkTable links={rows} onMore={moreOf(links)} />}
        </ServerData>
      </Section>
      <Columns weights={[3, 2]}>
        <LinkRequestForm />
        <Card title={t("links.ownCode")}>
          <ServerData query={organisation} skeleton={{ count: 1, height: 32 }}>
            {({ code }) => (
              <Text size="display" selectable testID="own-code">
                {code}
              </Text>
            )}
          </ServerData>
          <Text tone="muted">{t("links.ownCodeHint")}</Text>
        </Card>
      </Columns>
      {needsLinks && <SignUpLinkSection />}
    </Screen>
  );
}
