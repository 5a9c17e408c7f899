import type { GpsBatchReceipt, NewGpsBatch } from "@tjd/core/contracts/gps";
import type { GpsPoint } from "@tjd/core/gps/point";
import type { TrackingChange } from "@tjd/core/gps/tracking";
import { groupBy } from "@tjd/core/group-by";
import { LIMITS } from "@tjd/core/limits";
import { iso } from "@tjd/core/time/iso";

/** Durable named texts: files on a phone, IndexedDB in a browser. */
export interface ChunkStore {
  names(): Promise<string[]>;
  read(name: string): Promise<string | undefined>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

interface Logged {
  points: GpsPoint[];
  changes: (TrackingChange & { deviceId: string })[];
}

export interface SentPoints extends Logged {
  shiftId: string;
}

export interface ShiftOwner {
  userId: string;
  shiftId: string;
}

/** A chunk is never rewritten, so a write cut short by a kill can spoil only itself. */
interface Chunk extends ShiftOwner {
  name: string;
  sequence: number;
  size: number;
}

const FULL_CHUNK = 500;
const LOOSE_CHUNKS_TO_MERGE = 20;
// Small enough to get through on a poor signal, ahead of the backlog.
const FIRST_BATCH = 50;

const sizeOf = ({ points, changes }: Logged): number => points.length + changes.length;

function parseName(name: string): Chunk {
  const [userId = "", shiftId = "", sequence, size] = name.split("_");
  return { name, userId, shiftId, sequence: Number(sequence), size: Number(size) };
}

function toBatches(shiftId: string, { points, changes }: Logged): NewGpsBatch[] {
  const batches: NewGpsBatch[] = [];
  for (let i = 0; i < Math.max(points.length, changes.length); i += LIMITS.pointsPerBatch) {
    const part = <Item>(items: Item[]): Item[] => items.slice(i, i + LIMITS.pointsPerBatch);
    batches.unshift({
      shiftId,
      points: part(points).map(({ at, mocked, misdated, ...fix }) => ({
        ...fix,
        at: iso(at),
        ...(mocked && { mocked }),
        ...(misdated && { misdated }),
      })),
      changes: part(changes).map((change) => ({ ...change, at: iso(change.at) })),
    });
  }
  return batches;
}

/** Points on their way to the server. None is removed until the server has confirmed it. */
export class PointQueue {
  constructor(
    private readonly store: ChunkStore,
    private readonly newId: () => string,
  ) {}

  /** Calls must not overlap each other; they may overlap `upload`, at worst repeating points. */
  async add(owner: ShiftOwner, logged: Logged): Promise<void> {
    const chunks = await this.newestFirst(owner.userId);
    const loose = chunks.filter(
      ({ shiftId, size }) => shiftId === owner.shiftId && size < FULL_CHUNK,
    );
    // Merging keeps a fortnight offline to a few hundred chunks.
    const older = await this.readAll(loose.length >= LOOSE_CHUNKS_TO_MERGE ? loose : []);
    const merged: Logged = {
      points: [...older.points, ...logged.points],
      changes: [...older.changes, ...logged.changes],
    };
    await this.write(owner, (chunks[0]?.sequence ?? 0) + 1, merged);
    for (const read of older.names) await this.store.remove(read);
  }

  /** Sends one driver's points, newest first. It rejects at the first failure, keeping the rest. */
  async upload(
    userId: string,
    send: (batch: NewGpsBatch) => Promise<GpsBatchReceipt>,
    keepSent?: (sent: SentPoints) => Promise<void>,
  ): Promise<void> {
    const chunks = await this.newestFirst(userId);
    let room = FIRST_BATCH;
    for (let first; (first = chunks.shift()); room = LIMITS.pointsPerBatch) {
      const group = [first];
      room -= first.size;
      while (chunks[0]?.shiftId === first.shiftId && chunks[0].size <= room) {
        room -= chunks[0].size;
        group.push(...chunks.splice(0, 1));
      }
      const read = await this.readAll(group);
      for (const batch of toBatches(first.shiftId, read)) {
        // A Wi-Fi sign-in page answers 200 too.
        if ((await send(batch))?.received !== batch.points.length) {
          throw new Error("The server did not confirm the batch");
        }
      }
      const { names, ...sent } = read;
      if (names.length > 0) await keepSent?.({ shiftId: first.shiftId, ...sent });
      for (const name of names) await this.store.remove(name);
    }
  }

  /** Queues points again behind all others, a chunk for each shift, so that they go in full batches. */
  async putBack(userId: string, sent: SentPoints[]): Promise<void> {
    for (const [shiftId, parts] of groupBy(sent, (part) => part.shiftId)) {
      await this.write({ userId, shiftId }, 0, {
        points: parts.flatMap(({ points }) => points),
        changes: parts.flatMap(({ changes }) => changes),
      });
    }
  }

  private write({ userId, shiftId }: ShiftOwner, sequence: number, logged: Logged): Promise<void> {
    const name = [userId, shiftId, sequence, sizeOf(logged), this.newId()].join("_");
    return this.store.write(name, JSON.stringify(logged));
  }

  private async newestFirst(userId: string): Promise<Chunk[]> {
    return (await this.store.names())
      .map(parseName)
      .filter((chunk) => chunk.userId === userId)
      .sort((a, b) => b.sequence - a.sequence);
  }

  /** Oldest first. A chunk that cannot be read is left where it is, and out of `names`. */
  private async readAll(newestFirst: Chunk[]): Promise<Logged & { names: string[] }> {
    const all = { points: [], changes: [], names: [] } as Logged & { names: string[] };
    for (const { name } of [...newestFirst].reverse()) {
      const logged = await this.store
        .read(name)
        .then((text) => JSON.parse(text ?? "") as Logged)
        .catch(() => null);
      if (!logged) continue;
      all.points.push(...logged.points);
      all.changes.push(...logged.changes);
      all.names.push(name);
    }
    return all;
  }
}
