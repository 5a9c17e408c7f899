import { buffer } from "node:stream/consumers";
import type { FileStore } from "../http/services";

const PROBE = "probe";

/** What the S3 library adds to an error that the store answered with. */
interface StoreFault extends Error {
  Region?: string;
  $response?: { statusCode: number; headers: Record<string, string> };
}

const isPassing = (status: number): boolean => status >= 500 || status === 408 || status === 429;

/**
 * Does all that uploads and downloads will, and throws if the bucket refuses. One that is only out
 * of reach gives a warning instead, as shifts and fatigue alerts must not wait for it.
 */
export async function probeStore(store: FileStore): Promise<string | undefined> {
  let step = "store a file";
  try {
    await store.put(PROBE, Buffer.from(PROBE));
    step = "read a file";
    const stored = await store.open(PROBE);
    if (stored) await buffer(stored);
    step = "say that a file is missing, for which the key must be allowed to list the bucket";
    (await store.open(`${PROBE}.missing`))?.destroy();
    return undefined;
  } catch (error) {
    const { name, message, Region, $response: answer } = error as StoreFault;
    if (!answer || isPassing(answer.statusCode))
      return `The store in S3_URL is not answering, so uploads fail until it does. ${name}: ${message}`;
    const region = Region ?? answer.headers["x-amz-bucket-region"];
    const hint = region
      ? `\nThe bucket's region is ${region}, so S3_URL must end with ?region=${region}`
      : "";
    throw new Error(`The bucket in S3_URL would not ${step}. ${name}: ${message}${hint}`, {
      cause: error,
    });
  }
}
