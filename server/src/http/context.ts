import type { RoleHolder } from "@tjd/core/access/roles";
import type { DataEpoch } from "@tjd/core/data-epoch";
import type { DeviceClock } from "@tjd/core/time/device-clock";
import type { Zone } from "@tjd/core/time/zones";
import type { DialectName } from "../db/dialect";
import type { Db } from "../db/schema";
import type { Settings } from "../settings";
import type { Calculate } from "./calculation";
import type { Registration } from "./hook";
import type { AccessTokens, FileStore, Passwords } from "./services";
import type { SweepRecord } from "./sweep-record";

export interface Epoch extends DataEpoch {
  startedAt: number;
  /** Above every version that a job can have had in the time that was lost. */
  firstJobVersion: number;
}

/** What the server is built from, apart from its database. */
export interface Env {
  settings: Settings;
  dialect: DialectName;
  /** Opens the same database again, for a read too long to hold one of the server's connections. */
  connectApart: () => Db;
  files: FileStore;
  clock: () => number;
  sweeps: SweepRecord;
  /** Made on first start and shared by every process. Derive keys from it; never send it. */
  secret: Uint8Array;
  accessTokens: AccessTokens;
  passwords: Passwords;
  /** On a second thread, in a process that serves. */
  calculate: Calculate;
  /** Read at the start, as a restore is made with the server stopped. */
  epoch: Epoch;
  hooks: Registration[];
}

export interface Server {
  db: Db;
  env: Env;
}

export interface Caller extends RoleHolder {
  id: string;
  orgId: string;
  name: string;
  /** The organisation's. */
  timezone: Zone;
  deactivatedAt: number | null;
  lastContactAt: number | null;
}

export interface Scope extends Server {
  now: number;
}

/** A signed-in request. */
export interface Read extends Scope {
  caller: Caller;
  deviceClock: DeviceClock;
}

/** A transaction: `db` is the transaction itself. Wait for no file or network inside one. */
export interface Work extends Scope {
  afterCommit(run: () => void): void;
  /** Locked rows by id, as they now stand, so that a change need not be read back. */
  heldRows: Map<string, object>;
}

/** A signed-in request's transaction. */
export interface Write extends Read, Work {}
