import { useNavigation } from "@react-navigation/native";
import { accountsApi, type Invite, type User } from "@tjd/core/contracts/accounts";
import { formatPhone } from "@tjd/core/fields/identifiers";
import { useState, type ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import HandOverSheet, { type HandOver } from "@/components/Accounts/HandOverSheet";
import EmptyState from "@/components/EmptyState";
import SearchInput from "@/components/Inputs/SearchInput";
import Pill from "@/components/Pill";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Table, { type Column } from "@/components/Table";
import { useFirstRows } from "@/hooks/layout/use-first-rows";
import { useServerList } from "@/hooks/server/use-server-list";
import { t as account } from "@/locales/en/accounts";
import { t, useText } from "@/locales/en/accounts-office";
import PersonSheet from "./person-sheet";
import { rolesText } from "./roles";

const STATE_TONES = { active: "success", invited: "warning", deactivated: "neutral" } as const;

function StatePill({ person }: { person: User }): ReactElement {
  const state = !person.active ? "deactivated" : person.invited ? "invited" : "active";
  return <Pill label={t(`people.state.${state}`)} tone={STATE_TONES[state]} />;
}

const COLUMNS: Column<User>[] = [
  { title: account("field.name"), cell: (person) => person.name, weight: 1.3 },
  { title: t("people.roles"), cell: rolesText },
  { title: account("field.email"), cell: (person) => person.email, weight: 1.8 },
  { title: account("field.phone"), cell: (person) => formatPhone(person.phone) },
  { title: t("people.status"), cell: (person) => <StatePill person={person} />, corner: true },
];

function matching(people: User[], search: string): User[] {
  const sought = search.trim().toLowerCase();
  return people.filter((person) =>
    [person.name, person.email, person.phone, formatPhone(person.phone), rolesText(person)].some(
      (text) => text.toLowerCase().includes(sought),
    ),
  );
}

function handOverFor({ name, invited }: User, { inviteCode, inviteExpiresAt }: Invite): HandOver {
  const title = t(invited ? "handOver.inviteTitle" : "handOver.resetTitle", { name });
  return { title, code: inviteCode, path: `/invite/${inviteCode}`, expiresAt: inviteExpiresAt };
}

type OpenSheet = { person?: User } | { handOver: HandOver };

export default function People({ route }: ScreenProps<"People">): ReactElement {
  const t = useText();
  const people = useServerList(accountsApi.listUsers);
  const [search, setSearch] = useState("");
  const page = useFirstRows(matching(people.data ?? [], search));
  const navigation = useNavigation();
  const [opened, setSheet] = useState<OpenSheet | null>(null);
  const linked = people.data?.find(({ id }) => id === route.params?.personId);
  const sheet: OpenSheet | undefined = opened ?? (linked && { person: linked });
  const close = (): void => {
    setSheet(null);
    if (linked) navigation.setParams({ personId: undefined });
  };

  return (
    <Screen
      title={t("people.title")}
      action={{ label: t("people.add"), icon: "person-add", onPress: () => setSheet({}) }}
      onRefresh={people.refetch}
    >
      <SearchInput label={t("people.search")} onChange={setSearch} />
      <ServerData query={people}>
        {(everyone) => (
          <>
            <Table
              label={t("people.title")}
              columns={COLUMNS}
              {...page}
              rowKey={(person) => person.id}
              onRowPress={(person) => setSheet({ person })}
              empty={
                <EmptyState
                  icon="search-off"
                  title={t("people.noMatchTitle")}
                  message={t("people.noMatch")}
                />
              }
            />
            {everyone.length === 1 && (
              <EmptyState
                icon="group-add"
                title={t("people.aloneTitle")}
                message={t("people.alone")}
              />
            )}
          </>
        )}
      </ServerData>
      {sheet &&
        ("handOver" in sheet ? (
          <HandOverSheet handOver={sheet.handOver} onClose={close} />
        ) : (
          <PersonSheet
            key={sheet.person?.id}
            person={sheet.person}
            onClose={close}
            onCode={(person, invite) => setSheet({ handOver: handOverFor(person, invite) })}
          />
        ))}
    </Screen>
  );
}
