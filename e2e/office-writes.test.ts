import { accountsApi } from "@tjd/core/contracts/accounts";
import { deliveriesApi } from "@tjd/core/contracts/deliveries";
import { jobsApi } from "@tjd/core/contracts/jobs";
import { loadsApi } from "@tjd/core/contracts/loads";
import { reportsApi } from "@tjd/core/contracts/reports";
import { vehiclesApi } from "@tjd/core/contracts/vehicles";
import { HOUR } from "@tjd/core/time/units";
import { jobFirm } from "@tjd/server/jobs/test-firm";
import { serverForFile } from "@tjd/server/testing/server-for-file";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ApiError } from "@/sync/api-error";
import { pathOf } from "@/sync/api/call";
import { createOfficeWriter } from "@/sync/api/office-writer";

const server = await serverForFile();

/** An office whose next calls each lose their "request" or their "answer". */
async function office() {
  const firm = await jobFirm(server);
  const losses = [];
  async function send(call, headers) {
    const loss = losses.shift();
    if (loss === "request") throw new ApiError("unreachable");
    const reply = await firm.admin.send(call.endpoint.method, pathOf(call), call.body, headers);
    if (loss === "answer") throw new ApiError("unreachable");
    if (reply.status >= 400) throw new ApiError("refused", reply.status, reply.body);
    return reply.body;
  }
  const clock = { now: 0 };
  const write = createOfficeWriter({
    send,
    newId: randomUUID,
    now: () => clock.now,
    resendAfterMs: 0,
  });
  async function lose(loss, call) {
    losses.push(loss, loss);
    await expect(write(call)).rejects.toMatchObject({ kind: "unanswered" });
  }
  const reportNames = async () => (await firm.admin.list("/reports")).map(({ name }) => name);
  return { ...firm, clock, losses, write, lose, reportNames };
}

const report = (name, id, fields = ["status"]) => ({
  endpoint: reportsApi.create,
  body: { id, name, entity: "jobs", fields },
});
const edit = ({ id }, body) => ({ endpoint: vehiclesApi.edit, params: { id }, body });

for (const [kind, newId] of [
  ["with an id", randomUUID],
  ["with no id", () => undefined],
]) {
  test(`a create ${kind} is stored once, however often its answer is lost`, async () => {
    const { losses, write, lose, reportNames } = await office();
    const call = report("A", newId());
    await lose("answer", call);
    losses.push("answer");
    expect(await write(call)).toMatchObject({ name: "A" });
    expect(await reportNames()).toEqual(["A"]);
  });

  test(`an edited create ${kind} learns which of its tries was stored`, async () => {
    const { write, lose, reportNames } = await office();
    const id = newId();
    await lose("request", report("A", id));
    await lose("answer", report("B", id));
    await expect(write(report("", id))).rejects.toMatchObject({ code: "invalid_input" });
    await expect(write(report("C", id))).rejects.toMatchObject({
      code: "already_saved",
      current: { name: "B" },
    });
    expect(await reportNames()).toEqual(["B"]);
  });

  test(`an edited create ${kind} is stored when its tries were lost or refused`, async () => {
    const { write, lose, reportNames } = await office();
    const id = newId();
    await lose("request", report("A", id));
    await lose("answer", report("B", id, ["noSuchField"]));
    await write(report("C", id));
    expect(await reportNames()).toEqual(["C"]);
  });
}

test("a repeated edit is not stale against itself, and a changed one is told so", async () => {
  const { write, lose, truck } = await office();
  const first = edit(truck, { description: "A", version: truck.version });
  await lose("answer", first);
  const { version } = await write(first);
  await lose("answer", edit(truck, { description: "B", version }));
  await expect(write(edit(truck, { description: "C", version }))).rejects.toMatchObject({
    code: "already_saved",
    current: { description: "B" },
  });
});

test("a switch whose answer is lost can be turned back, and on again", async () => {
  const { write, lose, truck, admin } = await office();
  await lose("answer", edit(truck, { active: false }));
  for (const active of [true, false]) {
    await write(edit(truck, { active }));
    expect(await admin.get(`/vehicles/${truck.id}`)).toMatchObject({ active });
  }
});

test("a lost cancel is found by its repeat, and never stands in for another job's", async () => {
  const { write, lose, jobAt, read } = await office();
  const jobs = [await jobAt("draft"), await jobAt("draft"), await jobAt("draft")];
  const cancel = ({ id, version }, newer = 0) => ({
    endpoint: jobsApi.move,
    body: { jobId: id, jobVersion: version + newer, status: "cancelled", reason: "Rain" },
  });
  await lose("answer", cancel(jobs[0]));
  await write(cancel(jobs[0], 1));
  await lose("answer", cancel(jobs[1]));
  await write(cancel(jobs[2]));
  for (const job of jobs) expect(await read(job)).toMatchObject({ status: "cancelled" });
});

test("a lost note is not stored twice after other work, unless it is asked for much later", async () => {
  const { write, lose, jobAt, truck, admin, clock } = await office();
  await jobAt("delivered");
  const [{ id }] = await admin.list("/proofs-of-delivery");
  const note = { endpoint: deliveriesApi.addNote, params: { id }, body: { text: "Rang them" } };
  await lose("answer", note);
  await write(edit(truck, { description: "A" }));
  expect((await write(note)).notes).toHaveLength(1);

  await lose("answer", note);
  clock.now += HOUR;
  await write(edit(truck, { description: "B" }));
  expect((await write(note)).notes).toHaveLength(3);
});

test("a lost write that has since been undone is applied again", async () => {
  const { write, lose, jobAt, admin } = await office();
  const { id } = await jobAt("scheduled");
  const give = { endpoint: loadsApi.giveAuthority, body: { jobId: id, note: "Remote" } };
  const withdraw = { endpoint: loadsApi.withdrawAuthority, params: { id } };
  await lose("answer", give);
  await write(withdraw);
  const entries = () => admin.list("/audit-entries");
  const before = await entries();
  await write(give);
  expect(await entries()).toHaveLength(before.length + 1);
});

test.each([{ name: "Sam Leigh" }, { email: "leigh@example.com" }, { role: "dispatcher" }])(
  "an invite that is changed to %o after a lost answer is not passed off as saved",
  async (change) => {
    const { write, lose } = await office();
    const id = randomUUID();
    const body = { id, name: "Sam Lee", email: `${id}@example.com`, role: "driver" };
    const endpoint = accountsApi.inviteUser;
    await lose("answer", { endpoint, body });
    await expect(write({ endpoint, body: { ...body, ...change } })).rejects.toMatchObject({
      code: "already_saved",
      current: body,
    });
  },
);
