import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query";
import {
  loadsApi,
  type LoadCounts,
  type LoadHistory,
  type QueuedLoad,
} from "@tjd/core/contracts/loads";
import { useServerData } from "@/hooks/server/use-server-data";
import { useServerList } from "@/hooks/server/use-server-list";
import type { ApiError } from "@/sync/api-error";

/** A driver is waiting at a dock. */
const POLL_MS = 4_000;

export type LoadList = keyof LoadCounts;

export function useLoadQueue(list: LoadList): UseInfiniteQueryResult<QueuedLoad[], ApiError> {
  return useServerList(loadsApi.queue, { query: { list }, pollMs: POLL_MS });
}

export function useLoadCounts(): UseQueryResult<LoadCounts, ApiError> {
  return useServerData(loadsApi.queueCounts, { pollMs: POLL_MS });
}

export function useLoadHistory(jobId: string): UseQueryResult<LoadHistory, ApiError> {
  return useServerData(loadsApi.history, { params: { id: jobId }, pollMs: POLL_MS });
}
