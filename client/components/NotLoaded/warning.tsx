import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { queryClient } from "@/config/query-client";
import { useText } from "@/locales/en/kit";

export interface FailedList {
  title: string;
  problem: string;
  /** It has never loaded in full. Otherwise it is only old. */
  isMissing: boolean;
}

const refetchFailed = (): Promise<void> =>
  queryClient.refetchQueries({ type: "active", predicate: ({ state }) => state.error !== null });

export default function Warning({ lists }: { lists: FailedList[] }): ReactNode {
  const t = useText();
  if (!lists[0]) return null;
  const titles = lists.map(({ title }) => title).sort();
  const state = lists.some(({ isMissing }) => isMissing) ? "notLoaded" : "notCurrent";
  return (
    <Notice
      tone="warning"
      title={t(`data.${state}`, { title: titles.join(", ") })}
      message={lists[0].problem}
      action={{ label: t("data.retry"), onPress: refetchFailed }}
    />
  );
}
