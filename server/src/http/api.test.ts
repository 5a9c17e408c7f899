import { CONTRACT_VERSION } from "@tjd/core/contract-version";
import { ALL_ENDPOINTS } from "@tjd/core/contracts/testing/endpoints";
import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { buildApp } from "../app";
import { serverForFile } from "../testing/server-for-file";
import { mountRoute } from "./mount-route";

const server = await serverForFile();
const limited = await serverForFile({ settings: { REQUESTS_PER_MINUTE: "5" } });

test("a repeated write gets its first answer, and a reused key is refused", async () => {
  const { admin } = await staffedFirm(server);
  const headers = { "idempotency-key": randomUUID() };
  const rename = (name) => admin.send("PATCH", "/organisation", { name }, headers);
  const replies = await Promise.all([rename("Once"), rename("Once"), rename("Once")]);
  expect(replies.map((reply) => reply.body.version)).toEqual([2, 2, 2]);
  expect(await rename("Twice")).toMatchObject({ status: 409, body: { code: "key_reused" } });
  expect(await admin.get("/organisation")).toMatchObject({ name: "Once", version: 2 });
});

test("an unchanged pull answers 304 until the firm changes", async () => {
  const { admin, driver } = await staffedFirm(server);
  const { headers } = await driver.send("GET", "/me/firm");
  const pull = () => driver.send("GET", "/me/firm", undefined, { "if-none-match": headers.etag });
  expect((await pull()).status).toBe(304);
  await admin.patch("/organisation", { loadAutoApprove: true });
  expect((await pull()).body.organisation.loadAutoApprove).toBe(true);
});

test("bad input is refused with its cause", async () => {
  const { admin } = await staffedFirm(server);
  expect((await admin.send("PATCH", "/organisation", { name: "a\0b" })).body).toMatchObject({
    code: "invalid_input",
    field: "name",
  });
  expect((await admin.send("GET", "/alerts?cursor=nonsense")).body.field).toBe("cursor");
  expect((await admin.send("GET", "/nowhere")).body.code).toBe("not_found");
  expect((await admin.send("PATCH", "/organisation", { name: "x".repeat(3e6) })).status).toBe(413);
});

test("the server mounts and describes each declared endpoint, and no other", async () => {
  const { paths } = await server.anonymous.get("/openapi.json");
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const declared = ALL_ENDPOINTS.map(
    ({ method, path }) => `${method} /api${path.replace(/:(\w+)/g, "{$1}")}`,
  );
  expect(described.sort()).toEqual(declared.sort());
});

test("every answer states the contract's version", async () => {
  for (const path of ["/health", "/me"]) {
    const { headers } = await server.anonymous.send("GET", path);
    expect(headers["contract-version"]).toBe(String(CONTRACT_VERSION));
  }
});

test("an unknown address is the web app's page, but a 404 under /api", async () => {
  const webRoot = fileURLToPath(new URL("../../../client/public", import.meta.url));
  const app = await buildApp(server, { webRoot, logger: false });
  onTestFinished(() => app.close());
  for (const url of ["/api", "/api/", "/api/nowhere", "/api/jobs/1/nowhere", "/api/gps-batches"]) {
    const reply = await app.inject(url);
    expect([url, reply.statusCode, reply.json().code]).toEqual([url, 404, "not_found"]);
  }
  for (const url of ["/office/jobs", "/apiary"]) {
    expect((await app.inject(url)).headers["content-type"]).toContain("text/html");
  }
});

test("a route that does not say who may call it fails at start-up", () => {
  const route = { kind: "plain", method: "GET", path: "/secret" };
  expect(() => mountRoute(server.app, server, route)).toThrow("does not say who may call it");
});

test("past the rate limit, only that user is told to wait", async () => {
  const { driver, dispatcher } = await staffedFirm(limited);
  const replies = [];
  for (let count = 0; count < 6; count++) replies.push(await driver.send("GET", "/me"));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429]);
  expect(Number(replies[5].headers["retry-after"])).toBeGreaterThan(0);
  expect((await dispatcher.send("GET", "/me")).status).toBe(200);
});
