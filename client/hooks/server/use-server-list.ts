import { useInfiniteQuery } from "@tanstack/react-query";
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { Page } from "@tjd/core/contracts/common";
import type { Endpoint } from "@tjd/core/contracts/endpoint";
import { LIMITS } from "@tjd/core/limits";
import { useEffect } from "react";
import type { z } from "zod";
import { api } from "@/config/api";
import { queryClient } from "@/config/query-client";
import type { ApiError } from "@/sync/api-error";
import type { Tagged } from "@/sync/api/api";
import type { AnswerOf } from "@/sync/api/call";
import { usePolling, type Read, type ReadArguments } from "./use-polling";

type Listing = Endpoint & { answer: z.ZodType<Page<unknown>> };
type ItemOf<Of> = AnswerOf<Of> extends Page<infer Item> ? Item : never;
type Pages = InfiniteData<Tagged<Page<unknown>>, string | null>;
export type List<Item> = UseInfiniteQueryResult<Item[], ApiError>;

const itemsOf = <Item>({ pages }: Pages): Item[] =>
  pages.flatMap(({ body }) => body.items as Item[]);

function usePages<Item>(
  endpoint: Listing,
  read?: object | null,
  paging?: { limit: number },
): List<Item> {
  const { call, ...polling } = usePolling(paging ? "whole" : "list", endpoint, read);
  return useInfiniteQuery<Tagged<Page<unknown>>, ApiError, Item[], QueryKey, string | null>(
    {
      queryFn({ queryKey, pageParam: cursor }) {
        const held = queryClient.getQueryData<Pages>(queryKey);
        const heldPage = held?.pages[held.pageParams.indexOf(cursor)];
        return api.revalidate({ ...call, query: { ...call.query, ...paging, cursor } }, heldPage);
      },
      initialPageParam: null,
      getNextPageParam: ({ body }) => body.nextCursor,
      select: itemsOf,
      ...polling,
    },
    queryClient,
  );
}

/** A paged list from the server, as one array. `fetchNextPage` lengthens it. */
export const useServerList: <Of extends Listing, const Given extends Read<Of>>(
  endpoint: Of,
  ...read: ReadArguments<Of, Given>
) => List<ItemOf<Of>> = usePages;

/** Every page of a list, for one that has no "Show more" and must not be cut short. */
export function useWholeList<Of extends Listing, const Given extends Read<Of>>(
  endpoint: Of,
  ...[read]: ReadArguments<Of, Given>
): List<ItemOf<Of>> {
  const list = usePages<ItemOf<Of>>(endpoint, read, { limit: LIMITS.pageItems });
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
