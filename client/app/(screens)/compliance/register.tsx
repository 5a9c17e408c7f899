import { useNavigation } from "@react-navigation/native";
import { can } from "@tjd/core/access/roles";
import { complianceApi, type ComplianceItem } from "@tjd/core/contracts/compliance";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import { dueText } from "@/components/Compliance/ExpiringDocuments/due-text";
import RegisterPill from "@/components/Compliance/RegisterPill";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Table, { type Column } from "@/components/Table";
import {
  useRegister,
  type RegisterFilter,
  type RegisterRow,
} from "@/hooks/compliance/use-register";
import { useWholeList } from "@/hooks/server/use-server-list";
import { refreshServerData } from "@/hooks/server/writes";
import { t } from "@/locales/en/compliance-office";
import { useUser } from "@/stores/session";
import { dotted } from "@/utils/dotted";
import ItemForm from "./item-form";
import ItemView from "./item-view";

const FILTERS = {
  all: { items: {}, inductions: { held: "all" } },
  due: { items: { due: true }, inductions: { held: "due" } },
  pending: { items: { status: "pending" } },
  licence: { items: { kind: "licence" } },
  insurance: { items: { kind: "insurance" } },
  maintenance: { items: { kind: "maintenance" } },
  inductions: { inductions: { held: "all" } },
  archived: { items: { status: "archived" } },
  withdrawn: { items: { status: "withdrawn" } },
} as const satisfies Record<string, RegisterFilter>;
type Tab = keyof typeof FILTERS;
const TABS = Object.keys(FILTERS) as Tab[];

const COLUMNS: Column<RegisterRow>[] = [
  { title: t("column.item"), cell: (row) => row.name, weight: 1.4 },
  { title: t("column.subject"), cell: (row) => row.subjectName, weight: 1.4 },
  {
    title: t("column.number"),
    cell: ({ item }) => dotted([item?.number, item?.licenceClass]),
  },
  { title: t("column.due"), cell: dueText, weight: 1.3 },
  {
    title: t("column.status"),
    corner: true,
    cell: (row) => <RegisterPill row={row} />,
  },
];

export default function Register({ route }: ScreenProps<"Register">): ReactNode {
  const navigation = useNavigation();
  const mayEdit = can(useUser(), "comply");
  const tab = TABS.find((name) => name === route.params?.tab) ?? "all";
  const register = useRegister(FILTERS[tab]);
  const renewals = useWholeList(complianceApi.list, { query: FILTERS.pending.items });
  const [open, setOpen] = useState<{ item?: ComplianceItem; renewing?: ComplianceItem } | null>(
    null,
  );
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
      <ServerData query={register}>
        {(rows) => (
          <Table
            label={t("title")}
            columns={COLUMNS}
            rows={rows}
            rowKey={(row) => row.id}
            onRowPress={({ id, item }) =>
              item ? setOpen({ item }) : navigation.navigate("InductionReview", { recordId: id })
            }
            onMore={register.onMore}
            empty={empty}
          />
        )}
      </ServerData>
      {open &&
        (open.item && (!mayEdit || open.item.status !== "current") ? (
          <ItemView item={open.item} mayEdit={mayEdit} onClose={close} />
        ) : (
          <ItemForm
            key={open.item?.id}
            {...open}
            onRenew={(renewing) => setOpen({ renewing })}
            kind={isKind ? tab : "licence"}
            onClose={close}
          />
        ))}
    </Screen>
  );
}
