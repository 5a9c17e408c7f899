import { serverApi } from "@tjd/core/contracts/server";
import { MINUTE, SECOND } from "@tjd/core/time/units";
import type { Api } from "../api/api";
import { ApiError, failedAs, isBusy, messageOf } from "../api-error";
import { withFreshRound, type OutboxItem } from "./item";
import type { Queue } from "./queue";

export const MAX_RETRIES = 5;
const FIRST_WAIT_MS = SECOND;
const LONGEST_WAIT_MS = MINUTE;

interface RetryPorts {
  api: Api;
  queue: Queue;
  now(): number;
  random(): number;
  /** Asks for `sync` to be called again no later than this. */
  wakeIn(delayMs: number): void;
  onChange(): void;
}

/** Decides what a failure costs: a wait for the whole queue, or one of an item's retries. */
export interface Retries {
  online(): boolean;
  isDue(item: OutboxItem): boolean;
  /** Notes an answer from the server. True when it ends a spell with no connection. */
  reached(): Promise<boolean>;
  /** Waits for the connection, a sign-in or a busy server, at no cost to any item. */
  pause(error: unknown): void;
  /** True when only this item is affected, so that the others can go on. */
  failed(item: OutboxItem, error: unknown): Promise<boolean>;
  forget(id: string): void;
}

export function createRetries(ports: RetryPorts): Retries {
  const { api, queue, now, wakeIn } = ports;
  const dueAt = new Map<string, number>();
  let connection: "unknown" | "up" | "down" = "unknown";
  let pauses = 0;

  /** Jittered, so that a depot's phones do not all come back in the same second. */
  function backoff(failures: number): number {
    const longest = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
    return Math.round(longest * (0.5 + ports.random() / 2));
  }

  function pause(error: unknown): void {
    if (failedAs(error, "signedOut")) return;
    if (failedAs(error, "unreachable")) connection = "down";
    wakeIn(backoff(pauses++));
    ports.onChange();
  }

  /** A request that dies while the server answers others would otherwise block them for ever. */
  async function isItemAtFault(error: unknown): Promise<boolean> {
    if (!(error instanceof ApiError)) return true;
    if (error.kind === "signedOut" || error.duringRefresh || isBusy(error)) return false;
    if (error.kind !== "unreachable") return true;
    return api.call(serverApi.health).then(
      () => true,
      () => false,
    );
  }

  return {
    online: () => connection !== "down",
    pause,
    forget: (id) => void dueAt.delete(id),

    isDue(item) {
      if (item.state !== "waiting") return false;
      const wait = (dueAt.get(item.id) ?? 0) - now();
      if (wait > 0 && wait <= LONGEST_WAIT_MS) wakeIn(wait);
      return wait <= 0 || wait > LONGEST_WAIT_MS;
    },

    async reached() {
      pauses = 0;
      if (connection === "up") return false;
      connection = "up";
      dueAt.clear();
      for (const { id } of queue.items().filter((item) => item.state === "failed")) {
        await queue.update(id, (item) => (item.state === "failed" ? withFreshRound(item) : item));
      }
      ports.onChange();
      return true;
    },

    async failed({ id }, error) {
      if (!(await isItemAtFault(error))) {
        pause(error);
        return false;
      }
      await queue.update(id, (item) => {
        if (item.state !== "waiting") return item;
        dueAt.set(id, now() + backoff(item.attempts));
        const state = item.attempts < MAX_RETRIES ? "waiting" : "failed";
        return { ...item, state, attempts: item.attempts + 1, reason: messageOf(error) };
      });
      return true;
    },
  };
}
