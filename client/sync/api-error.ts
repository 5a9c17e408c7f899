import type { RefusalAnswer } from "@tjd/core/contracts/common";
import type { DataEpoch } from "@tjd/core/data-epoch";
import type { InternalAxiosRequestConfig } from "axios";
import { t } from "@/locales/en/sync";

/**
 * - `refused`: the server understood and said no.
 * - `unreachable`: no answer came, or one that is not our server's.
 * - `unanswered`: the same for an office write, which the server may therefore have stored.
 * - `signedOut`: the request needs a new sign-in.
 * - `fault`: the server broke while answering.
 * - `serverBehind`: the server is too old to store all of the request.
 */
type ApiErrorKind =
  "refused" | "unreachable" | "unanswered" | "signedOut" | "fault" | "serverBehind";

/** Why a call failed. Its message is fit to show. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly field: string | undefined;
  readonly current: unknown;
  readonly kept: boolean | undefined;
  /** What was sent, so that it can be replayed after a token refresh. */
  request?: InternalAxiosRequestConfig;
  /** It was the token refresh that failed, so the call itself was never tried. */
  duringRefresh = false;

  constructor(kind: ApiErrorKind, status?: number, refusal?: RefusalAnswer) {
    super(refusal?.reason ?? t(`error.${kind}`));
    this.name = "ApiError";
    this.kind = kind;
    this.status = status;
    this.code = refusal?.code;
    this.field = refusal?.field;
    this.current = refusal?.current;
    this.kept = refusal?.kept;
  }
}

/** The code for a changed write whose earlier try was stored. `current` is that try's answer, if known. */
export const ALREADY_SAVED = "already_saved";

const TOO_MANY_REQUESTS = 429;

export function isBusy(error: unknown): boolean {
  return error instanceof ApiError && error.status === TOO_MANY_REQUESTS;
}

/** The server's data has gone back to a backup since this device last heard from it. */
export function isRestore(error: unknown): error is ApiError & { current: DataEpoch } {
  return isRefusedAs(error, "server_restored");
}

/** A "no" that the same request would get again. */
export function isFinalRefusal(error: unknown): error is ApiError & { kind: "refused" } {
  return (
    error instanceof ApiError && error.kind === "refused" && !isBusy(error) && !isRestore(error)
  );
}

export function failedAs(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}

export function isRefusedAs(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
