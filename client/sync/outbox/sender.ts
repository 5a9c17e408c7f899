import { RECORD_LABEL_HEADER, RECORD_LABEL_LENGTH } from "@tjd/core/data-epoch";
import { CLOCK_TOLERANCE } from "@tjd/core/time/device-clock";
import type { Api } from "../api/api";
import { failedAs, isFinalRefusal, isRestore } from "../api-error";
import type { OperationRegistry } from "../registry";
import type { SteadyClock } from "../steady-clock";
import { awaitsUpgrade, filesOf, outstandingFiles, replacementsIn, type OutboxItem } from "./item";
import { inSendingOrder } from "./order";
import type { Queue } from "./queue";
import { MAX_RETRIES, type Retries } from "./retries";

interface SenderPorts {
  api: Api;
  queue: Queue;
  retries: Retries;
  operations: OperationRegistry;
  clock: Pick<SteadyClock, "lead">;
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
  };
}

/** A change made out of sight passes for sleep, and comes to light only once the server is heard. */
function hasClockJumped(item: OutboxItem, { clock }: SenderPorts): boolean {
  return item.clockJumped ?? Math.abs(clock.lead() - (item.clockLead ?? 0)) > CLOCK_TOLERANCE;
}

function clockHeadersFor(item: OutboxItem, ports: SenderPorts): Record<string, string> {
  const { clockLead = 0 } = item;
  return {
    ...(hasClockJumped(item, ports) && { "Device-Clock-Jumped": "1" }),
    ...(clockLead !== 0 && { "Device-Clock-Lead": String(clockLead) }),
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

/** True when the next item can be tried. */
async function send(item: OutboxItem, ports: SenderPorts): Promise<boolean> {
  const { api, queue, retries, operations } = ports;
  let change: (latest: OutboxItem) => OutboxItem;
  try {
    const call = operations.get(item.op)!.request(item.payload);
    await api.send(call, headersFor(item), () => clockHeadersFor(item, ports));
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
          keptByServer: error.kept === true,
        });
  }
  const clockJumped = hasClockJumped(item, ports);
  await queue.update(item.id, (latest) => ({ ...change(latest), clockJumped }));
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
