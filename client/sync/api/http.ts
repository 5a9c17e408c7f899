import type { RefusalAnswer } from "@tjd/core/contracts/common";
import { iso } from "@tjd/core/time/iso";
import { SECOND } from "@tjd/core/time/units";
import { create, type AxiosAdapter, type AxiosInstance, type AxiosResponse } from "axios";
import { t } from "@/locales/en/sync";
import { ApiError } from "../api-error";
import type { SteadyClock } from "../steady-clock";

const REQUEST_TIMEOUT_MS = 30 * SECOND;

declare module "axios" {
  interface AxiosRequestConfig {
    /** Read as the request leaves, since a token's renewal on the way can correct the clock. */
    lateHeaders?: () => Record<string, string>;
  }
}

export interface HttpSettings {
  baseURL: string;
  clock: Pick<SteadyClock, "now" | "startExchange">;
  adapter?: AxiosAdapter;
}

function refusalIn(body: unknown): RefusalAnswer | undefined {
  const answer = body as Partial<RefusalAnswer> | null;
  const complete = typeof answer?.code === "string" && typeof answer.reason === "string";
  return complete ? (answer as RefusalAnswer) : undefined;
}

/** A download's refusal arrives as bytes, since that is what the request asked for. */
function bodyOf({ data }: AxiosResponse): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function errorFor(response: AxiosResponse, fromOurServer: boolean): ApiError {
  const { status } = response;
  const refusal = fromOurServer ? refusalIn(bodyOf(response)) : undefined;
  if (fromOurServer && status >= 500) return new ApiError("fault", status);
  if (refusal) return new ApiError("refused", status, refusal);
  // A proxy in front of the server has limits of its own, and would give this answer every time.
  if (status === 413 || status === 415) {
    return new ApiError("refused", status, { code: "proxy", reason: t(`error.proxy${status}`) });
  }
  return new ApiError("unreachable", status);
}

/** An axios instance whose every failure is an `ApiError`. */
export function createHttp({ baseURL, clock, adapter }: HttpSettings): AxiosInstance {
  const http = create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    // The server sets no such cookie, and each call would wait for the browser to look for it.
    withXSRFToken: false,
  });
  const exchanges = new WeakMap<object, (serverTime: number) => void>();
  http.interceptors.request.use((request) => {
    request.headers.set({ "Device-Time": iso(clock.now()), ...request.lateHeaders?.() });
    exchanges.set(request, clock.startExchange());
    return request;
  });
  http.interceptors.response.use(
    (response) => {
      // A Wi-Fi login page also answers 200, but only our server sends this header.
      const serverTime = Number(response.headers["server-time"]);
      const fromOurServer = serverTime > 0;
      if (fromOurServer) exchanges.get(response.config)?.(serverTime);
      if (fromOurServer && response.status < 400) return response;
      throw Object.assign(errorFor(response, fromOurServer), { request: response.config });
    },
    (error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError("unreachable");
    },
  );
  return http;
}
