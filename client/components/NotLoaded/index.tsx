import { useContext, useEffect, type ReactNode } from "react";
import { useOnline } from "@/hooks/server/use-online";
import type { ApiError } from "@/sync/api-error";
import { GroupContext } from "./group";
import Warning from "./warning";

interface NotLoadedProps {
  /** The list's heading. */
  title: string;
  /** Every query that the list is drawn from. */
  queries: { data: unknown; error: ApiError | null; hasNextPage?: boolean }[];
}

/** For a list that draws nothing when empty, so that a failed fetch never reads as "none". */
export default function NotLoaded({ title, queries }: NotLoadedProps): ReactNode {
  const online = useOnline();
  const tellGroup = useContext(GroupContext);
  const failed = queries.filter(({ error }) => error);
  const isMissing = failed.some(({ data, hasNextPage }) => !data || hasNextPage);
  // With no connection, the banner already says that what is shown is old.
  const problem = isMissing || online ? failed[0]?.error?.message : undefined;
  useEffect(() => {
    if (problem) return tellGroup?.({ title, problem, isMissing });
  }, [tellGroup, title, problem, isMissing]);
  return problem && !tellGroup ? <Warning lists={[{ title, problem, isMissing }]} /> : null;
}
