import { serverApi } from "@tjd/core/contracts/server";
import { MINUTE, SECOND } from "@tjd/core/time/units";
import type { Api } from "../api/api";
import { ApiError, failedAs, isBusy, messageOf } from "../api-error";
import type { OperationRegistry } from "../registry";
import { outstandingFiles, withFreshRound, type OutboxItem } from "./item";
import type { Queue } from "./queue";

export const MAX_RETRIES = 5;
const FIRST_WAIT_MS = SECOND;
const LONGEST_WAIT_MS = MINUTE;
/** Between further tries of a failed item. A record is small, and goes with each minute's pull. */
const RECORD_REST_MS = 20 * SECOND;
const LONGEST_FILE_REST_MS = 15 * MINUTE;

interface RetryPorts {
  api: Api;
  queue: Queue;
  operations: OperationRegistry;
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
  /** Notes a good answer from the server, which revives failed items. True if any may now go. */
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
  const revivals = new Map<string, { count: number; at: number }>();
  let connection: "unknown" | "up" | "faulty" | "down" = "unknown";
  let pauses = 0;

  /** Jittered, so that a depot's phones do not all come back in the same second. */
  function backoff(failures: number): number {
    const longest = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
    return Math.round(longest * (0.5 + ports.random() / 2));
  }

  function pause(error: unknown): void {
    if (failedAs(error, "signedOut")) return;
    if (failedAs(error, "unreachable")) connection = "down";
    else if (failedAs(error, "fault") && connection === "up") connection = "faulty";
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

  /** Files cost a driver's data, so their rest doubles each time. */
  function hasRested(item: OutboxItem): boolean {
    const last = revivals.get(item.id);
    if (!last) return true;
    const doublings = outstandingFiles(item, ports.operations).length > 0 ? last.count : 0;
    const rest = Math.min(RECORD_REST_MS * 2 ** doublings, LONGEST_FILE_REST_MS);
    return Math.abs(now() - last.at) >= rest;
  }

  /** A server can answer reads while its writes break, so only another try shows that it is well. */
  async function tryFailedOnceMore(): Promise<boolean> {
    const rested = queue.items().filter((item) => item.state === "failed" && hasRested(item));
    for (const { id } of rested) {
      revivals.set(id, { count: (revivals.get(id)?.count ?? 0) + 1, at: now() });
      dueAt.delete(id);
      await queue.update(id, (item) =>
        item.state === "failed" ? { ...item, state: "waiting", attempts: MAX_RETRIES } : item,
      );
    }
    return rested.length > 0;
  }

  return {
    online: () => connection !== "down",
    pause,

    forget(id) {
      dueAt.delete(id);
      revivals.delete(id);
    },

    isDue(item) {
      if (item.state !== "waiting") return false;
      const wait = (dueAt.get(item.id) ?? 0) - now();
      if (wait > 0 && wait <= LONGEST_WAIT_MS) wakeIn(wait);
      return wait <= 0 || wait > LONGEST_WAIT_MS;
    },

    async reached() {
      pauses = 0;
      if (connection === "up") return tryFailedOnceMore();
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
