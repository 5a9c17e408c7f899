import { Person } from "@tjd/server/testing/person";
import { once } from "node:events";
import { createServer } from "node:http";
import { expect, test } from "vitest";
import { persistentSite } from "../server-rig/persistent-site";

test("a fault run's write keeps its key through a lost answer, a fault and a new token", async () => {
  const session = { user: { id: "driver" } };
  const statuses = [null, 500, 401, 200, 200];
  const keys = [];
  const server = createServer(({ url, headers }, reply) => {
    const isWrite = url === "/api/defects";
    if (isWrite) keys.push(headers["idempotency-key"]);
    const status = isWrite ? statuses.shift() : 200;
    if (status === null) return reply.destroy();
    reply.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(session));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const driver = new Person(persistentSite([`http://127.0.0.1:${server.address().port}`]), session);

  await driver.post("/defects", {});
  await driver.post("/defects", {});
  server.close();
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, true, false]);
});
