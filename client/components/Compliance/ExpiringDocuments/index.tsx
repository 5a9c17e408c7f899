import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import RegisterPill from "@/components/Compliance/RegisterPill";
import EmptyState from "@/components/EmptyState";
import FeedRow from "@/components/FeedRow";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import { useRegister } from "@/hooks/compliance/use-register";
import { useText } from "@/locales/en/compliance-office";
import { dueText } from "./due-text";

/** The first rows of the register's Due list. */
export default function ExpiringDocuments({ limit = 5 }: { limit?: number }): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const query = useRegister({ items: { due: true, limit }, inductions: { held: "due", limit } });

  const all = (
    <Button label={t("title")} variant="quiet" size="small" onPress={() => navigate("Register")} />
  );

  return (
    <Card variant="outlined" title={t("expiring.title")} right={all}>
      <ServerData query={query} skeleton={{ count: 2, height: 56 }}>
        {(due) => (
          <Stack gap="none">
            {due.length === 0 && (
              <EmptyState
                icon="event-available"
                title={t("expiring.none")}
                message={t("expiring.noneHint")}
              />
            )}
            {due.slice(0, limit).map((item) => (
              <FeedRow
                key={item.id}
                title={t("expiring.row", { name: item.name, subject: item.subjectName })}
                time={dueText(item)}
                right={<RegisterPill row={item} />}
              />
            ))}
          </Stack>
        )}
      </ServerData>
    </Card>
  );
}
