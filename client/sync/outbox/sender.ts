import { RECORD_LABEL_HEADER, RECORD_LABEL_LENGTH } from "@tjd/core/data-epoch";
import type { Api } from "../api/api";
import { failedAs, isFinalRefusal, isRestore, type ApiError } from "../api-error";
import type { OperationRegistry } from "../registry";
import { awaitsUpgrade, filesOf, outstandingFiles, replacementsIn, type OutboxItem } from "./item";
import { inSendingOrder } from "./order";
import type { Queue } from "./queue";
import { MAX_RETRIES, type Retries } from "./retries";

interface SenderPorts {
  api: Api;
  queue: Queue;
  retries: Retries;
  operations: OperationRegistry;
  newId(): string;
  /** Called when items that were waiting may now have files to upload. */
  onFilesWanted(): void;
}

function nextReady(ports: SenderPorts): OutboxItem | undefined {
  const { queue, operations, retries } = ports;
  for (const { item, heldBy } of inSendingOrder(queue.items(), operations)) {
    if (heldBy || outstandingFiles(item, operations).length > 0) continue;
    if (!awaitsUpgrade(item, ports) && retries.isDue(item)) return item;
  }
  return undefined;
}

function headersFor(item: OutboxItem): Record<string, string> {
  return {
    "Idempotency-Key": item.retryKey ?? item.id,
    [RECORD_LABEL_HEADER]: item.label.replace(/[^!-~]+/g, " ").slice(0, RECORD_LABEL_LENGTH),
    ...(item.clockJumped && { "Device-Clock-Jumped": "1" }),
  };
}

/** The server has swept a file, or lost it to a restored backup, while the device still has it. */
function withFilesToSendAgain(item: OutboxItem, retryKey: string): OutboxItem {
  const reuploads = (item.reuploads ?? 0) + 1;
  const files: OutboxItem["files"] = {};
  for (const [key, replacement] of replacementsIn(item))
    files[key] = { status: "replaced", replacement };
  return { ...item, retryKey, reuploads, files };
}

/** A conflict commits with its evidence, unless the request itself was at fault. */
function keepsRecord({ status, code }: ApiError): boolean {
  return status === 409 && code !== "unknown_file" && code !== "key_reused";
}

/** True when the next item can be tried. */
async function send(item: OutboxItem, ports: SenderPorts): Promise<boolean> {
  const { api, queue, retries, operations } = ports;
  let change: (latest: OutboxItem) => OutboxItem;
  try {
    await api.send(operations.get(item.op)!.request(item.payload), headersFor(item));
    change = (latest) => ({ ...latest, state: "sent", reason: undefined });
  } catch (error) {
    if (isRestore(error)) throw error;
    if (failedAs(error, "serverBehind")) return true;
    if (!isFinalRefusal(error)) return retries.failed(item, error);
    const canSendFilesAgain =
      error.code === "unknown_file" &&
      filesOf(item, operations).length > 0 &&
      (item.reuploads ?? 0) < MAX_RETRIES;
    change = canSendFilesAgain
      ? (latest) => withFilesToSendAgain(latest, ports.newId())
      : (latest) => ({
          ...latest,
          state: "refused",
          reason: error.message,
          keptByServer: error.kept ?? keepsRecord(error),
        });
  }
  await queue.update(item.id, change);
  retries.forget(item.id);
  await retries.reached();
  ports.onFilesWanted();
  return true;
}

/** Sends records one at a time until none is ready. False when it had to stop short. */
export async function sendReadyItems(ports: SenderPorts): Promise<boolean> {
  for (let item = nextReady(ports); item; item = nextReady(ports)) {
    if (!(await send(item, ports))) return false;
  }
  return true;
}
