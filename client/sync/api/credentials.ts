import { accountsApi, type Session, type User } from "@tjd/core/contracts/accounts";
import type { Endpoint } from "@tjd/core/contracts/endpoint";
import type { AxiosInstance } from "axios";
import { ApiError, isFinalRefusal } from "../api-error";
import type { TokenStore, WithLock } from "../ports";
import { axiosRequestFor, callTo, type AnswerOf, type Call } from "./call";

interface CredentialPorts {
  /** Sends no token. */
  http: AxiosInstance;
  tokens: TokenStore;
  withLock: WithLock;
  onRefreshed(user: User): void;
  onExpired(): void;
}

export interface Credentials {
  begin(session: Session, keepSignedIn: boolean): Promise<void>;
  /** Takes up a sign-in made before the app last stopped. */
  resume(userId: string): void;
  /** Signs out here at once, and tries once to tell the server. */
  end(userId: string): Promise<void>;
  /** A sign-in waits for this, or the last person's sign-out could end it through the cookie. */
  ended(): Promise<unknown>;
  accessToken(userId: string): Promise<string>;
  /** Forgets a token that the server turned down, unless a newer one has already replaced it. */
  discard(accessToken: string): void;
  expire(userId: string): void;
}

interface SignIn {
  userId: string;
  accessToken?: string;
  refreshing?: Promise<string>;
}

export function createCredentials(ports: CredentialPorts): Credentials {
  const { http, tokens, withLock } = ports;
  let current: SignIn | null = null;
  let ending: Promise<unknown> = Promise.resolve();

  const send = async <Of extends Endpoint>(call: Call<Of>): Promise<AnswerOf<Of>> =>
    (await http.request(axiosRequestFor(call))).data;

  const lockedStore = (): never => {
    throw new ApiError("unreachable");
  };

  function expire(signIn: SignIn): ApiError {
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
    const data = await send(callTo(accountsApi.refresh, { body: { refreshToken } })).catch(
      (error: unknown) => Promise.reject(isFinalRefusal(error) ? expire(signIn) : error),
    );
    // A browser's cookie may belong to someone who has since signed in from another tab.
    if (current !== signIn || data.user.id !== signIn.userId) throw expire(signIn);
    if (refreshToken) await tokens.write(signIn.userId, data.refreshToken).catch(lockedStore);
    signIn.accessToken = data.accessToken;
    ports.onRefreshed(data.user);
    return data.accessToken;
  }

  return {
    async begin({ user, accessToken, refreshToken }, keepSignedIn) {
      // Tabs share the cookie. One that kept its own copy would find it used up by another.
      if (keepSignedIn && tokens.hasCookies) await tokens.clear(user.id);
      else await tokens.write(user.id, refreshToken);
      current = { userId: user.id, accessToken };
    },

    resume(userId) {
      current = { userId };
    },

    async end(userId) {
      current = null;
      const refreshToken = (await tokens.read(userId)) ?? undefined;
      await tokens.clear(userId);
      ending = send(callTo(accountsApi.logout, { body: { refreshToken } })).catch(() => undefined);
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

    expire(userId) {
      if (current?.userId === userId) expire(current);
    },
  };
}
