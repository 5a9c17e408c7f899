import { CreateBucketCommand, S3Client } from "@aws-sdk/client-s3";
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { scratchFolder, waitUntil, type Keep } from "./rig";
import { awaitListening, endProcess } from "./server-process";
import { findProgram } from "../../scripts/lib/paths.js";
import { freePort } from "../../scripts/lib/ports.js";

const BUCKET = "dispatch";
const SERVICES = ["master", "volume", "filer", "s3"];

/** Starts SeaweedFS on loopback and gives an `S3_URL`, or says that it is not installed. */
export async function startObjectStore(keep: Keep): Promise<string | undefined> {
  const weed: string | undefined = findProgram(["weed"]);
  if (!weed) return void console.log("  skipped the S3 store: SeaweedFS's weed is not on PATH");

  const { path } = await keep(scratchFolder());
  // The slash and plus are as in real keys, and must be percent-encoded in the address.
  const [accessKey, secretKey] = ["test", `a/b+${randomUUID()}`];
  const identity = { name: "test", credentials: [{ accessKey, secretKey }], actions: ["Admin"] };
  await writeFile(join(path, "s3.json"), JSON.stringify({ identities: [identity] }));
  const ports = await Promise.all([...SERVICES, ...SERVICES].map(freePort));
  const flags = [
    ["-dir=.", "-ip=127.0.0.1", "-ip.bind=127.0.0.1", "-master.telemetry=false"],
    ["-s3", "-s3.port.iceberg=0", "-s3.config=s3.json"],
    ["-master.volumeSizeLimitMB=64", "-volume.max=32", "-volume.minFreeSpace=0"],
    ...SERVICES.map((service, place) => [
      `-${service}.port=${ports[place]}`,
      `-${service}.port.grpc=${ports[place + SERVICES.length]}`,
    ]),
  ].flat();
  const endpoint = `http://127.0.0.1:${ports[SERVICES.indexOf("s3")]}`;
  const env = { TMPDIR: path };
  const child = spawn(weed, ["server", ...flags], { cwd: path, env, stdio: "ignore" });
  const stop = async () => void (await endProcess(child, "SIGKILL"));
  await keep(awaitListening(child, `${endpoint}/status`).then(() => ({ stop })));

  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new S3Client({ endpoint, credentials, region: "us-east-1", forcePathStyle: true });
  await waitUntil("the bucket is made", () =>
    client.send(new CreateBucketCommand({ Bucket: BUCKET })).catch(() => false),
  );
  client.destroy();
  const address = new URL(`${endpoint}/${BUCKET}/files`);
  return Object.assign(address, { username: accessKey, password: encodeURIComponent(secretKey) })
    .href;
}
