import { LIMITS } from "@tjd/core/limits";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { hash, randomUUID } from "node:crypto";
import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { proofRequest } from "../deliveries/testing";
import { jobFirm } from "../jobs/test-firm";
import { firmWithTruck, reportDefect } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { diskStore } from "./disk-store";
import { s3Store } from "./s3-store";
import { fileForm, makePhoto, uploadFile, uploadPhoto } from "./testing";

const server = await serverForFile();
const { files } = server.env;
afterEach(() => vi.restoreAllMocks());

const isStored = async (bytes, suffix = "") => !!(await files.open(hash("sha256", bytes) + suffix));
const statusOf = async (person, key) => (await person.send("GET", `/media/${key}`)).status;
const upload = (person, bytes, key = randomUUID()) =>
  person.send("POST", "/media", fileForm(bytes), { "idempotency-key": key });
const growToTheLimit = (key) =>
  server.db.updateTable("media").set({ bytes: LIMITS.looseBytes }).where("key", "=", key).execute();

function sweepAfter(ms) {
  server.clock.advance(ms);
  return server.sweep();
}

describe("the limit on files that no record names", () => {
  test("stops new uploads and placeholders, but no repeat and nobody else, until a record is saved", async () => {
    const { driver, admin, truck } = await firmWithTruck(server);
    const [first, second] = [await makePhoto(), await makePhoto()];
    const key = await uploadFile(driver, first);
    await growToTheLimit(key);
    expect(await upload(driver, second)).toMatchObject({
      status: 429,
      body: { code: "too_many_loose_files" },
    });
    expect(await isStored(second)).toBe(false);
    const placeholder = { key: randomUUID(), reason: "Lost" };
    expect((await driver.send("POST", "/missing-media", placeholder)).status).toBe(429);
    expect((await upload(driver, first, key)).status).toBe(200);
    expect((await upload(admin, first)).status).toBe(200);

    await reportDefect(driver, truck, { photoKeys: [key] });
    expect((await upload(driver, second)).status).toBe(200);
  });

  test("lifts by itself after a day", async () => {
    const { driver } = await staffedFirm(server);
    await growToTheLimit(await uploadPhoto(driver));
    server.clock.advance(DAY + MINUTE);
    expect((await upload(driver, await makePhoto())).status).toBe(200);
  });

  test("counts all that a deactivated driver sends, whose held files are never swept", async () => {
    const { driver, admin, truck } = await firmWithTruck(server);
    const openedAt = new Date(server.now() - HOUR).toISOString();
    await admin.patch(`/users/${driver.id}`, { active: false });
    const key = await uploadPhoto(driver);
    await reportDefect(driver, truck, { photoKeys: [key], openedAt });
    await growToTheLimit(key);
    await sweepAfter(2 * DAY);
    expect((await upload(driver, await makePhoto())).body.code).toBe("backlog_too_large");
    await sweepAfter(31 * DAY);
    expect(await statusOf(admin, key)).toBe(200);
  });

  test("is not got round by sending other bytes under one key", async () => {
    const { driver } = await staffedFirm(server);
    const [key, photos] = [randomUUID(), [await makePhoto(), await makePhoto(), await makePhoto()]];
    await Promise.all([upload(driver, photos[0], key), upload(driver, photos[1], key)]);
    await upload(driver, photos[2], key);
    expect((await Promise.all(photos.map((one) => isStored(one)))).filter(Boolean)).toHaveLength(1);
    expect(await statusOf(driver, key)).toBe(200);
  });
});

