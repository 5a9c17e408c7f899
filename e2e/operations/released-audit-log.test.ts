import { aboutText, titleOf } from "@tjd/core/audit/entry-text";
import { ApiClient, PASSWORD, Person } from "@tjd/server/testing/person";
import { cp, readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { fromRoot } from "../../scripts/lib/paths.js";
import { scratchFolder, withCleanUp } from "../server-rig/rig";
import { openDataFolder } from "../released/firm-on-disk";

const RELEASE = fromRoot("e2e/released/versions/0.1.0");

test("each audit entry of the first release names its subject, and can be searched for", () =>
  withCleanUp(async (keep) => {
    const { savedAt, adminEmail } = JSON.parse(await readFile(`${RELEASE}/devices.json`));
    const { path } = await keep(scratchFolder());
    await cp(`${RELEASE}/data`, path, { recursive: true });
    const server = await keep(openDataFolder(path, savedAt));
    const signIn = { email: adminEmail, password: PASSWORD };
    const admin = new Person(server, await new ApiClient(server).post("/auth/login", signIn));

    const entries = await admin.list("/audit-entries?limit=500");
    expect(entries.filter(({ about }) => about.length === 0).map(titleOf)).toEqual([]);
    const [approval] = await admin.list("/audit-entries?search=job 1 approved");
    expect(aboutText(approval)).toMatch(/^Job 1 · .+ · .+$/);
  }));
