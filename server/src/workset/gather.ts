import { Firm } from "@tjd/core/contracts/workset";
import { SECOND } from "@tjd/core/time/units";
import { LRUCache } from "lru-cache";
import { hash } from "node:crypto";
import { answerFor, type Answer } from "../http/answer";
import type { Read } from "../http/context";
import { readConsistently } from "../http/transact";
import { callersFirmSlice, firmSlice } from "./slices";

/** One part of a pull, from every feature's slice of it. */
export async function gather<Whole>(
  read: Read,
  slices: (read: Read) => Promise<Partial<Whole>[]>,
): Promise<Whole> {
  return Object.assign({}, ...(await readConsistently(read, slices)));
}

/** After any change, such as an odometer reading, all of a firm's phones pull the same answer. */
const recentAnswers = new LRUCache<string, Answer>({
  ttl: 10 * SECOND,
  maxSize: 8_000_000,
  sizeCalculation: ({ json }) => json.length,
});

/** `version` names the firm, and was read first, so the answer is never older than it. */
export async function firmAnswer(read: Read, version: string): Promise<Answer> {
  const own = await gather(read, callersFirmSlice);
  const key = hash("sha256", `${version} ${JSON.stringify(own)}`);
  let answer = recentAnswers.get(key);
  if (!answer) {
    answer = answerFor({ ...(await gather(read, firmSlice)), ...own }, Firm);
    recentAnswers.set(key, answer);
  }
  return answer;
}
