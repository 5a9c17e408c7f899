import { afterEach, expect, test, vi } from "vitest";
import { serverForFile } from "../testing/server-for-file";
import { CALLER_KEPT_FOR } from "./callers";
import { staffedFirm } from "./testing";

const server = await serverForFile();
afterEach(() => vi.restoreAllMocks());

test("a change of role holds from the very next request", async () => {
  const { admin, dispatcher } = await staffedFirm(server);
  expect((await dispatcher.send("GET", "/dashboard")).status).toBe(200);
  await admin.patch(`/users/${dispatcher.id}`, { role: "driver" });
  expect((await dispatcher.send("GET", "/dashboard")).status).toBe(403);
});

test("a change made by another process holds once the caller is no longer kept", async () => {
  const { dispatcher } = await staffedFirm(server);
  await dispatcher.get("/dashboard");
  await server.db
    .updateTable("users")
    .set({ role: "driver" })
    .where("id", "=", dispatcher.id)
    .execute();
  const later = performance.now() + CALLER_KEPT_FOR + 1;
  vi.spyOn(performance, "now").mockReturnValue(later);
  expect((await dispatcher.send("GET", "/dashboard")).status).toBe(403);
});
