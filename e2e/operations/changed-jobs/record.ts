// Made the two files beside it, when copied into a checkout of release 0.1.0 and run there.
// They hold each way in which that release changed a job or a name, and what it then answered.
import type { Job } from "@tjd/core/contracts/jobs";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR } from "@tjd/core/time/units";
import { addPerson } from "@tjd/server/accounts/testing";
import { backUp } from "@tjd/server/backup/back-up";
import { proofRequest } from "@tjd/server/deliveries/testing";
import { jobFirm } from "@tjd/server/jobs/test-firm";
import { moveJob } from "@tjd/server/jobs/testing";
import { answerLink, answerOffer, linkFirms, offerJob } from "@tjd/server/partners/testing";
import { addTrailer } from "@tjd/server/vehicles/testing";
import { randomUUID } from "node:crypto";
import { mkdtemp, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openDataFolder } from "../../released/firm-on-disk";
import { DAWN } from "../../simulation/depot";

const server = await openDataFolder(await mkdtemp(join(tmpdir(), "tjd-")), DAWN);
const [owner, carrier] = [await jobFirm(server), await jobFirm(server)];
const { admin, dispatcher, driver, truck } = owner;
const versions: { at: number; byUserId: string; job: Job }[] = [];
const names: { partyId: string; formerName: string; usedUntil: number }[] = [];
const pause = (): void => server.clock.advance(10_000);

type Person = typeof admin;

async function book(...how: Parameters<typeof owner.jobAt>): Promise<Job> {
  pause();
  const job = await owner.jobAt(...how);
  versions.push({ at: server.now(), byUserId: dispatcher.id, job });
  return job;
}

async function change<Answer>(
  job: Job,
  by: Person,
  act: (by: Person) => Promise<Answer>,
): Promise<Answer> {
  pause();
  const answer = await act(by);
  versions.push({ at: server.now(), byUserId: by.id, job: await owner.read(job) });
  return answer;
}

const edit = (job: Job, by: Person, fields: object): Promise<unknown> =>
  change(job, by, () => by.patch(`/jobs/${job.id}`, fields));

const redirected = await book("at_drop", { customer: "Redirected", expectedItemCount: 6 });
pause();
const signedOffline = proofRequest(redirected, server.now(), { itemCount: 6 });
await edit(redirected, admin, { drop: { address: "4 New St, Ipswich" }, expectedItemCount: 8 });
pause();
await driver.post("/proofs-of-delivery", signedOffline);
await edit(redirected, dispatcher, { pricingNotes: "$900" });

const recrewed = await book("scheduled", { customer: "Recrewed" });
const relief = await addPerson(admin, "driver");
await change(recrewed, driver, (by) => moveJob(by, recrewed, "draft", { reason: "Unwell" }));
const slowClock = iso(server.now());
await edit(recrewed, dispatcher, {
  driverId: relief.id,
  trailerIds: [(await addTrailer(admin)).id],
  dangerousGoods: true,
  pickupBy: iso(server.now() + HOUR),
  windowEnd: iso(server.now() + DAY),
});
pause();
await moveJob(relief, recrewed, "accepted", { at: slowClock });
const mistake = { undo: true, reason: "Wrong job" };
await change(recrewed, dispatcher, (by) => moveJob(by, recrewed, "scheduled", mistake));
await change(recrewed, admin, (by) => moveJob(by, recrewed, "draft"));
pause();
const unwanted = proofRequest(recrewed, server.now(), { id: randomUUID() });
await relief.send("POST", "/proofs-of-delivery", unwanted);
await change(recrewed, dispatcher, (by) =>
  by.post(`/proofs-of-delivery/${unwanted.id}/settlement`, { accept: false, reason: "Not ours" }),
);
await edit(recrewed, dispatcher, { driverId: driver.id });
await edit(recrewed, dispatcher, { vehicleId: null });
await change(recrewed, admin, (by) => moveJob(by, recrewed, "cancelled", { reason: "No stock" }));

const shared = await book("draft", { customer: "Shared", workMinutes: 90 });
const link = await linkFirms(admin, carrier.admin);
for (const ending of ["returned", "revoked"] as const) {
  const offer = await change(shared, dispatcher, (by) => offerJob(by, shared, carrier.admin));
  await change(shared, carrier.dispatcher, (by) => answerOffer(by, offer, "accepted"));
  await edit(shared, carrier.admin, { driverId: carrier.driver.id, vehicleId: carrier.truck.id });
  await (ending === "returned"
    ? change(shared, carrier.admin, (by) => answerOffer(by, offer, ending, "Broke down"))
    : change(shared, admin, (by) => answerLink(by, link, ending)));
}

const deleted = await owner.jobAt("draft", { customer: "Deleted" });
await dispatcher.patch(`/jobs/${deleted.id}`, { weightKg: 1 });
await dispatcher.send("DELETE", `/jobs/${deleted.id}`);
pause();
const reused = await carrier.jobAt("draft", { id: deleted.id, customer: "Reused id" });
versions.push({ at: server.now(), byUserId: carrier.dispatcher.id, job: reused });

for (const [path, partyId, formerName, fields] of [
  [`/users/${driver.id}`, driver.id, driver.user.name, { name: "Dana Second" }],
  [`/users/${driver.id}`, driver.id, "Dana Second", { name: "Dana Third" }],
  [`/users/${driver.id}`, driver.id, null, { phone: "0400 000 111" }],
  [`/vehicles/${truck.id}`, truck.id, truck.rego, { rego: "NEW001" }],
  ["/organisation", admin.user.orgId, redirected.ownerName, { name: "Renamed Freight" }],
] as const) {
  pause();
  await admin.patch(path, fields);
  if (formerName) names.push({ partyId, formerName, usedUntil: server.now() });
}

await writeFile(join(import.meta.dirname, "answers.json"), JSON.stringify({ versions, names }));
await backUp(server.storage, join(import.meta.dirname, "backup.tar"), server.now());
await server.stop();
