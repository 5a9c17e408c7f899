import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api } from "@/config/api";
import { queryClient } from "@/config/query-client";
import { newId } from "@/device/ids";
import { useLateFailure } from "@/hooks/navigation/use-late-failure";
import { syncNow } from "@/stores/outbox";
import type { ApiError } from "@/sync/api-error";
import type { Api } from "@/sync/api/api";
import { callTo } from "@/sync/api/call";
import { createOfficeWriter } from "@/sync/api/office-writer";

/** Fetches again whatever is on screen, after a change made on the server. */
export function refreshServerData(): void {
  void queryClient.invalidateQueries();
  void syncNow();
}

const sendOnce = createOfficeWriter({ send: (call, headers) => api.send(call, headers), newId });

/** An office write, which needs a connection. Even a refusal refreshes, as it may be a stale edit. */
export const writeToServer: Api["call"] = (endpoint, ...request) =>
  sendOnce(callTo(endpoint, ...request)).finally(refreshServerData);

/** For a screen that draws a write's progress, answer or failure itself, for as long as it is in view. */
export function useWriteState<Input, Answer>(
  write: (input: Input) => Promise<Answer>,
  title?: string,
): UseMutationResult<Answer, ApiError, Input> {
  const tellIfLeft = useLateFailure(title);
  return useMutation<Answer, ApiError, Input>(
    { mutationFn: (input: Input) => write(input), onError: tellIfLeft },
    queryClient,
  );
}
