import { MINUTE } from "@tjd/core/time/units";
import type { AxiosInstance } from "axios";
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

const isUnauthorised = (error: ApiError): boolean =>
  error.status === 401 && error.kind === "refused";

/** Sends as one user and never as another. A 401 gets one refresh and one replay. */
export function createSignedInHttp(
  settings: HttpSettings,
  credentials: Credentials,
  userId: string,
): AxiosInstance {
  const first = authorisedHttp(settings, credentials, userId);
  const replay = authorisedHttp(settings, credentials, userId);
  first.interceptors.response.use(null, (error: ApiError) => {
    const { request } = error;
    if (!request || !isUnauthorised(error)) throw error;
    credentials.discard(String(request.headers.getAuthorization()).slice(BEARER.length));
    const replayedAt = settings.clock.now();
    return replay.request(request).catch(async (again: ApiError) => {
      if (!isUnauthorised(again)) throw again;
      // A slow upload, or an app that was suspended, can outlast the new token too.
      if (settings.clock.now() - replayedAt > MINUTE) throw new ApiError("unreachable");
      await credentials.expire(userId);
      throw new ApiError("signedOut");
    });
  });
  return first;
}
