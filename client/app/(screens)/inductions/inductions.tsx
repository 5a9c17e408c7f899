import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Card from "@/components/Card";
import EmptyState from "@/components/EmptyState";
import InductionPill from "@/components/Inductions/InductionPill";
import Screen from "@/components/Screen";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useOwnInductions } from "@/hooks/inductions/use-own-inductions";
import { useText } from "@/locales/en/inductions";
import { syncNow } from "@/stores/outbox";
import { dotted } from "@/utils/dotted";
import { contentsText, validityText } from "./induction-text";

export default function Inductions(): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const inductions = useOwnInductions();
  return (
    <Screen title={t("title")} width="form" onRefresh={syncNow}>
      {inductions.length === 0 && (
        <EmptyState art="done" title={t("noneTitle")} message={t("none")} />
      )}
      <Stack>
        {inductions.map(({ induction, progress }) => (
          <Card
            key={induction.id}
            title={induction.title}
            right={<InductionPill progress={progress} />}
            onPress={() => navigate("Induction", { inductionId: induction.id })}
          >
            {progress.expiresAt ? (
              <Text weight="semibold">
                {dotted([
                  validityText(progress),
                  progress.underWay && t(`stage.${progress.underWay}`),
                ])}
              </Text>
            ) : null}
            <Text size="caption" tone="muted">
              {contentsText(induction)}
            </Text>
          </Card>
        ))}
      </Stack>
    </Screen>
  );
}
