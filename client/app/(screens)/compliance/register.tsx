import { useNavigation } from "@react-navigation/native";
import { can } from "@tjd/core/access/roles";
import { documentName } from "@tjd/core/compliance/kinds";
import { complianceApi, type ComplianceItem } from "@tjd/core/contracts/compliance";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { dueText } from "@/components/Compliance/ExpiringDocuments/due-text";
import ExpiryPill from "@/components/Compliance/ExpiryPill";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import AttemptsTable from "@/components/Inductions/AttemptsTable";
import Pill from "@/components/Pill";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Table, { type Column } from "@/components/Table";
import { moreOf, useServerList, useWholeList } from "@/hooks/server/use-server-list";
import { refreshServerData } from "@/hooks/server/writes";
import { t } from "@/locales/en/compliance-office";
import { useUser } from "@/stores/session";
import { dotted } from "@/utils/dotted";
import ItemForm from "./item-form";
import ItemView from "./item-view";

const FILTERS = {
  all: {},
  due: { due: true },
  pending: { status: "pending" },
  licence: { kind: "licence" },
  insurance: { kind: "insurance" },
  maintenance: { kind: "maintenance" },
  inductions: null,
  archived: { status: "archived" },
} as const;
type Tab = keyof typeof FILTERS;
const TABS = Object.keys(FILTERS) as Tab[];

const COLUMNS: Column<ComplianceItem>[] = [
  { title: t("column.item"), cell: documentName, weight: 1.4 },
  { title: t("column.subject"), cell: (item) => item.subjectName, weight: 1.4 },
  {
    title: t("column.number"),
    cell: (item) => dotted([item.number, item.licenceClass]),
  },
  { title: t("column.due"), cell: dueText, weight: 1.3 },
  {
    title: t("column.status"),
    corner: true,
    cell: ({ status, state }) =>
      status === "current" ? (
        <ExpiryPill state={state} />
      ) : (
        <Pill label={t(`status.${status}`)} tone={status === "pending" ? "warning" : "neutral"} />
      ),
  },
];

export default function Register({ route }: ScreenProps<"Register">): ReactNode {
  const navigation = useNavigation();
  const mayEdit = can(useUser(), "comply");
  const tab = TABS.find((name) => name === route.params?.tab) ?? "all";
  const filter = FILTERS[tab];
  const items = useServerList(complianceApi.list, filter && { query: filter });
  const renewals = useWholeList(complianceApi.list, { query: FILTERS.pending });
  const [open, setOpen] = useState<{ item?: ComplianceItem } | null>(null);
  const close = (): void => setOpen(null);
  const isKind = tab === "licence" || tab === "insurance" || tab === "maintenance";
  const empty = (
    <EmptyState
      art="documents"
      title={t("emptyTitle")}
      message={t(`empty.${isKind ? "all" : tab}`)}
    />
  );

  return (
    <Screen
      title={t("title")}
      action={mayEdit ? { label: t("add"), icon: "add", onPress: () => setOpen({}) } : undefined}
      onRefresh={refreshServerData}
    >
      <FilterTabs
        label={t("show")}
        options={TABS.map((value) => ({
          value,
          label: t(`tab.${value}`),
          count: (value === "pending" && renewals.data?.length) || undefined,
        }))}
        value={tab}
        onChange={(next) => navigation.setParams({ tab: next } as never)}
      />
      {filter ? (
        <ServerData query={items}>
          {(rows) => (
            <Table
              label={t("title")}
              columns={COLUMNS}
              rows={rows}
              rowKey={(item) => item.id}
              onRowPress={(item) => setOpen({ item })}
              onMore={moreOf(items)}
              empty={empty}
            />
          )}
        </ServerData>
      ) : (
        <AttemptsTable filter={{ held: "all" }} empty={empty} />
      )}
      {open &&
        (open.item && (!mayEdit || open.item.status !== "current") ? (
          <ItemView
            item={open.item}
            mayDecide={mayEdit && open.item.status === "pending"}
            onClose={close}
          />
        ) : (
          <ItemForm item={open.item} kind={isKind ? tab : "licence"} onClose={close} />
        ))}
    </Screen>
  );
}
