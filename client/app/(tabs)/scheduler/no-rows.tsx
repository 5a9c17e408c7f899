import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import { useArea } from "@/hooks/navigation/use-area";
import { useText } from "@/locales/en/scheduler";
import type { RowKind } from "./lanes";

const WHERE_TO_ADD = { drivers: "People", vehicles: "Vehicles" } as const;

export default function NoRows({
  kind,
  isSearch,
}: {
  kind: RowKind;
  isSearch: boolean;
}): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const { canOpen } = useArea();
  if (isSearch)
    return <EmptyState icon="search" title={t("empty.noMatch")} message={t("empty.noMatchHint")} />;
  const screen = WHERE_TO_ADD[kind];
  const action = canOpen(screen)
    ? { label: t(`empty.add.${kind}`), onPress: () => navigation.navigate(screen) }
    : undefined;
  return (
    <EmptyState
      art="truck"
      title={t(`empty.${kind}`)}
      message={t(`empty.${kind}Hint`)}
      action={action}
    />
  );
}
