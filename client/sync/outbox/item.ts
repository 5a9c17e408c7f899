import type { Api } from "../api/api";
import type { OperationRegistry } from "../registry";
import type { StoredFile } from "../stored-file";

type ItemState = "waiting" | "failed" | "sent" | "refused";

/** What has become of one of an item's files. A file with no entry has yet to be uploaded. */
export type FileOutcome =
  | { status: "uploaded"; replacement?: StoredFile }
  /** The server will not take it, and has yet to be told to put a placeholder in its place. */
  | { status: "rejected"; reason: string }
  | { status: "missing"; reason: string }
  | { status: "replaced"; replacement: StoredFile };

/** One thing that the driver did. It is stored as it stands, so fields may only be added. */
export interface OutboxItem {
  /** Also its idempotency key, until a retry after a refusal gives it a `retryKey`. */
  id: string;
  sequence: number;
  op: string;
  payload: unknown;
  label: string;
  createdAt: number;
  state: ItemState;
  /** Failures since the last success or fresh round. Time with no signal adds none. */
  attempts: number;
  reason?: string;
  /** The server refused it, but stored it as recorded and not applied. */
  keptByServer?: boolean;
  retryKey?: string;
  /** How often its files were sent again because the server no longer knew them. */
  reuploads?: number;
  /** Settled by the first answer, so that a later change casts no doubt on it if it is sent again. */
  clockJumped?: boolean;
  /** The device's own clock less `createdAt`, when they differed. */
  clockLead?: number;
  /** The cached pull already shows the server's answer, so the item is no longer replayed. */
  pulled?: true;
  /** The epoch whose pulls show it. Sent again after a restore, it is replayed only over others. */
  pulledIn?: string;
  files?: Record<string, FileOutcome>;
}

export function isAnswered(item: OutboxItem): boolean {
  return item.state === "sent" || item.state === "refused";
}

export function isHeldByServer(item: OutboxItem): boolean {
  return item.state === "sent" || (item.state === "refused" && item.keptByServer === true);
}

/** It holds something that this server would drop, so it waits for the server's upgrade. */
export function awaitsUpgrade(
  item: OutboxItem,
  { operations, api }: { operations: OperationRegistry; api: Api },
): boolean {
  const operation = item.state === "waiting" && operations.get(item.op);
  return operation ? api.isAheadOfServer(operation.request(item.payload)) : false;
}

export function filesOf(item: OutboxItem, operations: OperationRegistry): StoredFile[] {
  return operations.get(item.op)?.files?.(item.payload) ?? [];
}

/** The files that must be dealt with before the item's record can go. */
export function outstandingFiles(item: OutboxItem, operations: OperationRegistry): StoredFile[] {
  return filesOf(item, operations).filter(({ key }) => {
    const status = item.files?.[key]?.status;
    return status !== "uploaded" && status !== "missing";
  });
}

/** The files that the driver gave in place of missing ones, each with the key that it fills. */
export function replacementsIn(item: OutboxItem): [key: string, replacement: StoredFile][] {
  return Object.entries(item.files ?? {}).flatMap(([key, outcome]) =>
    "replacement" in outcome && outcome.replacement ? [[key, outcome.replacement]] : [],
  );
}

export function hasMissingFile(item: OutboxItem): boolean {
  return Object.values(item.files ?? {}).some(({ status }) => status === "missing");
}

/** Parked in view until the driver deals with it. */
export function needsAttention(item: OutboxItem): boolean {
  return item.state === "refused" || (item.state === "sent" && hasMissingFile(item));
}

export function withFileOutcome(item: OutboxItem, key: string, outcome: FileOutcome): OutboxItem {
  return { ...item, files: { ...item.files, [key]: outcome } };
}

export function withFreshRound(item: OutboxItem): OutboxItem {
  return { ...item, state: "waiting", attempts: 0, reason: undefined, keptByServer: undefined };
}

export interface OutboxCounts {
  /** One for each thing that the driver did and the server has not answered. */
  pending: number;
  failed: number;
  attention: number;
}

export const NO_ITEMS: OutboxCounts = { pending: 0, failed: 0, attention: 0 };

export function countItems(
  items: readonly OutboxItem[],
  operations: OperationRegistry,
  before: OutboxCounts = NO_ITEMS,
): OutboxCounts {
  const counts = { ...before };
  for (const item of items) {
    if (needsAttention(item)) counts.attention += 1;
    if (item.state === "failed") counts.failed += 1;
    if (!isAnswered(item) && !operations.get(item.op)?.automatic) counts.pending += 1;
  }
  return counts;
}
