import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Endpoint } from "@tjd/core/contracts/endpoint";
import { api } from "@/config/api";
import { queryClient } from "@/config/query-client";
import type { ApiError } from "@/sync/api-error";
import type { Tagged } from "@/sync/api/api";
import type { AnswerOf } from "@/sync/api/call";
import { usePolling, type Read, type ReadArguments } from "./use-polling";

const bodyOf = <Body>({ body }: Tagged<Body>): Body => body;

/** One answer from the server, kept fresh. */
export function useServerData<Of extends Endpoint, const Given extends Read<Of>>(
  endpoint: Of,
  ...[read]: ReadArguments<Of, Given>
): UseQueryResult<AnswerOf<Of>, ApiError> {
  const { call, ...polling } = usePolling("data", endpoint, read);
  return useQuery<Tagged<AnswerOf<Of>>, ApiError, AnswerOf<Of>>(
    {
      queryFn: ({ queryKey }) => api.revalidate(call, queryClient.getQueryData(queryKey)),
      select: bodyOf,
      ...polling,
    },
    queryClient,
  );
}
