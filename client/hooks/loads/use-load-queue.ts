import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import type { LoadCounts, LoadHistory, QueuedLoad } from "@tjd/core/contracts/loads";
import { useServerData } from "@/hooks/server/use-server-data";
import { useServerList } from "@/hooks/server/use-server-list";
import type { ApiError } from "@/sync/api-error";

/** A driver is waiting at a dock. */
const POLL_MS = 4_000;

export type LoadList = keyof LoadCounts;

export function useLoadQueue(list: LoadList): UseInfiniteQueryResult<QueuedLoad[], ApiError> {
  return useServerList<QueuedLoad>("/load-queue", { params: { list }, pollMs: POLL_MS });
}

export function useLoadCounts(): UseQueryResult<LoadCounts, ApiError> {
  return useServerData<LoadCounts>("/load-queue/counts", { pollMs: POLL_MS });
}

export function useLoadHistory(jobId: string): UseQueryResult<LoadHistory, ApiError> {
  return useServerData<LoadHistory>(`/jobs/${jobId}/load-history`, { pollMs: POLL_MS });
}
