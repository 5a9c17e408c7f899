import type { Firm, OwnWork } from "@tjd/core/contracts/workset";
import type { Workset } from "./operation";
import type { OutboxItem } from "./outbox/item";
import type { OperationRegistry } from "./registry";

/** Gives the equal of `after` that reuses the parts of `before`, so they are not drawn again. */
export type KeepUnchanged = (before: Workset | undefined, after: Workset) => Workset;

/** `added` says that the items are those of the last call, and this one. */
type Replay = (
  own: OwnWork,
  firm: Firm,
  items: readonly OutboxItem[],
  added?: OutboxItem,
) => Workset;

/**
 * What the driver sees: the last pull with the outbox played over it. A new item is applied to the
 * previous result, so a tap costs the same however long the queue is.
 */
export function createReplay(
  operations: OperationRegistry,
  isInPull: (item: OutboxItem) => boolean,
  onFault: (error: unknown) => void,
  keepUnchanged: KeepUnchanged = (_, after) => after,
): Replay {
  let last: { own: OwnWork; firm: Firm; played: OutboxItem[]; workset: Workset } | undefined;

  function play(workset: Workset, item: OutboxItem): Workset {
    try {
      return operations.get(item.op)?.apply(workset, item.payload) ?? workset;
    } catch (error) {
      // The item can still be sent, and the driver can still work.
      onFault(error);
      return workset;
    }
  }

  return (own, firm, items, added) => {
    const same = last?.own === own && last.firm === firm ? last : undefined;
    if (same && added) {
      same.played.push(added);
      same.workset = play(same.workset, added);
      return same.workset;
    }
    const played = items.filter((item) => !isInPull(item));
    const start = same?.played.every((item, index) => item.id === played[index]?.id)
      ? same
      : { played: [], workset: { ...own, ...firm } };
    const replayed = played.slice(start.played.length).reduce(play, start.workset);
    const workset = keepUnchanged(last?.workset, replayed);
    last = { own, firm, played, workset };
    return workset;
  };
}
