import { signUpFirm } from "@tjd/server/accounts/testing";
import { addJob } from "@tjd/server/jobs/testing";
import { siteAt } from "@tjd/server/testing/person";
import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { tjd, withCleanUp } from "../server-rig/rig";
import { startServerProcess } from "../server-rig/server-process";

test("records that another tool put back start a new epoch once they are marked", () =>
  withCleanUp(async (keep) => {
    const server = await keep(startServerProcess());
    const admin = await signUpFirm(siteAt(server.url));
    const [records, copy] = ["records.sqlite", "copy"].map((name) => join(server.dataDir, name));
    await server.end("SIGTERM");
    const copiedAt = new Date().toISOString();
    await copyFile(records, copy);
    await server.restart();
    const lost = await addJob(admin);
    await server.end("SIGTERM");
    await copyFile(copy, records);

    for (const unusable of ["2020-03-10T02:00:00", "2999-03-10T02:00:00+10:00"])
      await expect(tjd(server.env, "mark-restored", unusable)).rejects.toThrow("Give a past time");
    await tjd(server.env, "mark-restored", copiedAt);
    await server.restart();
    expect(await admin.send("GET", "/me/firm", undefined, { "data-epoch": "first" })).toMatchObject(
      {
        status: 412,
        body: { current: { backup: { epoch: "first", takenAt: Date.parse(copiedAt) } } },
      },
    );
    expect(await admin.list("/alerts?kind=data_restored")).toHaveLength(1);
    expect((await addJob(admin)).number).toBeGreaterThan(lost.number);
  }));
