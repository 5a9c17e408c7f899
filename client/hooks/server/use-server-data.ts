import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api } from "@/config/api";
import { queryClient } from "@/config/query-client";
import type { ApiError } from "@/sync/api-error";
import type { Tagged } from "@/sync/api/api";
import { usePolling, type ServerDataOptions } from "./use-polling";

const bodyOf = <Body>({ body }: Tagged<Body>): Body => body;

/** One answer from the server, kept fresh. A null path fetches nothing. */
export function useServerData<Body>(
  path: string | null,
  options: ServerDataOptions = {},
): UseQueryResult<Body, ApiError> {
  const queryKey = ["data", path, options.params];
  return useQuery<Tagged<Body>, ApiError, Body>(
    {
      queryKey,
      queryFn: () => api.revalidate(path!, queryClient.getQueryData(queryKey), options.params),
      select: bodyOf,
      ...usePolling(path, options),
    },
    queryClient,
  );
}
