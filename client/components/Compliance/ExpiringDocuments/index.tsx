import { useNavigation } from "@react-navigation/native";
import { documentName } from "@tjd/core/compliance/kinds";
import { complianceApi, type ComplianceItem } from "@tjd/core/contracts/compliance";
import { inductionsApi, type InductionRecord } from "@tjd/core/contracts/inductions";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import ExpiryPill from "@/components/Compliance/ExpiryPill";
import EmptyState from "@/components/EmptyState";
import FeedRow from "@/components/FeedRow";
import ServerData from "@/components/ServerData";
import Stack from "@/components/Stack";
import { useServerData } from "@/hooks/server/use-server-data";
import { useText } from "@/locales/en/compliance-office";
import { dueText } from "./due-text";

type Due = Pick<ComplianceItem, "id" | "subjectName" | "expiresAt" | "dueOdometerKm" | "state"> & {
  name: string;
};

function expiredFirst(items: ComplianceItem[], inductions: InductionRecord[]): Due[] {
  const due: Due[] = [
    ...items.map((item) => ({ ...item, name: documentName(item) })),
    ...inductions.map(({ id, title, userName, expiresAt, status }): Due => ({
      id,
      name: title,
      subjectName: userName,
      expiresAt,
      dueOdometerKm: null,
      state: status === "expired" ? "expired" : "due",
    })),
  ];
  const rank = ({ state, expiresAt }: Due): string =>
    `${state === "expired" ? 0 : 1} ${expiresAt ?? ""}`;
  return due.sort((first, second) => rank(first).localeCompare(rank(second)));
}

/** Register items and inductions that have expired or fall due within 30 days. */
export default function ExpiringDocuments({ limit = 5 }: { limit?: number }): ReactNode {
  const t = useText();
  const { navigate } = useNavigation();
  const items = useServerData(complianceApi.list, { query: { due: true } });
  const inductions = useServerData(inductionsApi.listRecords, { query: { held: "due", limit } });
  const data =
    items.data && inductions.data && expiredFirst(items.data.items, inductions.data.items);
  const query = {
    data,
    error: items.error ?? inductions.error,
    dataUpdatedAt: Math.min(items.dataUpdatedAt, inductions.dataUpdatedAt),
    refetch: () => Promise.all([items.refetch(), inductions.refetch()]),
  };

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
                right={<ExpiryPill state={item.state} />}
              />
            ))}
          </Stack>
        )}
      </ServerData>
    </Card>
  );
}
