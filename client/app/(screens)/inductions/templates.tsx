import { useNavigation } from "@react-navigation/native";
import { inductionsApi } from "@tjd/core/contracts/inductions";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import Pill from "@/components/Pill";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/inductions-office";
import { contentsText } from "./induction-text";

export default function InductionTemplates(): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const inductions = useServerList(inductionsApi.list);
  return (
    <Screen
      title={t("templates.title")}
      action={{
        label: t("templates.add"),
        icon: "add",
        onPress: () => navigate("InductionEditor"),
      }}
      onRefresh={inductions.refetch}
    >
      <ServerData query={inductions}>
        {(all) => (
          <Stack>
            {all.length === 0 && (
              <EmptyState
                art="checklist"
                title={t("templates.emptyTitle")}
                message={t("templates.empty")}
              />
            )}
            {all.map((induction) => (
              <Card
                key={induction.id}
                title={induction.title}
                right={
                  induction.active ? (
                    <Pill
                      tone="info"
                      label={t("templates.version", { version: induction.version })}
                    />
                  ) : (
                    <Pill label={t("templates.retired")} />
                  )
                }
                onPress={() => navigate("InductionEditor", { inductionId: induction.id })}
              >
                <Text weight="semibold">
                  {induction.driverIds
                    ? t("templates.named", { count: induction.driverIds.length })
                    : t("templates.allDrivers")}
                </Text>
                <Text size="caption" tone="muted">
                  {contentsText(induction)}
                </Text>
              </Card>
            ))}
          </Stack>
        )}
      </ServerData>
    </Screen>
  );
}
