import { worksetApi, type Firm, type OwnWork } from "@tjd/core/contracts/workset";
import { FIRST_EPOCH } from "@tjd/core/data-epoch";
import type { Api, Tagged } from "./api/api";
import { callTo } from "./api/call";
import type { Records } from "./records";
import type { HeldEpoch } from "./restore/epoch";
import { storageKeys } from "./storage-keys";

interface Pulled {
  own?: Tagged<OwnWork>;
  firm?: Tagged<Firm>;
  pulledAt?: number;
  epoch?: string;
}

/** The server's state as last pulled. It never holds a guess. */
export interface Snapshot {
  current(): Pulled;
  /** The epoch of the server's data that it came from. */
  epoch(): string;
  /** Reads what this or another tab last saved. */
  load(): Promise<void>;
  pull(drives: boolean): Promise<void>;
  save(): Promise<void>;
}

interface Stamp {
  pulledAt?: number;
  epoch?: string;
  own?: string;
  firm?: string;
}

const PARTS = ["own", "firm"] as const;

interface SnapshotPorts {
  userId: string;
  records: Records;
  api: Api;
  epoch: HeldEpoch;
  now(): number;
}

export function createSnapshot({ userId, records, api, epoch, now }: SnapshotPorts): Snapshot {
  const keyOf = (part: string): string => storageKeys.cache(userId, part);
  let pulled: Pulled = {};
  let saved = pulled;

  // Unlike the outbox, a cache that cannot be read is only pulled again.
  const read = <Value>(part: string): Promise<Value | undefined> =>
    records.read<Value>(keyOf(part)).catch(() => undefined);

  async function readPart<Body>(
    part: (typeof PARTS)[number],
    held: Tagged<Body> | undefined,
    stamp: Stamp,
  ): Promise<Tagged<Body> | undefined> {
    return held && held.etag === stamp[part] ? held : read<Tagged<Body>>(part);
  }

  return {
    current: () => pulled,
    epoch: () => pulled.epoch ?? FIRST_EPOCH,

    async load() {
      const before = saved;
      const stamp = (await read<Stamp>("stamp")) ?? {};
      // Dropped to make room for someone in another tab. This one carries on, and saves it afresh.
      if (stamp.pulledAt === undefined && pulled.pulledAt !== undefined) return void (saved = {});
      const own = await readPart("own", before.own, stamp);
      const firm = await readPart("firm", before.firm, stamp);
      // A pull that has not been saved yet, or was saved during these reads, is the newer one.
      if (pulled !== before) return;
      pulled = saved = { own, firm, pulledAt: stamp.pulledAt, epoch: stamp.epoch };
    },

    async pull(drives) {
      const [own, firm] = await Promise.all([
        drives ? api.revalidate(callTo(worksetApi.ownWork), pulled.own) : undefined,
        api.revalidate(callTo(worksetApi.firm), pulled.firm),
      ]);
      pulled = { own, firm, pulledAt: now(), epoch: epoch.id() };
    },

    async save() {
      const saving = pulled;
      // A kill must not leave a restored server's pull marked as one that shows what was lost.
      if (saved.own && saving.epoch !== (saved.epoch ?? FIRST_EPOCH))
        await records.write(keyOf("stamp"), { epoch: saving.epoch, pulledAt: saved.pulledAt });
      for (const part of PARTS) {
        if (saving[part] === saved[part]) continue;
        await (saving[part]
          ? records.write(keyOf(part), saving[part])
          : records.remove([keyOf(part)]));
      }
      const { own, firm, pulledAt } = saving;
      await records.write(keyOf("stamp"), {
        own: own?.etag,
        firm: firm?.etag,
        pulledAt,
        epoch: saving.epoch,
      });
      saved = saving;
    },
  };
}