describe("the sweep", () => {
  test("takes a file that no record has named in 30 days, and leaves evidence and receipts", async () => {
    const { driver, truck } = await firmWithTruck(server);
    const photo = await makePhoto();
    const [loose, evidence] = [await uploadFile(driver, photo), await uploadPhoto(driver)];
    const defect = { id: randomUUID(), photoKeys: [evidence] };
    const answer = await reportDefect(driver, truck, defect);
    await sweepAfter(29 * DAY);
    expect(await statusOf(driver, loose)).toBe(200);
    await sweepAfter(2 * DAY);
    expect([await statusOf(driver, loose), await statusOf(driver, evidence)]).toEqual([404, 200]);
    expect([await isStored(photo), await isStored(photo, ".thumb")]).toEqual([false, false]);
    expect(await reportDefect(driver, truck, defect)).toEqual(answer);
    const deleting = server.db.deleteFrom("media").where("key", "=", evidence).execute();
    await expect(deleting).rejects.toThrow(/foreign key/i);
  });

  test("leaves bytes that another firm's file shares", async () => {
    const [one, other] = [await staffedFirm(server), await firmWithTruck(server)];
    const photo = await makePhoto();
    const [loose, twin] = [
      await uploadFile(one.driver, photo),
      await uploadFile(other.driver, photo),
    ];
    await reportDefect(other.driver, other.truck, { photoKeys: [twin] });
    await sweepAfter(31 * DAY);
    expect([await statusOf(one.driver, loose), await statusOf(other.driver, twin)]).toEqual([
      404, 200,
    ]);
  });

  test("costs a refused record no file: a swept one is asked for again, and then kept", async () => {
    const { driver, admin, jobAt } = await jobFirm(server);
    const photo = await makePhoto();
    const key = await uploadFile(driver, photo);
    const job = await jobAt("accepted");
    const proof = proofRequest(job, server.now(), { photoKeys: [key] });
    const send = () =>
      driver.send("POST", "/proofs-of-delivery", proof, { "idempotency-key": "one" });
    await sweepAfter(31 * DAY);
    expect((await send()).body.code).toBe("unknown_file");

    await upload(driver, photo, key);
    expect((await send()).status).toBe(409);
    await sweepAfter(31 * DAY);
    expect(await admin.list(`/refused-records?jobId=${job.id}`)).toMatchObject([
      { fileKeys: [key] },
    ]);
    expect(await statusOf(admin, key)).toBe(200);
  });

  test("that removes bytes just as they are stored again leaves no file without them", async () => {
    const { driver } = await staffedFirm(server);
    const [photo, key, { put }] = [await makePhoto(), randomUUID(), files];
    await uploadFile(driver, photo);
    vi.spyOn(files, "put").mockImplementationOnce((...args) =>
      put(...args).then(() => sweepAfter(31 * DAY)),
    );
    expect((await upload(driver, photo, key)).status).toBe(429);
    expect(await statusOf(driver, key)).toBe(404);
    await upload(driver, photo, key);
    expect(await statusOf(driver, key)).toBe(200);
  });

  test("puts off an upload of the bytes that it is removing, and finishes a failed removal later", async () => {
    await sweepAfter(31 * DAY);
    const { driver } = await staffedFirm(server);
    const photo = await makePhoto();
    await uploadFile(driver, photo);
    vi.spyOn(files, "remove").mockRejectedValueOnce(new Error("The store is down"));
    await expect(sweepAfter(31 * DAY)).rejects.toThrow("The store is down");
    expect((await upload(driver, photo)).status).toBe(429);
    await sweepAfter(2 * DAY);
    expect(await isStored(photo)).toBe(false);
  });

  test("goes on past a file that fails, and names it", async () => {
    const { driver } = await staffedFirm(server);
    const photos = [await makePhoto(), await makePhoto(), await makePhoto()];
    const keys = await Promise.all(photos.map((one) => uploadFile(driver, one)));
    vi.spyOn(files, "remove").mockRejectedValueOnce(new Error("I/O error"));
    await expect(sweepAfter(31 * DAY)).rejects.toThrow(new RegExp(keys.join("|")));
    expect((await Promise.all(photos.map((one) => isStored(one)))).filter(Boolean)).toHaveLength(1);
  });

  test("waits only once a round for a silent store, as alerts wait behind it", async () => {
    const { driver } = await staffedFirm(server);
    await Promise.all([uploadPhoto(driver), uploadPhoto(driver)]);
    const remove = vi.spyOn(files, "remove").mockImplementation(async () => {
      server.clock.advance(MINUTE / 2);
      throw new Error("Timed out");
    });
    await expect(sweepAfter(31 * DAY)).rejects.toThrow("Timed out");
    expect(remove).toHaveBeenCalledOnce();
  });

  test("goes on past a part that cannot be deleted", async () => {
    const root = await mkdtemp(join(tmpdir(), "tjd-parts-"));
    onTestFinished(() => rm(root, { recursive: true }));
    const store = await diskStore(root);
    for (let n = 0; n < 20; n++) {
      const path = join(root, "ff", `${n}.part`);
      await (n % 2 ? mkdir(path) : writeFile(path, ""));
      await utimes(path, 0, 0);
    }
    await store.sweepLeftovers().catch(() => undefined);
    expect(await readdir(join(root, "ff"))).toHaveLength(10);
  });

  test("deletes a part that a kill left, but no stored file and no part being written", async () => {
    const root = await mkdtemp(join(tmpdir(), "tjd-parts-"));
    onTestFinished(() => rm(root, { recursive: true }));
    const store = await diskStore(root);
    const earlier = new Date(Date.now() - 2 * HOUR);
    for (const name of ["ff1", "ff2.old.part", "ff3.new.part"]) {
      await writeFile(join(root, "ff", name), "");
      if (!name.includes("new")) await utimes(join(root, "ff", name), earlier, earlier);
    }
    await store.sweepLeftovers();
    expect(await readdir(join(root, "ff"))).toEqual(["ff1", "ff3.new.part"]);
  });

  test("takes it as no fault that an S3 key may not delete", async () => {
    const statuses = [403, 400];
    const bucket = createServer((_request, reply) => reply.writeHead(statuses.shift()).end());
    onTestFinished(() => bucket.close());
    await new Promise((resolve) => bucket.listen(0, "127.0.0.1", resolve));
    const store = s3Store(`http://key:secret@127.0.0.1:${bucket.address().port}/bucket`);
    await expect(store.remove("ff1")).resolves.toBeUndefined();
    await expect(store.remove("ff1")).rejects.toThrow();
  });
});
