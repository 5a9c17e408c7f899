import type { Session } from "@tjd/core/contracts/accounts";
import { iso } from "@tjd/core/time/iso";
import type { AxiosAdapter } from "axios";
import { randomUUID } from "node:crypto";
import { createApi, type Api } from "@/sync/api/api";
import { createCredentials, type Credentials } from "@/sync/api/credentials";
import { createHttp } from "@/sync/api/http";
import { createSignInNotes } from "@/sync/api/sign-in-notes";
import { createSignedInHttp } from "@/sync/api/signed-in-http";
import { createSyncEngine, type SyncEngine, type SyncState } from "@/sync/engine";
import { chunkStoreOn } from "@/sync/gps/testing";
import { createLocalLocks } from "@/sync/local-locks";
import type { FileSource, TokenStore, WithLock } from "@/sync/ports";
import { createRecords } from "@/sync/records";
import { allOperations } from "@/sync/registry";
import { createSentLog } from "@/sync/restore/sent-log";
import { createSteadyClock, type ClockMemory, type SteadyClock } from "@/sync/steady-clock";
import { keysOf, type StoredFile, type StoredFileType } from "@/sync/stored-file";
import { sweepFiles } from "@/sync/sweep";
import { androidStorage } from "@/testing/android-storage";
import type { Dice } from "./dice";
import { pointQueueOn } from "./points";

/** One run of the app: the real engine, sign-in and clock, wired as the app wires them. */
export interface App {
  engine: SyncEngine;
  api: Api;
  credentials: Credentials;
  clock: SteadyClock;
  state: SyncState;
  expired: boolean;
  /** When, in true time, the engine has asked to be run again. */
  wakeAt: number;
  alive: boolean;
}

const stopped = (): Promise<never> => Promise.reject(new Error("The app has stopped"));

/** What outlasts the app: storage with Android's limits, files, the keychain and the clock. */
export class Phone {
  readonly storage = androidStorage();
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
  /** The sent log's entries, which a phone keeps as files. */
  readonly sentEntries = new Map<string, string>();
  readonly sentLog = createSentLog(chunkStoreOn(this.sentEntries), randomUUID);
  readonly points = pointQueueOn(new Map());
  readonly keychain = new Map<string, string>();
  /** What the engine carried on through. */
  readonly faults: unknown[] = [];
  keychainLocked = false;
  clockError = 0;
  /** The app dies at this many more storage calls, just before or just after the last. */
  stepsToLive = Infinity;
  app!: App;
  private locks = createLocalLocks();
  private clockMemory: ClockMemory | undefined;

  constructor(
    private readonly adapter: AxiosAdapter,
    private readonly trueTime: () => number,
    private readonly dice: Dice,
  ) {}

  async signIn(session: Session): Promise<App> {
    await this.launch(session.user.id);
    await this.app.credentials.begin(session, false);
    return this.app;
  }

  /** Stops the app wherever it is, and starts it again. */
  async launch(userId: string): Promise<App> {
    if (this.app) this.kill();
    this.stepsToLive = Infinity;
    this.locks = createLocalLocks();
    this.app = await this.openTab(userId);
    return this.app;
  }

  kill(): void {
    if (this.app.alive) this.clockMemory = this.app.clock.memory();
    this.app.alive = false;
  }

  keep(bytes: Uint8Array<ArrayBuffer>, type: StoredFileType = "image/jpeg"): StoredFile {
    const key = this.dice.uuid();
    this.files.set(key, bytes);
    const takenAt = iso(this.app.clock.now());
    return {
      key,
      type,
      name: "photo",
      bytes: bytes.length,
      takenAt,
      position: null,
      source: "camera",
    };
  }

