import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api } from "@/config/api";
import { queryClient } from "@/config/query-client";
import { syncNow } from "@/stores/outbox";
import type { ApiError } from "@/sync/api-error";
import type { Api } from "@/sync/api/api";

/** Fetches again whatever is on screen, after a change made on the server. */
export function refreshServerData(): void {
  void queryClient.invalidateQueries();
  void syncNow();
}

/** An office write, which needs a connection. Even a refusal refreshes, as it may be a stale edit. */
export const writeToServer: Api["call"] = (endpoint, ...request) =>
  api.call(endpoint, ...request).finally(refreshServerData);

/** For a screen that draws a write's progress, answer or failure itself. */
export function useWriteState<Input, Answer>(
  write: (input: Input) => Promise<Answer>,
): UseMutationResult<Answer, ApiError, Input> {
  return useMutation({ mutationFn: (input: Input) => write(input) }, queryClient);
}
