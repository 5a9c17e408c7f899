import { useNavigation } from "@react-navigation/native";
import { heldWorkApi, type HeldRecord } from "@tjd/core/contracts/held-work";
import { groupBy } from "@tjd/core/group-by";
import { LIMITS } from "@tjd/core/limits";
import { useState, type ReactElement, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import ButtonPair from "@/components/ButtonPair";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import ShowMore from "@/components/ShowMore";
import Stack from "@/components/Stack";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/held-work";
import { accept, setAside } from "./decisions";
import HeldRow from "./held-row";

const TABS = ["waiting", "decided"] as const;

function Rows({ records }: { records: HeldRecord[] }): ReactElement {
  return (
    <Stack gap="none">
      {records.map((record) => (
        <HeldRow key={record.id} record={record} />
      ))}
    </Stack>
  );
}

function DriversRecords({ records }: { records: HeldRecord[] }): ReactElement {
  const t = useText();
  const batch = records.slice(0, LIMITS.pageItems);
  const count = batch.length;
  return (
    <Section title={records[0]!.userName} hint={t("why")}>
      {count > 1 && (
        <ButtonPair>
          <Button
            label={t("setTheseAside", { count })}
            variant="secondary"
            onPress={() => setAside(batch)}
          />
          <Button label={t("acceptThese", { count })} onPress={() => accept(batch)} />
        </ButtonPair>
      )}
      <Rows records={records} />
    </Section>
  );
}

export default function HeldWork({ route }: ScreenProps<"HeldWork">): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const userId = route.params?.userId;
  const [tab, setTab] = useState<(typeof TABS)[number]>("waiting");
  const list = useServerList(heldWorkApi.list, { query: { userId, waiting: tab === "waiting" } });

  function show(records: HeldRecord[]): ReactNode {
    if (records.length === 0)
      return (
        <EmptyState
          art="done"
          title={t(userId ? "empty.driver" : `empty.${tab}`)}
          message={t("emptyMessage")}
        />
      );
    if (tab === "decided") return <Rows records={records} />;
    return [...groupBy(records, ({ userId }) => userId)].map(([userId, own]) => (
      <DriversRecords key={userId} records={own} />
    ));
  }

  return (
    <Screen title={t("title")} width="form" onRefresh={list.refetch}>
      <FilterTabs
        label={t("show")}
        value={tab}
        onChange={setTab}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      />
      {userId !== undefined && (
        <Button
          label={t("showEveryone")}
          variant="secondary"
          size="small"
          fit
          onPress={() => navigation.setParams({ userId: undefined } as never)}
        />
      )}
      <ServerData query={list}>{show}</ServerData>
      <ShowMore onMore={moreOf(list)} />
    </Screen>
  );
}
