import type { Endpoint } from "@tjd/core/contracts/endpoint";
import { MINUTE } from "@tjd/core/time/units";
import { useInView } from "@/hooks/navigation/use-in-view";
import type { Call, Exactly, RequestOf } from "@/sync/api/call";

interface Timing {
  /** A minute unless given; false for data that does not change. */
  pollMs?: number | false;
  /** How long an answer serves a screen that opens, without being asked for again. */
  freshMs?: number;
}

export type Read<Of> = RequestOf<Of> & Timing;

/** A null fetches nothing. */
export type ReadArguments<Of, Given> = Exactly<Given, Read<Of>, null>;

interface Polling<Of extends Endpoint> {
  call: Call<Of>;
  queryKey: unknown[];
  enabled: boolean;
  refetchInterval: number | false;
  staleTime: number;
}

/** Query options that poll only while the screen is in view, and fetch again when it returns. */
export function usePolling<Of extends Endpoint>(
  shape: "data" | "list" | "whole",
  endpoint: Of,
  read: object | null = {},
): Polling<Of> {
  const { pollMs = MINUTE, freshMs = 0, ...request }: Timing = read ?? {};
  return {
    call: { endpoint, ...request },
    queryKey: [shape, endpoint.path, read && request],
    enabled: useInView() && read !== null,
    refetchInterval: pollMs,
    staleTime: freshMs,
  };
}
