import { expect, test } from "vitest";
import { signUpFirm } from "../accounts/testing";
import { answerOffer, linkFirms, offerJob } from "../partners/testing";
import { serverForFile } from "../testing/server-for-file";
import { addJob } from "./testing";

const server = await serverForFile();
const finder = (person) => async (search) =>
  (await person.list(`/jobs?search=${encodeURIComponent(search)}`)).map((job) => job.number);

test("a search matches the start of any word or number, as the job now reads", async () => {
  const admin = await signUpFirm(server);
  const find = finder(admin);
  const job = await addJob(admin, { customer: "O'Brien 顺丰速运", reference: "PO4521/b" });
  await addJob(admin, { loadDesc: "x".repeat(200) });
  for (const search of ["o'bri", "BRIEN", "452", "po4521/B", "速运"]) {
    expect(await find(search), search).toEqual([1]);
  }
  expect(await find("x".repeat(100))).toEqual([2]);
  expect(await find("521")).toEqual([]);
  await admin.patch(`/jobs/${job.id}`, { customer: "Lockyer Produce" });
  expect([await find("brien"), await find("lockyer")]).toEqual([[], [1]]);
});

test("a word that most jobs have still finds them, alone or beside a rare one", async () => {
  const admin = await signUpFirm(server);
  await addJob(admin, { reference: "Zebra" });
  for (let count = 0; count < 205; count++) await addJob(admin);
  expect(await finder(admin)("harbour")).toHaveLength(50);
  expect(await finder(admin)("harbour zebra")).toEqual([1]);
});

test("a firm finds a job once it carries it, and not before", async () => {
  const [owner, carrier] = [await signUpFirm(server), await signUpFirm(server)];
  await linkFirms(owner, carrier);
  const offer = await offerJob(owner, await addJob(owner), carrier);
  expect(await finder(carrier)("harbour")).toEqual([]);
  await answerOffer(carrier, offer, "accepted");
  expect([await finder(carrier)("harbour"), await finder(owner)("harbour")]).toEqual([[1], [1]]);
});

test("pages of a search hold carried and subcontracted jobs in one order, either way round", async () => {
  const [owner, carrier] = [await signUpFirm(server), await signUpFirm(server)];
  await linkFirms(owner, carrier);
  for (let place = 1; place <= 7; place++) {
    const windowStart = new Date(server.now() + place * 1000).toISOString();
    const job = await addJob(owner, { windowStart, reference: "%" });
    if (place % 3 === 1)
      await answerOffer(carrier, await offerJob(owner, job, carrier), "accepted");
  }
  const pagedThrough = async (order, cursor = "") => {
    const page = await owner.get(`/jobs?search=%25&limit=2&order=${order}&cursor=${cursor}`);
    const rest = page.nextCursor ? await pagedThrough(order, page.nextCursor) : [];
    return [...page.items.map((job) => job.number), ...rest];
  };
  expect(await pagedThrough("earliest")).toEqual([1, 2, 3, 4, 5, 6, 7]);
  expect(await pagedThrough("latest")).toEqual([7, 6, 5, 4, 3, 2, 1]);
});
