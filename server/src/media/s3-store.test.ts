import { once } from "node:events";
import { createServer } from "node:http";
import { expect, onTestFinished, test } from "vitest";
import { probeStore } from "./probe-store";
import { s3Store } from "./s3-store";

/** A stand-in that gives every request one answer, as SeaweedFS takes any region. */
async function storeAnswering(status, body = "") {
  const heard = [];
  const standIn = createServer((request, response) => {
    heard.push(request.headers);
    request.resume().on("end", () => response.writeHead(status, { connection: "close" }).end(body));
  });
  await once(standIn.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void standIn.close());
  const { port } = standIn.address() as { port: number };
  return { heard, standIn, store: s3Store(`http://key:secret@127.0.0.1:${port}/bucket`) };
}

test("a wrong region stops the start, and the right one is named", async () => {
  const { store } = await storeAnswering(
    400,
    "<Error><Code>AuthorizationHeaderMalformed</Code><Message>Wrong region</Message><Region>ap-southeast-2</Region></Error>",
  );
  await expect(probeStore(store)).rejects.toThrow("must end with ?region=ap-southeast-2");
});

test("a store that is down gives only a warning", async () => {
  const { store, standIn } = await storeAnswering(503);
  expect(await probeStore(store)).toContain("not answering");
  standIn.close();
  expect(await probeStore(store)).toContain("ECONNREFUSED");
});

test("no request carries the checksum headers that some stores refuse", async () => {
  const { store, heard } = await storeAnswering(200);
  expect(await probeStore(store)).toBeUndefined();
  expect(heard).toHaveLength(3);
  expect(heard.flatMap(Object.keys).filter((name) => name.includes("checksum"))).toEqual([]);
});
