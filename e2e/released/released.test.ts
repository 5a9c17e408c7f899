import { DAY } from "@tjd/core/time/units";
import { restore } from "@tjd/server/backup/restore";
import { ApiClient, PASSWORD, Person } from "@tjd/server/testing/person";
import { hash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { allOperations } from "@/sync/registry";
import { inspectStorage, scratchFolder, withCleanUp } from "../server-rig/rig";
import { fromRoot } from "../../scripts/lib/paths.js";
import { pointQueueOn, uploadPoints } from "../simulation/points";
import { openDataFolder, phoneFor } from "./firm-on-disk";

const VERSIONS = fromRoot("e2e/released/versions");
const versions = readdirSync(VERSIONS);
const devicesOf = (version) => JSON.parse(readFileSync(join(VERSIONS, version, "devices.json")));

const SOURCES = {
  "data folder": (version, path) => cp(join(VERSIONS, version, "data"), path, { recursive: true }),
  backup: (version, DATA_DIR) =>
    inspectStorage({ DATA_DIR }, (empty) => restore(empty, join(VERSIONS, version, "backup.tar"))),
};

async function updatedPhone(server, saved) {
  const phone = phoneFor(server);
  for (const [key, value] of Object.entries(saved.storage)) await phone.storage.setItem(key, value);
  for (const [key, token] of Object.entries(saved.keychain)) phone.keychain.set(key, token);
  for (const [key, bytes] of Object.entries(saved.files)) {
    phone.files.set(key, new Uint8Array(Buffer.from(bytes, "base64")));
  }
  await phone.launch(saved.userId);
  return phone;
}

test.each(versions.flatMap((version) => Object.keys(SOURCES).map((from) => [version, from])))(
  "release %s's %s opens, and takes all that its phones had queued",
  (version, from) =>
    withCleanUp(async (keep) => {
      const { savedAt, adminEmail, phones } = devicesOf(version);
      const { path } = await keep(scratchFolder());
      await SOURCES[from](version, path);
      const server = await keep(openDataFolder(path, savedAt + DAY));
      const signIn = { email: adminEmail, password: PASSWORD };
      const admin = new Person(server, await new ApiClient(server).post("/auth/login", signIn));
      const statuses = async () => (await admin.list("/jobs")).map(({ status }) => status).sort();
      expect(await statuses()).toEqual(["delivered", "scheduled", "scheduled"]);

      const [licence] = await admin.list("/compliance-items");
      const [{ key, sha256 }] = await admin.list(`/media?keys=${licence.fileKeys}`);
      expect(hash("sha256", (await admin.send("GET", `/media/${key}`)).bytes)).toBe(sha256);

      for (const saved of phones) {
        const { app, faults } = await updatedPhone(server, saved);
        expect(app.state.counts.pending).toBeGreaterThan(0);
        await app.engine.sync({ pull: true });
        expect(app.state).toMatchObject({ unreadable: 0, problem: null });
        expect(app.state.items.map(({ op, state, reason }) => [op, state, reason])).toEqual([]);
        expect(faults).toEqual([]);
        const points = pointQueueOn(new Map(Object.entries(saved.gpsChunks)));
        await uploadPoints(points, saved.userId, app.api);
      }
      expect(await statuses()).toEqual(["delivered", "delivered", "draft"]);
      const trails = await Promise.all(
        (await admin.list("/shifts")).map(({ id }) => admin.get(`/shifts/${id}/trail`)),
      );
      expect(trails.map(({ points }) => points.length)).toEqual([5, 1]);
    }),
);

test("every operation is in some release's saved outbox", () => {
  const stored = versions
    .flatMap((version) => devicesOf(version).phones)
    .flatMap(({ storage }) => Object.entries(storage))
    .filter(([key]) => key.startsWith("outbox/"))
    .map(([, item]) => JSON.parse(item).op);
  expect(new Set(stored)).toEqual(new Set(allOperations.keys()));
});
