import type { AxiosInstance } from "axios";
import { clock } from "@/device/clock";
import { fileStore } from "@/device/files/file-store";
import { records } from "@/device/storage";
import { withLock } from "@/device/storage/locks";
import { tokens } from "@/device/storage/tokens";
import { createApi, type Api } from "@/sync/api/api";
import { createCredentials } from "@/sync/api/credentials";
import { createHttp } from "@/sync/api/http";
import { createSignInNotes } from "@/sync/api/sign-in-notes";
import { createSignedInHttp } from "@/sync/api/signed-in-http";
import { reportFault } from "@/utils/report-fault";
import { apiUrl } from "./api-url";
import { useSession } from "./session-state";

const settings = { baseURL: apiUrl, clock };
const anonymous = createHttp(settings);
const byUser = new Map<string, AxiosInstance>();

export const credentials = createCredentials({
  http: anonymous,
  tokens,
  notes: createSignInNotes(records, reportFault),
  withLock,
  onRefreshed: (user) => useSession.setState({ user }),
  onExpired: () => useSession.setState({ status: "expired" }),
});

function httpFor(userId: string): AxiosInstance {
  const http = byUser.get(userId) ?? createSignedInHttp(settings, credentials, userId);
  byUser.set(userId, http);
  return http;
}

/** Calls as whoever is signed in, or with no token when nobody is. */
export const api: Api = createApi(() => {
  const { status, user } = useSession.getState();
  return status === "signedIn" && user ? httpFor(user.id) : anonymous;
}, fileStore);

export const anonymousApi: Api = createApi(() => anonymous, fileStore);

/** Calls as one user, and fails as signed out rather than use anyone else's token. */
export function apiFor(userId: string): Api {
  return createApi(() => httpFor(userId), fileStore);
}
