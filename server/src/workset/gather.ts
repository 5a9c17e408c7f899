import { Firm } from "@tjd/core/contracts/workset";
import { SECOND } from "@tjd/core/time/units";
import { LRUCache } from "lru-cache";
import { hash } from "node:crypto";
import { answerFor, type Answer } from "../http/answer";
import type { Read } from "../http/context";
import { readConsistently } from "../http/transact";

/** One part of a pull, from every feature's slice of it. */
export function gather<Whole>(
  outer: Read,
  part: "ownWork" | "firm" | "firmForCaller",
): Promise<Whole> {
  return readConsistently(outer, async (read) => {
    const whole = {};
    for (const feature of read.env.features) Object.assign(whole, await feature[part]?.(read));
    return whole as Whole;
  });
}

/** After any change, such as an odometer reading, all of a firm's phones pull the same answer. */
const recentAnswers = new LRUCache<string, Answer>({
  ttl: 10 * SECOND,
  maxSize: 8_000_000,
  sizeCalculation: ({ json }) => json.length,
});

/** `version` names the firm, and was read first, so the answer is never older than it. */
export async function firmAnswer(read: Read, version: string): Promise<Answer> {
  const own = await gather<Partial<Firm>>(read, "firmForCaller");
  const key = hash("sha256", `${version} ${JSON.stringify(own)}`);
  let answer = recentAnswers.get(key);
  if (!answer) {
    answer = answerFor({ ...(await gather<Partial<Firm>>(read, "firm")), ...own }, Firm);
    recentAnswers.set(key, answer);
  }
  return answer;
}
