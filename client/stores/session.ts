import { can } from "@tjd/core/access/roles";
import {
  accountsApi,
  type LoginRequest,
  type Session,
  type User,
} from "@tjd/core/contracts/accounts";
import { SECOND } from "@tjd/core/time/units";
import { useState } from "react";
import { anonymousApi, credentials } from "@/config/api";
import { queryClient } from "@/config/query-client";
import { useSession } from "@/config/session-state";
import { clock } from "@/device/clock";
import { records } from "@/device/storage";
import { tokens } from "@/device/storage/tokens";
import { callTo, type Call } from "@/sync/api/call";
import type { ClockMemory } from "@/sync/steady-clock";
import { OUTBOXES, storageKeys } from "@/sync/storage-keys";
import { closeEngine, openEngine, reportFault } from "./engine";
import { waitAtMost } from "./wait-at-most";
import { clearLastingToasts } from "./toast";

export { useSession };

/** How long a browser waits to learn whether it is still signed in, before it opens offline. */
const RESUME_WAIT_MS = 4 * SECOND;

/** The signed-in user. For screens that exist only while someone is signed in. */
export function useUser(): User {
  const user = useSession((session) => session.user);
  // Kept through a sign-out, for screens still animating away.
  const [known, setKnown] = useState(user);
  if (user !== null && user !== known) setKnown(user);
  const held = user ?? known;
  if (held === null) throw new Error("This hook needs a signed-in user whose records have loaded");
  return held;
}

/** Kept on the device, and holding no secret, so that the app can open with no signal. */
export async function rememberUser(user: User): Promise<void> {
  await records.write(storageKeys.profile(user.id), user).catch(reportFault);
}

export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

/** Takes the new tokens that a change of password answers with. */
export function renewSession(session: Session): Promise<void> {
  return credentials.begin(session, false);
}

export type SigningIn = Call<(typeof accountsApi)["login" | "register" | "acceptInvite"]>;

/** Signs in through any call that answers with a session, such as accepting an invite. */
export async function openSession(call: SigningIn, keepSignedIn = false): Promise<User> {
  await credentials.ended();
  const session = await anonymousApi.send(call);
  const { user } = session;
  await credentials.begin(session, keepSignedIn);
  await records.write(storageKeys.lastUser, user.id).catch(reportFault);
  queryClient.clear();
  clearLastingToasts();
  await openEngine(user.id);
  useSession.setState({ status: "signedIn", user });
  return user;
}

export async function signIn(request: LoginRequest): Promise<User> {
  // Someone who has been deactivated may still sign in, to send what they left on this device.
  const waiting = await records.keys(OUTBOXES).catch(reportFault);
  const body = { ...request, onlyToUpload: Boolean(waiting?.length) };
  return openSession(callTo(accountsApi.login, { body }), body.keepSignedIn);
}

/** Ends the sign-in. The user's outbox, drafts and cache stay on the device for their return. */
export async function signOut(): Promise<void> {
  const { user } = useSession.getState();
  if (!user) return;
  await records.remove([storageKeys.profile(user.id)]);
  await credentials.end(user.id).catch(reportFault);
  useSession.setState({ status: "signedOut", user: null });
  closeEngine();
  queryClient.clear();
  clearLastingToasts();
}

async function lastUser(): Promise<User | undefined> {
  const userId = await records.read<string>(storageKeys.lastUser);
  return userId ? records.read<User>(storageKeys.profile(userId)) : undefined;
}

/** A browser has no token after a reload, so only the server can say if a cookie signs it in. */
async function mayOpenBrowser(user: User): Promise<boolean> {
  const refreshed = credentials.accessToken(user.id).then(
    () => true,
    () => false,
  );
  if (!can(user, "drive")) return refreshed;
  await waitAtMost(RESUME_WAIT_MS, refreshed);
  return useSession.getState().status !== "expired";
}

async function restore(): Promise<void> {
  const memory = await records.read<ClockMemory>(storageKeys.clock).catch(reportFault);
  if (memory) clock.restore(memory);
  const user = await lastUser().catch(reportFault);
  if (!user) return useSession.setState({ status: "signedOut" });
  await openEngine(user.id);
  if (await credentials.wasEnded(user.id)) return useSession.setState({ status: "expired", user });
  credentials.resume(user.id);
  useSession.setState({ user });
  const opens = !tokens.hasCookies || (await mayOpenBrowser(user));
  useSession.setState({ status: opens ? "signedIn" : "expired" });
}

let restoring: Promise<void> | undefined;

/** Reads the stored sign-in, outbox and cache, once. A background task awaits this first. */
export function restoreSession(): Promise<void> {
  restoring ??= restore();
  return restoring;
}
