import { useInfiniteQuery } from "@tanstack/react-query";
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { Page } from "@tjd/core/contracts/common";
import { LIMITS } from "@tjd/core/limits";
import { useEffect } from "react";
import { api } from "@/config/api";
import { queryClient } from "@/config/query-client";
import type { ApiError } from "@/sync/api-error";
import type { Tagged } from "@/sync/api/api";
import { usePolling, type ServerDataOptions } from "./use-polling";

type Pages<Item> = InfiniteData<Tagged<Page<Item>>, string | null>;

const itemsOf = <Item>({ pages }: Pages<Item>): Item[] => pages.flatMap(({ body }) => body.items);

/** A paged list from the server, as one array. `fetchNextPage` lengthens it. */
export function useServerList<Item>(
  path: string | null,
  options: ServerDataOptions = {},
): UseInfiniteQueryResult<Item[], ApiError> {
  const queryKey = ["list", path, options.params];
  return useInfiniteQuery<Tagged<Page<Item>>, ApiError, Item[], QueryKey, string | null>(
    {
      queryKey,
      queryFn({ pageParam: cursor }) {
        const held = queryClient.getQueryData<Pages<Item>>(queryKey);
        const heldPage = held?.pages[held.pageParams.indexOf(cursor)];
        return api.revalidate(path!, heldPage, { ...options.params, cursor });
      },
      initialPageParam: null,
      getNextPageParam: ({ body }) => body.nextCursor,
      select: itemsOf,
      ...usePolling(path, options),
    },
    queryClient,
  );
}

/** Every page of a list, for one that has no "Show more" and must not be cut short. */
export function useWholeList<Item>(
  path: string,
  options: ServerDataOptions = {},
): UseInfiniteQueryResult<Item[], ApiError> {
  const params = { ...options.params, limit: LIMITS.pageItems };
  const list = useServerList<Item>(path, { ...options, params });
  const { hasNextPage, fetchNextPage, dataUpdatedAt } = list;
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [hasNextPage, fetchNextPage, dataUpdatedAt]);
  return list;
}

/** What "Show more" does, while there is more to show. It rejects, so that the button can say why. */
export function moreOf(
  list: Pick<UseInfiniteQueryResult, "hasNextPage" | "fetchNextPage">,
): (() => Promise<unknown>) | undefined {
  return list.hasNextPage ? () => list.fetchNextPage({ throwOnError: true }) : undefined;
}