  /** The app's hourly tidying. */
  sweep({ inMs = 0, freeBytes = Infinity } = {}): Promise<void> {
    return sweepFiles({
      records: createRecords(this.storage, randomUUID),
      files: {
        keys: async () => [...this.files.keys()],
        remove: async (keys) => keys.forEach((key) => this.files.delete(key)),
        freeBytes: async () => freeBytes,
      },
      sentLog: this.sentLog,
      now: () => this.trueTime() + inMs,
    });
  }

  /** Those that are not being kept in case of a restore. */
  async unsentFiles(): Promise<string[]> {
    const sent = new Set((await this.sentLog.read("items")).flatMap(({ files }) => keysOf(files)));
    return [...this.files.keys()].filter((key) => !sent.has(key));
  }

  /** Another copy of the app on the same storage and locks. */
  async openTab(userId: string): Promise<App> {
    const app = { alive: true, expired: false, wakeAt: Infinity } as App;
    const { storage, files, tokens } = this.portsFor(app);
    const withLock: WithLock = this.locks;
    app.clock = createSteadyClock({
      wall: () => this.trueTime() + this.clockError,
      monotonic: this.trueTime,
      mayHaveSlept: () => false,
    });
    if (this.clockMemory) app.clock.restore(this.clockMemory);

    const adapter: AxiosAdapter = (request) => (app.alive ? this.adapter(request) : stopped());
    const settings = { baseURL: "", clock: app.clock, adapter };
    const records = createRecords(storage, this.dice.uuid);
    const onFault = (fault: unknown) => app.alive && this.faults.push(fault);
    app.credentials = createCredentials({
      http: createHttp(settings),
      tokens,
      notes: createSignInNotes(records, onFault),
      withLock,
      onRefreshed() {},
      onExpired: () => (app.expired = true),
    });
    app.credentials.resume(userId);
    const http = createSignedInHttp(settings, app.credentials, userId);
    app.api = createApi(() => http, files);
    app.engine = createSyncEngine({
      userId,
      drives: () => true,
      api: app.api,
      records,
      files,
      sentLog: this.mortal(app, this.sentLog),
      resendPoints: async (from) =>
        this.points.putBack(userId, await this.sentLog.read("points", { userId, from })),
      operations: allOperations,
      withLock,
      now: app.clock.now,
      clock: app.clock,
      newId: this.dice.uuid,
      random: this.dice.fraction,
      wakeIn: (delayMs) => (app.wakeAt = Math.min(app.wakeAt, this.trueTime() + delayMs)),
      onState: (state) => (app.state = state),
      onProgress() {},
      onFault,
    });
    await app.engine.load();
    return app;
  }

  /** A dead app can no longer read or change anything. */
  private mortal<Port extends object>(app: App, port: Port): Port {
    const guard =
      (call: (...args: unknown[]) => unknown) =>
      (...args: unknown[]) => {
        if (!app.alive) return stopped();
        if (this.stepsToLive-- > 0) return call(...args);
        if (this.dice.chance(0.5)) void Promise.allSettled([call(...args)]);
        this.kill();
        return stopped();
      };
    return Object.fromEntries(
      Object.entries(port).map(([name, value]) => [
        name,
        typeof value === "function" ? guard(value) : value,
      ]),
    ) as Port;
  }

  private portsFor(app: App) {
    const files: FileSource = {
      part: async ({ key, type }) => {
        const bytes = this.files.get(key);
        return bytes ? new Blob([bytes], { type }) : null;
      },
      remove: async (keys) => keys.forEach((key) => this.files.delete(key)),
    };
    const tokens: TokenStore = {
      hasCookies: false,
      read: async (userId) => {
        if (this.keychainLocked) throw new Error("User interaction is not allowed");
        return this.keychain.get(userId) ?? null;
      },
      write: async (userId, token) => void this.keychain.set(userId, token),
      clear: async (userId) => void this.keychain.delete(userId),
    };
    return {
      storage: this.mortal(app, this.storage),
      files: this.mortal(app, files),
      tokens: this.mortal(app, tokens),
    };
  }
}
