import { signUpFirm } from "@tjd/server/accounts/testing";
import { fileForm, makePhoto } from "@tjd/server/media/testing";
import { siteAt } from "@tjd/server/testing/person";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { scratchFolder, tjd, waitUntil, withCleanUp } from "../server-rig/rig";
import { startServerProcess } from "../server-rig/server-process";

test("a server with BACKUP_DIR backs itself up, and that backup restores", () =>
  withCleanUp(async (keep) => {
    const { path } = await keep(scratchFolder());
    const BACKUP_DIR = join(path, "backups");
    const server = await keep(startServerProcess("sqlite", { BACKUP_DIR }));
    const admin = await signUpFirm(siteAt(server.url));
    await admin.post("/media", fileForm(await makePhoto()));
    // Saves waiting for its next look.
    await server.restart();
    await waitUntil(
      "it has backed up",
      async () => (await admin.get("/backup-status")).lastBackupAt,
    );

    const [pool, backup] = (await readdir(BACKUP_DIR)).sort();
    const DATA_DIR = join(path, "restored");
    expect((await tjd({ DATA_DIR }, "restore", join(BACKUP_DIR, backup))).stdout).toContain(
      "Restored",
    );
    const filesIn = async (folder) =>
      (await readdir(join(folder, pool), { recursive: true })).sort();
    expect(await filesIn(DATA_DIR)).toEqual(await filesIn(server.dataDir));
  }));
