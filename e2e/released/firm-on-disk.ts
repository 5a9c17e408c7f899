import { buildApp } from "@tjd/server/app";
import { openServer, type Storage } from "@tjd/server/open-server";
import { readSettings } from "@tjd/server/settings";
import type { Site } from "@tjd/server/testing/person";
import { testClock, type TestClock } from "@tjd/server/testing/test-clock";
import { injectedTransport } from "@tjd/server/testing/transport";
import { randomUUID } from "node:crypto";
import { Dice } from "../simulation/dice";
import { Phone } from "../simulation/phone";
import { deliver, noSignal, responseTo } from "../simulation/wire";

export interface DiskServer extends Site {
  storage: Storage;
  clock: TestClock;
  /** Whether phones can reach it. */
  online: boolean;
  stop(): Promise<void>;
}

/** All that a phone keeps, as JSON. */
export interface SavedPhone {
  userId: string;
  storage: Record<string, string>;
  keychain: Record<string, string>;
  gpsChunks: Record<string, string>;
  /** In base64. */
  files: Record<string, string>;
}

export interface SavedDevices {
  savedAt: number;
  adminEmail: string;
  phones: SavedPhone[];
}

/** The real server, with no stand-ins, on a data folder and a clock that stands still. */
export async function openDataFolder(DATA_DIR: string, now: number): Promise<DiskServer> {
  const clock = testClock(now, false);
  const server = await openServer(readSettings({ DATA_DIR, SIGN_UP: "open" }), clock.now);
  const app = await buildApp(server, { logger: { level: "error" } });
  return {
    clock,
    storage: { db: server.db, ...server.env },
    online: true,
    now: clock.now,
    transport: injectedTransport(app),
    stop: () => app.close().then(() => server.db.destroy()),
  };
}

export function phoneFor(server: DiskServer): Phone {
  return new Phone(
    async (request) =>
      server.online ? responseTo(request, await deliver(server.transport, request)) : noSignal(),
    server.now,
    new Dice(randomUUID()),
  );
}
