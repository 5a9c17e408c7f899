import { lostFrom, type DataEpoch } from "@tjd/core/data-epoch";
import { isHeldByServer, withFreshRound, type OutboxItem } from "../outbox/item";
import type { Queue } from "../outbox/queue";
import type { HeldEpoch } from "./epoch";
import type { SentLog } from "./sent-log";

interface ResendPorts {
  userId: string;
  queue: Queue;
  epoch: HeldEpoch;
  sentLog: SentLog;
  resendPoints(from: number): Promise<void>;
}

/** It keeps its key, so one that the backup does hold is answered from its receipt. */
function toSendAgain(item: OutboxItem): OutboxItem {
  return { ...withFreshRound(item), pulled: undefined, reuploads: undefined };
}

/** Puts all that a restore may have lost back in the queues, each item in its old place. */
export async function resendAfterRestore(ports: ResendPorts, restored: DataEpoch): Promise<void> {
  const { userId, queue, epoch, sentLog } = ports;
  await epoch.load();
  // Another tab has done it.
  if (epoch.id() === restored.id) return;
  const from = lostFrom(epoch.id(), restored);
  const sent = (await sentLog.read("items", { userId, from })).flatMap(({ items }) => items);
  await ports.resendPoints(from);
  const isStored = await queue.putBack((queued) => {
    const latest = new Map([...sent, ...queued].map((item) => [item.id, item]));
    return [...latest.values()].filter(isHeldByServer).map(toSendAgain);
  });
  await epoch.enter(restored.id, isStored);
}
