import { ApiClient, PASSWORD, Person } from "@tjd/server/testing/person";
import Database from "better-sqlite3";
import { cp, readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { fromRoot } from "../../scripts/lib/paths.js";
import { scratchFolder, withCleanUp } from "../server-rig/rig";
import { openDataFolder } from "../released/firm-on-disk";

const RELEASE = fromRoot("e2e/released/versions/0.1.0");

// The recorded firm has no partner, so its copy gets a withdrawn offer in that release's format.
const WITHDRAWN_OFFER = `
  create temp table first as
    select jobs.id as job, orgId as org, users.id as admin from jobs, users where role = 'admin' limit 1;
  insert into organisations (id, name, abn, code, timezone, phone, createdAt)
    values ('partner', 'Coastal Freight', '53004085616', 'AAAAAA', 'Australia/Brisbane', '', 0);
  insert into partnerLinks (id, fromOrgId, toOrgId, createdAt, changedAt, pair, status)
    select 'link', org, 'partner', 0, 0, org || ' partner', 'active' from first;
  insert into jobOffers (id, fromOrgId, toOrgId, createdAt, changedAt, linkId, jobId, status, note, reason)
    select 'offer', org, 'partner', 1, 3, 'link', job, 'withdrawn', '', 'Found a truck' from first;
  insert into auditEntries (id, orgId, userId, subjectKind, subjectId, at, action, after)
    select 'entry' || column1, org, admin, 'job', job, column1, column2, column3 from first, (values
      (1, 'offered', '{"offerId":"offer","partner":"Coastal Freight","note":"Tail lift"}'),
      (2, 'note to partner changed', '{"offerId":"offer","note":""}'),
      (3, 'offer withdrawn', '{"offerId":"offer","reason":"Found a truck"}'));`;

test("an offer of the first release gets its history back from the audit log", () =>
  withCleanUp(async (keep) => {
    const { savedAt, adminEmail } = JSON.parse(await readFile(`${RELEASE}/devices.json`));
    const { path } = await keep(scratchFolder());
    await cp(`${RELEASE}/data`, path, { recursive: true });
    new Database(`${path}/records.sqlite`).exec(WITHDRAWN_OFFER).close();
    const server = await keep(openDataFolder(path, savedAt));
    const signIn = { email: adminEmail, password: PASSWORD };
    const admin = new Person(server, await new ApiClient(server).post("/auth/login", signIn));

    const [{ history }] = await admin.list("/job-offers");
    expect(history).toMatchObject([
      { kind: "offered", text: "Tail lift", byName: admin.user.name },
      { kind: "note_changed", text: "" },
      { kind: "withdrawn", text: "Found a truck" },
    ]);
  }));
