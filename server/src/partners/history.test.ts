import { acceptedNote } from "@tjd/core/partners/offers";
import { MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { jobFirm } from "../jobs/test-firm";
import { arriveAtPickup, moveJob } from "../jobs/testing";
import { checkLoad } from "../loads/testing";
import { pdfText } from "../reports/testing";
import { serverForFile } from "../testing/server-for-file";
import { answerLink, answerOffer, linkFirms, offerJob, subcontractJob } from "./testing";

const server = await serverForFile();

async function firmCalled(name, dispatcher) {
  const firm = await jobFirm(server);
  await firm.admin.patch("/organisation", { name });
  await firm.admin.patch(`/users/${firm.dispatcher.id}`, { name: dispatcher });
  server.clock.advance(MINUTE);
  return firm;
}

async function sharedJob() {
  const owner = await firmCalled("Owner Haulage", "Olive Owner");
  const first = await firmCalled("First Freight", "Fred First");
  const link = await linkFirms(owner.admin, first.admin);
  const job = await owner.jobAt("draft", { pricingNotes: "$900" });
  return { owner, first, link, job, offer: await subcontractJob(owner.dispatcher, job, first) };
}

async function handedOn() {
  const shared = await sharedJob();
  const { owner, first, job, offer } = shared;
  await arriveAtPickup(first.driver, job);
  await checkLoad(first.driver, job);
  await answerOffer(first.dispatcher, offer, "returned", "Truck broke down");
  const second = await firmCalled("Second Carriers", "Sue Second");
  await linkFirms(owner.admin, second.admin);
  const next = await offerJob(owner.dispatcher, job, second.admin, "Tail lift");
  await owner.dispatcher.patch(`/job-offers/${next.id}`, { note: "Forklift on site" });
  await answerOffer(second.dispatcher, next, "accepted");
  server.clock.advance(MINUTE);
  return { ...shared, second };
}

const evidenceFor = async ({ admin }, job) =>
  pdfText((await admin.send("GET", `/jobs/${job.id}/evidence`)).bytes).replace(/\s+/g, " ");
const logOf = ({ admin }, { id }) => admin.list(`/audit-entries?subjectId=${id}`);

test("each offer keeps every answer and note, with who gave it for which firm", async () => {
  const { owner, first, job } = await handedOn();
  await first.admin.patch("/organisation", { name: "Renamed Freight" });
  await first.admin.patch(`/users/${first.dispatcher.id}`, { name: "Renamed Fred" });

  const offers = (await owner.compliance.list(`/job-offers?jobId=${job.id}`)).reverse();
  expect(offers.map(({ partner }) => partner.name)).toEqual(["First Freight", "Second Carriers"]);
  const entries = offers.flatMap(({ history }) => history);
  expect(entries.map((one) => [one.kind, one.byName, one.byFirmName, one.text])).toEqual([
    ["offered", "Olive Owner", "Owner Haulage", ""],
    ["accepted", "Fred First", "First Freight", ""],
    ["returned", "Fred First", "First Freight", "Truck broke down"],
    ["offered", "Olive Owner", "Owner Haulage", "Tail lift"],
    ["note_changed", "Olive Owner", "Owner Haulage", "Forklift on site"],
    ["accepted", "Sue Second", "Second Carriers", ""],
  ]);
});

test("the owner's evidence names every offer and carrier, and the next carrier's only its own", async () => {
  const { owner, second, job } = await handedOn();
  const whole = await evidenceFor(owner, job);
  expect(whole).toContain("Offer to First Freight");
  expect(whole).toContain("Returned Fred First First Freight Truck broke down");
  expect(whole).toMatch(/At pickup \w+ Driver First Freight/);
  expect(whole).toMatch(/Checked .* by \w+ Driver of First Freight/);
  expect(whole).toContain("Accepted Sue Second Second Carriers");

  const own = await evidenceFor(second, job);
  expect(own).toContain("Offer from Owner Haulage");
  expect(own).not.toMatch(/First Freight|Fred|broke down/);
});

test("both firms' audit logs hold each offer, answer and change to their link", async () => {
  const { owner, first, second, link, job } = await handedOn();
  const offersIn = async (firm) =>
    (await logOf(firm, job))
      .filter(({ action }) => action.startsWith("offer"))
      .map(({ action, userName, after }) => [action, userName, after.partner])
      .reverse();
  expect(await offersIn(owner)).toEqual([
    ["offered", "Olive Owner", "First Freight"],
    ["offer accepted", "Fred First", "First Freight"],
    ["offer returned", "Fred First", "First Freight"],
    ["offered", "Olive Owner", "Second Carriers"],
    ["offer accepted", "Sue Second", "Second Carriers"],
  ]);
  expect(await offersIn(second)).toEqual([
    ["offered", "Olive Owner", "Owner Haulage"],
    ["offer accepted", "Sue Second", "Owner Haulage"],
  ]);

  await answerLink(first.admin, link, "revoked");
  for (const firm of [owner, first]) {
    const actions = (await logOf(firm, link)).map(({ action }) => action);
    expect(actions).toEqual(["revoked", "accepted", "requested"]);
  }
});

test("the carrier's log shows what the owner changed, and never the pricing", async () => {
  const { owner, first, job } = await sharedJob();
  const earlier = (await logOf(first, job)).length;
  await owner.dispatcher.patch(`/jobs/${job.id}`, { pricingNotes: "$950" });
  await owner.dispatcher.patch(`/jobs/${job.id}`, { weightKg: 3_050, pricingNotes: "$990" });
  await moveJob(owner.dispatcher, job, "cancelled", { reason: "Rained out" });

  const log = await logOf(first, job);
  expect(log.slice(0, -earlier)).toMatchObject([
    { action: "cancelled", after: { reason: "Rained out", partner: "Owner Haulage" } },
    { userName: "Olive Owner", before: { weightKg: 4_200 }, after: { weightKg: 3_050 } },
  ]);
  expect(JSON.stringify(log)).not.toMatch(/pricing|\$9/);
});

test("an offer is accepted only on the note that the partner read, and keeps that note", async () => {
  const [owner, carrier] = [await jobFirm(server), await jobFirm(server)];
  await linkFirms(owner.admin, carrier.admin);
  const { id } = await offerJob(owner.admin, await owner.jobAt("draft"), carrier.admin);
  const path = `/job-offers/${id}`;
  const accept = (seenNote) => carrier.admin.send("PATCH", path, { status: "accepted", seenNote });
  await owner.admin.patch(path, { note: "$400" });
  expect((await accept("")).body).toMatchObject({
    code: "stale_edit",
    current: { status: "offered", note: "$400" },
  });
  expect((await accept("$400")).status).toBe(200);
  expect(acceptedNote((await owner.admin.patch(path, { note: "$100" })).history)).toBe("$400");
});
