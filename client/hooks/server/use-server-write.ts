import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { queryClient } from "@/config/query-client";
import { syncNow } from "@/stores/outbox";
import type { ApiError } from "@/sync/api-error";

/** Fetches again whatever is on screen, after a change made on the server. */
export function refreshServerData(): void {
  void queryClient.invalidateQueries();
  void syncNow();
}

/** An office write, which needs a connection. Even a refusal refreshes, as it may be a stale edit. */
export function useServerWrite<Input = void, Answer = unknown>(
  write: (input: Input) => Promise<Answer>,
): UseMutationResult<Answer, ApiError, Input> {
  return useMutation<Answer, ApiError, Input>(
    { mutationFn: (input) => write(input), onSettled: refreshServerData },
    queryClient,
  );
}
