import { accountsApi, type Session, type User } from "@tjd/core/contracts/accounts";
import type { Endpoint } from "@tjd/core/contracts/endpoint";
import type { AxiosInstance } from "axios";
import { ApiError, isFinalRefusal, isRefusedAs } from "../api-error";
import type { TokenStore, WithLock } from "../ports";
import { axiosRequestFor, callTo, type AnswerOf, type Call } from "./call";
import type { SignInNotes } from "./sign-in-notes";

interface CredentialPorts {
  /** Sends no token. */
  http: AxiosInstance;
  tokens: TokenStore;
  notes: SignInNotes;
  withLock: WithLock;
  onRefreshed(user: User): void;
  onExpired(): void;
}

export interface Credentials {
  begin(session: Session, keepSignedIn: boolean): Promise<void>;
  /** Takes up a sign-in made before the app last stopped. */
  resume(userId: string): void;
  /** Whether the server has said that this person's last sign-in here is over. */
  wasEnded(userId: string): Promise<boolean>;
  /** Asks whether someone whose sign-in is over has been deactivated since. It never rejects. */
  checkDeactivation(userId: string): Promise<void>;
  /** Signs out here at once, and tells the server if it can. */
  end(userId: string): Promise<void>;
  /** Tells the server of the sign-outs that it has not heard. It never rejects. */
  reportSignOuts(): Promise<void>;
  /** A sign-in waits for this, or the last person's sign-out could end it through the cookie. */
  ended(): Promise<unknown>;
  accessToken(userId: string): Promise<string>;
  /** Forgets a token that the server turned down, unless a newer one has already replaced it. */
  discard(accessToken: string): void;
  expire(userId: string): Promise<void>;
}

interface SignIn {
  userId: string;
  ref?: string;
  accessToken?: string;
  refreshing?: Promise<string>;
}

export function createCredentials(ports: CredentialPorts): Credentials {
  const { http, tokens, notes, withLock } = ports;
  let current: SignIn | null = null;
  let ending: Promise<unknown> = Promise.resolve();

  const send = async <Of extends Endpoint>(call: Call<Of>): Promise<AnswerOf<Of>> =>
    (await http.request(axiosRequestFor(call))).data;

  const lockedStore = (): never => {
    throw new ApiError("unreachable");
  };

  async function expire(signIn: SignIn, code?: string): Promise<ApiError> {
    // A browser forgets its token at a reload. That sign-in stands, and may still open offline.
    if (current === signIn && code !== "password_needed")
      await notes.ended(signIn.userId, signIn.ref, code === "account_deactivated");
    if (current === signIn) {
      current = null;
      ports.onExpired();
    }
    return new ApiError("signedOut");
  }

  // The token is read from its store every time, and the old one works until the new one is used,
  // so a lost reply, a failed write or a restart at any point leaves a token that still works.
  async function refresh(signIn: SignIn): Promise<string> {
    const refreshToken = (await tokens.read(signIn.userId).catch(lockedStore)) ?? undefined;
    signIn.ref ??= (await notes.read(signIn.userId))?.ref;
    const body = { refreshToken, signInRef: signIn.ref };
    const data = await send(callTo(accountsApi.refresh, { body })).catch(async (error: unknown) => {
      throw isFinalRefusal(error) ? await expire(signIn, error.code) : error;
    });
    // A browser's cookie may belong to someone who has since signed in from another tab.
    if (current !== signIn || data.user.id !== signIn.userId) throw await expire(signIn);
    if (refreshToken) await tokens.write(signIn.userId, data.refreshToken).catch(lockedStore);
    await notes.opened(data);
    signIn.ref = data.signInRef;
    signIn.accessToken = data.accessToken;
    ports.onRefreshed(data.user);
    return data.accessToken;
  }

  async function reportSignOuts(): Promise<void> {
    for (const signInRef of await notes.unreportedSignOuts()) {
      const heard = await send(callTo(accountsApi.logout, { body: { signInRef } })).catch(
        () => null,
      );
      if (!heard) return;
      await notes.reported(signInRef);
    }
  }

  return {
    reportSignOuts,

    async begin(session, keepSignedIn) {
      const { user, accessToken, refreshToken, signInRef: ref } = session;
      // Tabs share the cookie. One that kept its own copy would find it used up by another.
      if (keepSignedIn && tokens.hasCookies) await tokens.clear(user.id);
      else await tokens.write(user.id, refreshToken);
      current = { userId: user.id, ref, accessToken };
      await notes.opened(session);
    },

    resume(userId) {
      current = { userId };
    },

    wasEnded: async (userId) => (await notes.read(userId))?.ended === true,

    async checkDeactivation(userId) {
      const signInRef = (await notes.read(userId))?.ref;
      if (!signInRef) return;
      const body = { signInRef };
      const answer = await send(callTo(accountsApi.refresh, { body })).catch(
        (error: unknown) => error,
      );
      if (isRefusedAs(answer, "account_deactivated")) await notes.ended(userId, signInRef, true);
    },

    async end(userId) {
      const ref = current?.ref;
      current = null;
      await notes.signedOut(userId, ref ?? (await notes.read(userId))?.ref);
      const refreshToken = (await tokens.read(userId)) ?? undefined;
      await tokens.clear(userId);
      ending = send(callTo(accountsApi.logout, { body: { refreshToken } })).catch(() => undefined);
      void ending.then(reportSignOuts);
    },

    ended: () => ending,

    async accessToken(userId) {
      const signIn = current;
      if (signIn?.userId !== userId) throw new ApiError("signedOut");
      if (signIn.accessToken) return signIn.accessToken;
      signIn.refreshing ??= withLock("refresh", () => refresh(signIn)).finally(() => {
        signIn.refreshing = undefined;
      });
      return signIn.refreshing;
    },

    discard(accessToken) {
      if (current?.accessToken === accessToken) current.accessToken = undefined;
    },

    async expire(userId) {
      if (current?.userId === userId) await expire(current);
    },
  };
}
