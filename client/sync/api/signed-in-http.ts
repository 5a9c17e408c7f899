import type { AxiosError, AxiosInstance } from "axios";
import { ApiError } from "../api-error";
import type { Credentials } from "./credentials";
import { createHttp, type HttpSettings } from "./http";

const BEARER = "Bearer ";

function authorisedHttp(
  settings: HttpSettings,
  credentials: Credentials,
  userId: string,
): AxiosInstance {
  const http = createHttp(settings);
  http.interceptors.request.use(async (request) => {
    const token = await credentials.accessToken(userId).catch((error: ApiError) => {
      throw Object.assign(error, { duringRefresh: true });
    });
    request.headers.setAuthorization(BEARER + token);
    return request;
  });
  return http;
}

function onUnauthorised(
  http: AxiosInstance,
  recover: (request: NonNullable<AxiosError["config"]>) => unknown,
): void {
  http.interceptors.response.use(null, (error: ApiError) => {
    if (error.status === 401 && error.kind === "refused" && error.request) {
      return recover(error.request);
    }
    throw error;
  });
}

/** Sends as one user and never as another. A 401 gets one refresh and one replay. */
export function createSignedInHttp(
  settings: HttpSettings,
  credentials: Credentials,
  userId: string,
): AxiosInstance {
  const first = authorisedHttp(settings, credentials, userId);
  const replay = authorisedHttp(settings, credentials, userId);
  onUnauthorised(first, (request) => {
    credentials.discard(String(request.headers.getAuthorization()).slice(BEARER.length));
    return replay.request(request);
  });
  onUnauthorised(replay, async () => {
    await credentials.expire(userId);
    throw new ApiError("signedOut");
  });
  return first;
}
