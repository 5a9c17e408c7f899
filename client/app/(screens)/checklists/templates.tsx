import { useNavigation } from "@react-navigation/native";
import { BUILT_IN_CHECKLISTS } from "@tjd/core/checklists/built-in";
import { CHECKLIST_KINDS, type ChecklistKind } from "@tjd/core/checklists/template";
import { checklistsApi, type ChecklistTemplate } from "@tjd/core/contracts/checklists";
import { useState, type ReactElement } from "react";
import Accordion from "@/components/Accordion";
import Button from "@/components/Button";
import FilterTabs from "@/components/FilterTabs";
import Pill from "@/components/Pill";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { useLayout } from "@/hooks/layout/use-layout";
import { useServerList } from "@/hooks/server/use-server-list";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/checklists-office";
import ItemList from "./item-list";

export default function Templates(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { dateTime } = useTimeText();
  const { isWide } = useLayout();
  const [kind, setKind] = useState<ChecklistKind>("shift");
  const versions = useServerList(checklistsApi.listTemplates, { query: { kind, limit: 10 } });
  const published = (template: ChecklistTemplate): string =>
    t("published", { when: dateTime(template.publishedAt), name: template.publishedByName });
  const inductionsLink = (
    <Button
      variant="secondary"
      icon="school"
      label={t("inductions")}
      onPress={() => navigation.navigate("InductionTemplates")}
      fit
    />
  );

  return (
    <Screen
      title={t("title")}
      width="page"
      right={isWide && inductionsLink}
      action={{
        label: t("edit"),
        icon: "edit",
        onPress: () => navigation.navigate("ChecklistEditor", { kind }),
      }}
    >
      <FilterTabs
        label={t("which")}
        value={kind}
        onChange={setKind}
        options={CHECKLIST_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <ServerData query={versions}>
        {([current, ...earlier]) => (
          <>
            <Section
              title={current ? t("version", { version: current.version }) : t("builtIn")}
              hint={current ? published(current) : t("builtInHint")}
              right={<Pill tone="success" label={t("inUse")} />}
            >
              <ItemList checklist={current ?? BUILT_IN_CHECKLISTS[kind]} />
            </Section>
            {earlier.length > 0 && (
              <Section title={t("earlier")}>
                {earlier.map((template) => (
                  <Accordion
                    key={template.version}
                    icon="history"
                    title={t("version", { version: template.version })}
                  >
                    <Text tone="muted">{published(template)}</Text>
                    <ItemList checklist={template} />
                  </Accordion>
                ))}
                {versions.hasNextPage && (
                  <Button
                    variant="quiet"
                    label={t("showOlder")}
                    onPress={() => versions.fetchNextPage()}
                  />
                )}
              </Section>
            )}
          </>
        )}
      </ServerData>
      {!isWide && inductionsLink}
    </Screen>
  );
}
