import type { WithLock } from "../ports";
import type { Records } from "../records";
import { storageKeys } from "../storage-keys";
import type { OutboxItem } from "./item";

interface QueuePorts {
  userId: string;
  records: Records;
  withLock: WithLock;
  newId(): string;
  /** Called after every change to this tab's items, with the new item when that is all it was. */
  onChange(added?: OutboxItem): void;
  /** Awaited after another tab's changes have been read, and before they are shown. */
  onReload(): Promise<void>;
  onFault(error: unknown): void;
}

type NewItem = Pick<
  OutboxItem,
  "op" | "payload" | "label" | "createdAt" | "clockJumped" | "clockLead"
>;

/** One user's items, oldest first, each under a key of its own. */
export interface Queue {
  items(): readonly OutboxItem[];
  unreadable(): number;
  /** Catches up with whatever other tabs have stored. */
  refresh(): Promise<void>;
  /** Resolves only once the item is stored. */
  add(item: NewItem): Promise<void>;
  update(id: string, change: (item: OutboxItem) => OutboxItem): Promise<void>;
  /** Gives the items that it removed. */
  remove(matches: (item: OutboxItem) => boolean): Promise<OutboxItem[]>;
  /** Adds or replaces items, each in its old place. False when some are held only in memory. */
  putBack(choose: (queued: readonly OutboxItem[]) => OutboxItem[]): Promise<boolean>;
}

const NEVER_READ = Symbol("never read");

const oldestFirst = (a: OutboxItem, b: OutboxItem): number =>
  a.sequence - b.sequence || a.createdAt - b.createdAt;

export function createQueue(ports: QueuePorts): Queue {
  const { userId, records } = ports;
  const prefix = storageKeys.outbox(userId);
  const revisionKey = storageKeys.outboxRevision(userId);
  const sequenceKey = storageKeys.outboxSequence(userId);
  let items: readonly OutboxItem[] = [];
  let unreadable = 0;
  /** The highest sequence to have left. None is used twice, since a restore can bring items back. */
  let lastRemoved = 0;
  /** Changes with every write, so that a tab can tell in one read whether it is up to date. */
  let revision: unknown = NEVER_READ;

  async function catchUp(): Promise<void> {
    const stored = await records.read(revisionKey).catch(() => NEVER_READ);
    if (stored === revision && stored !== NEVER_READ) return;
    const found = await records.readAll<OutboxItem>(prefix);
    lastRemoved = (await records.read<number>(sequenceKey).catch(() => undefined)) ?? 0;
    await ports.onReload();
    items = found.values.sort(oldestFirst);
    unreadable = found.unreadable;
    revision = stored;
    ports.onChange();
  }

  function exclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return ports.withLock(prefix, async () => {
      await catchUp();
      return task();
    });
  }

  async function publish(changed: readonly OutboxItem[], added?: OutboxItem): Promise<void> {
    items = changed;
    ports.onChange(added);
    const next = ports.newId();
    await records.write(revisionKey, next).then(() => (revision = next), ports.onFault);
  }

  return {
    items: () => items,
    unreadable: () => unreadable,
    refresh: () => ports.withLock(prefix, catchUp),

    add: (fields) =>
      exclusively(async () => {
        const sequence = Math.max(items.at(-1)?.sequence ?? 0, lastRemoved) + 1;
        const id = ports.newId();
        // Copied through JSON, so that it is sent and replayed alike before and after a restart.
        const item: OutboxItem = JSON.parse(
          JSON.stringify({ ...fields, id, sequence, state: "waiting", attempts: 0 }),
        );
        await records.write(prefix + id, item);
        await publish(items.concat(item), item);
      }),

    update: (id, change) =>
      exclusively(async () => {
        const before = items.find((item) => item.id === id);
        const after = before && change(before);
        if (!after || after === before) return;
        // A full device must still drain. Progress that goes unrecorded is only repeated.
        await records.write(prefix + id, after).catch(ports.onFault);
        await publish(items.map((item) => (item === before ? after : item)));
      }),

    remove: (matches) =>
      exclusively(async () => {
        const removed = new Set(items.filter(matches));
        if (removed.size === 0) return [];
        lastRemoved = Math.max(lastRemoved, [...removed].at(-1)!.sequence);
        await records.write(sequenceKey, lastRemoved).catch(ports.onFault);
        await records.remove([...removed].map(({ id }) => prefix + id));
        await publish(items.filter((item) => !removed.has(item)));
        return [...removed];
      }),

    putBack: (choose) =>
      exclusively(async () => {
        const returning = choose(items);
        const writes = await Promise.allSettled(
          returning.map((item) => records.write(prefix + item.id, item)),
        );
        const byId = new Map([...items, ...returning].map((item) => [item.id, item]));
        await publish([...byId.values()].sort(oldestFirst));
        return writes.every(({ status }) => status === "fulfilled");
      }),
  };
}
