import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { useText } from "@/locales/en/kit";
import type { ApiError } from "@/sync/api-error";

interface NotLoadedProps {
  /** The list's heading. */
  title: string;
  list: UseInfiniteQueryResult<unknown, ApiError>;
}

/** For a list that draws nothing when empty, so that a failed fetch never reads as "none". */
export default function NotLoaded({ title, list }: NotLoadedProps): ReactNode {
  const t = useText();
  if (!list.error || (list.data && !list.hasNextPage)) return null;
  return (
    <Notice
      tone="warning"
      title={t("data.notLoaded", { title })}
      message={list.error.message}
      action={{ label: t("data.retry"), onPress: () => list.refetch() }}
    />
  );
}
