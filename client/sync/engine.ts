import { gpsApi, type GpsBatchReceipt, type NewGpsBatch } from "@tjd/core/contracts/gps";
import type { Firm } from "@tjd/core/contracts/workset";
import { currentShift } from "@tjd/core/shifts/states";
import { t } from "@/locales/en/sync";
import type { Api } from "./api/api";
import { callTo } from "./api/call";
import { noteDeactivation } from "./api/sign-in-notes";
import { ApiError, isRestore, messageOf } from "./api-error";
import { coalesce } from "./coalesce";
import type { Operation, Workset } from "./operation";
import {
  awaitsUpgrade,
  countItems,
  needsAttention,
  NO_ITEMS,
  withFileOutcome,
  withFreshRound,
  type OutboxCounts,
  type OutboxItem,
} from "./outbox/item";
import { createQueue } from "./outbox/queue";
import { awaitsPull, removeItems, saveAndRetire } from "./outbox/retire";
import { createRetries } from "./outbox/retries";
import { sendReadyItems } from "./outbox/sender";
import { removeSettled } from "./outbox/settled";
import { createUploader } from "./outbox/uploader";
import type { FileSource, WithLock } from "./ports";
import type { Records } from "./records";
import type { OperationRegistry } from "./registry";
import { createReplay, type KeepUnchanged } from "./replay";
import { holdEpoch } from "./restore/epoch";
import { resendAfterRestore } from "./restore/resend";
import type { SentLog } from "./restore/sent-log";
import { createSnapshot } from "./snapshot";
import type { SteadyClock } from "./steady-clock";
import { storageKeys } from "./storage-keys";
import type { StoredFile } from "./stored-file";

export interface SyncState {
  items: readonly OutboxItem[];
  counts: OutboxCounts;
  /** The ids of the items that the server is too old to store. */
  awaitingUpgrade: readonly string[];
  /** Stored items that could not be read. They are left in place. */
  unreadable: number;
  firm: Firm | null;
  /** Null before the first pull, for someone who does not drive, and when shut out off duty. */
  workset: Workset | null;
  pulledAt: number | null;
  /** The last pull did not fit on the device, so a restart with no signal would not have it. */
  pullUnsaved: boolean;
  online: boolean;
  /** Why the last round could not finish. */
  problem: string | null;
  /** The account is deactivated: what is queued still goes, but nothing is shown. */
  shutOut: boolean;
}

interface EnginePorts {
  userId: string;
  drives(): boolean;
  /** Bound to this user, so that their items never go under another's token. */
  api: Api;
  records: Records;
  files: FileSource;
  sentLog: SentLog;
  /** Queues again the GPS points that were sent from this time on. */
  resendPoints(from: number): Promise<void>;
  operations: OperationRegistry;
  withLock: WithLock;
  now(): number;
  clock: Pick<SteadyClock, "lead" | "change">;
  newId(): string;
  random(): number;
  wakeIn(delayMs: number): void;
  keepUnchanged?: KeepUnchanged;
  onState(state: SyncState): void;
  onProgress(key: string, fraction: number | null): void;
  onFault(error: unknown): void;
}

export interface SyncEngine {
  /** Reads what is stored, at the start and after another tab has changed it. */
  load(): Promise<void>;
  enqueue<Payload>(operation: Operation<Payload>, payload: Payload, label: string): Promise<void>;
  /** Sends all that can be sent now. It pulls afterwards if it sent anything, or if asked to. */
  sync(options?: { pull: boolean }): Promise<void>;
  /** GPS is all that a pocketed phone sends, so a restore that it meets is dealt with first. */
  sendPoints(batch: NewGpsBatch): Promise<GpsBatchReceipt>;
  retry(id: string): Promise<void>;
  replaceFile(id: string, key: string, replacement: StoredFile): Promise<void>;
  /** Removes an item that needs attention. Nothing else can be removed. */
  dismiss(id: string): Promise<void>;
}

