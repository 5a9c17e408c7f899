import { mediaApi } from "@tjd/core/contracts/media";
import type { Api } from "../api/api";
import { isFinalRefusal } from "../api-error";
import type { WithLock } from "../ports";
import type { OperationRegistry } from "../registry";
import type { StoredFile } from "../stored-file";
import { outstandingFiles, withFileOutcome, type FileOutcome, type OutboxItem } from "./item";
import type { Queue } from "./queue";
import type { Retries } from "./retries";

/** Enough that one slow file holds up no other job, and few enough that each keeps moving. */
const SUBJECTS_AT_ONCE = 3;

interface UploaderPorts {
  api: Api;
  queue: Queue;
  retries: Retries;
  operations: OperationRegistry;
  withLock: WithLock;
  /** Null once the upload has ended, however it ended. */
  onProgress(key: string, fraction: number | null): void;
  /** Called after each file that was dealt with. */
  onFileDone(): void;
  onFault(error: unknown): void;
}

interface Uploader {
  start(): void;
  busy(): boolean;
  idle(): Promise<void>;
}

/** Uploads files beside the sending of records, so that a record with no files never waits. */
export function createUploader(ports: UploaderPorts): Uploader {
  const { api, queue, retries, operations } = ports;
  const running = new Map<string, Promise<void>>();

  async function upload(file: StoredFile, replacement?: StoredFile): Promise<FileOutcome> {
    const onProgress = (fraction: number): void => ports.onProgress(file.key, fraction);
    try {
      await api.upload(replacement ?? file, { asKey: file.key, onProgress });
      return { status: "uploaded", replacement };
    } catch (error) {
      if (isFinalRefusal(error)) return { status: "rejected", reason: error.message };
      throw error;
    } finally {
      ports.onProgress(file.key, null);
    }
  }

  async function advance(file: StoredFile, outcome?: FileOutcome): Promise<FileOutcome> {
    if (outcome?.status !== "rejected") {
      return upload(file, outcome?.status === "replaced" ? outcome.replacement : undefined);
    }
    const { reason } = outcome;
    const answer = await api.call(mediaApi.markMissing, { body: { key: file.key, reason } });
    // A file that has left the device may have gone up with an earlier record.
    return answer.missing === false ? { status: "uploaded" } : { status: "missing", reason };
  }

  /** True when the uploads can go on. */
  async function uploadNextFile(id: string): Promise<boolean> {
    await queue.refresh();
    const item = queue.items().find((queued) => queued.id === id);
    const file = item?.state === "waiting" && outstandingFiles(item, operations)[0];
    if (!item || !file) return true;
    try {
      const outcome = await advance(file, item.files?.[file.key]);
      await queue.update(id, (latest) => ({
        ...withFileOutcome(latest, file.key, outcome),
        attempts: 0,
        reason: undefined,
      }));
      return true;
    } catch (error) {
      if (!isFinalRefusal(error)) return retries.failed(item, error);
      await queue.update(id, (latest) => ({ ...latest, state: "refused", reason: error.message }));
      return true;
    }
  }

  async function run(item: OutboxItem, subject: string): Promise<void> {
    const goOn = await ports
      .withLock(`upload/${item.id}`, () => uploadNextFile(item.id))
      .catch(ports.onFault);
    running.delete(subject);
    if (!goOn) return;
    start();
    ports.onFileDone();
  }

  function start(): void {
    if (!retries.online()) return;
    for (const item of queue.items()) {
      if (running.size === SUBJECTS_AT_ONCE) return;
      if (item.state !== "waiting" || outstandingFiles(item, operations).length === 0) continue;
      const subject = operations.get(item.op)!.subject(item.payload);
      if (!running.has(subject) && retries.isDue(item)) running.set(subject, run(item, subject));
    }
  }

  return {
    start,
    busy: () => running.size > 0,
    async idle() {
      while (running.size > 0) await Promise.all(running.values());
    },
  };
}