/** One user's offline work. It keeps no timers and no state that a restart would lose. */
export function createSyncEngine(given: EnginePorts): SyncEngine {
  const epoch = holdEpoch(given);
  const ports = { ...given, epoch, api: epoch.api };
  const { operations } = ports;
  const replay = createReplay(operations, isInPull, ports.onFault, ports.keepUnchanged);
  const snapshot = createSnapshot(ports);
  const queue = createQueue({
    ...ports,
    onChange: publish,
    onReload: () => epoch.load().then(snapshot.load),
  });
  const retries = createRetries({ ...ports, queue, onChange: publish });
  const parts = { ...ports, queue, retries, snapshot };
  const uploader = createUploader({ ...parts, onFileDone: () => void sendAndPull() });
  let pullWanted = false;
  let hasNews = true;
  let pullUnsaved = false;
  let problem: string | null = null;
  let shutOut = false;
  let isShutOutOnShift = false;
  let counts = NO_ITEMS;
  let awaitingUpgrade: string[] = [];

  function isInPull(item: OutboxItem): boolean {
    return item.pulled ?? item.pulledIn === snapshot.epoch();
  }

  function publish(added?: OutboxItem): void {
    const { own, firm, pulledAt = null } = snapshot.current();
    const items = queue.items();
    counts = added ? countItems([added], operations, counts) : countItems(items, operations);
    // A save must not cost more behind a long queue; the round that follows it looks again.
    if (!added)
      awaitingUpgrade = items.filter((item) => awaitsUpgrade(item, ports)).map(({ id }) => id);
    const view = own && firm && replay(own.body, firm.body, items, added);
    isShutOutOnShift = shutOut && !!view && currentShift(view.shifts) !== null;
    ports.onState({
      items,
      counts,
      awaitingUpgrade,
      unreadable: queue.unreadable(),
      firm: firm?.body ?? null,
      workset: view && (!shutOut || isShutOutOnShift) ? view : null,
      pulledAt,
      pullUnsaved,
      online: retries.online(),
      problem,
      shutOut,
    });
  }

  async function pull(): Promise<void> {
    const answered = queue.items().filter(awaitsPull);
    const { own } = snapshot.current();
    const isRefused = await snapshot.pull(ports.drives()).then(
      () => false,
      (error: ApiError) => error.code === "account_deactivated" || Promise.reject(error),
    );
    if (isRefused !== shutOut) {
      await noteDeactivation(ports.records, ports.userId, isRefused).catch(ports.onFault);
      shutOut = isRefused;
      publish();
    }
    // No pull will come to show these items, and break warnings must still count them.
    if (shutOut && (isShutOutOnShift || currentShift(snapshot.current().own?.body.shifts ?? [])))
      return;
    try {
      await saveAndRetire(parts, answered);
      pullUnsaved = false;
    } catch (error) {
      pullUnsaved = true;
      ports.onFault(error);
    }
    hasNews ||= answered.length > 0 || snapshot.current().own !== own;
    await removeSettled(parts, hasNews);
    hasNews = false;
  }

  async function round(): Promise<void> {
    await queue.refresh();
    uploader.start();
    if (!(await sendReadyItems({ ...parts, onFilesWanted: uploader.start }))) return;
    // While files are going up, one pull at the end serves for all the records sent meanwhile.
    const pullDue = !uploader.busy() && queue.items().some(awaitsPull);
    if (!pullWanted && !pullDue && retries.online()) return;
    pullWanted = false;
    const heldBack = queue.items().filter((item) => awaitsUpgrade(item, ports));
    await pull();
    problem = null;
    const isUpgraded = heldBack.some((item) => !awaitsUpgrade(item, ports));
    if ((await retries.reached()) || isUpgraded) void sendAndPull();
  }

  async function roundAfterAnyRestore(): Promise<void> {
    await round().catch(async (error: unknown) => {
      if (!isRestore(error)) throw error;
      await resendAfterRestore(parts, error.current);
      pullWanted = true;
      await round();
    });
  }

  const sendAndPull = coalesce(async () => {
    await ports.withLock(`send/${ports.userId}`, roundAfterAnyRestore).catch((error: unknown) => {
      if (!(error instanceof ApiError)) ports.onFault(error);
      problem = messageOf(error);
      pullWanted = true;
      retries.pause(error);
    });
    publish();
  });

  async function sync({ pull: asked } = { pull: false }): Promise<void> {
    pullWanted ||= asked;
    uploader.start();
    await sendAndPull();
    while (uploader.busy()) {
      await uploader.idle();
      await sendAndPull.idle();
    }
  }

  async function restart(id: string, change: (item: OutboxItem) => OutboxItem): Promise<void> {
    retries.forget(id);
    await queue.update(id, change);
  }

  return {
    async load() {
      shutOut = (await ports.records.read(storageKeys.deactivated(ports.userId))) === true;
      await queue.refresh();
      await snapshot.load();
      publish();
    },

    async enqueue({ name: op }, payload, label) {
      if (!operations.has(op)) throw new Error(`The operation ${op} is not in the registry`);
      const clockJumped = ports.clock.change() && true;
      const clockLead = ports.clock.lead() || undefined;
      await queue
        .add({ op, payload, label, createdAt: ports.now(), clockJumped, clockLead })
        .catch((cause) => {
          throw new Error(t("error.notSaved"), { cause });
        });
    },

    sync,

    sendPoints(body) {
      const call = callTo(gpsApi.sendBatch, { body });
      return ports.api.send(call).catch(async (error: unknown) => {
        if (!isRestore(error)) throw error;
        await sync({ pull: true });
        return ports.api.send(call);
      });
    },

    retry: (id) =>
      restart(id, (item) => {
        if (item.state === "failed") return withFreshRound(item);
        if (item.state !== "refused") return item;
        // The old key would only fetch the old refusal again.
        return {
          ...withFreshRound(item),
          retryKey: ports.newId(),
          pulled: undefined,
          pulledIn: undefined,
        };
      }),

    replaceFile: (id, key, replacement) =>
      restart(id, (item) =>
        withFreshRound(withFileOutcome(item, key, { status: "replaced", replacement })),
      ),

    dismiss: (id) => removeItems(parts, (item) => item.id === id && needsAttention(item)),
  };
}
