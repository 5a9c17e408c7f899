import { DAY } from "@tjd/core/time/units";
import type { ChunkStore, SentPoints } from "../gps/point-queue";
import type { OutboxItem } from "../outbox/item";
import type { StoredFile } from "../stored-file";

export const SENT_KEPT_FOR = 7 * DAY;

interface Kinds {
  items: { items: OutboxItem[]; files: StoredFile[] };
  points: SentPoints;
}

/**
 * What the server has acknowledged, in case a restore loses it. It is kept with the files, so it takes
 * none of the little room that the outbox has. Its times are the server's.
 */
export interface SentLog {
  keep<Kind extends keyof Kinds>(
    kind: Kind,
    sent: { userId: string; at: number },
    value: Kinds[Kind],
  ): Promise<void>;
  /** Oldest first, and everyone's when no user is named. */
  read<Kind extends keyof Kinds>(
    kind: Kind,
    which?: { userId: string; from: number },
  ): Promise<Kinds[Kind][]>;
  dropExpired(now: number): Promise<void>;
}

interface Entry {
  name: string;
  kind: string;
  userId: string;
  at: number;
}

/** An entry that a kill cut short was written again, as its records had not yet been let go. */
function parseWhole<Value>(text: string | undefined): Value[] {
  try {
    return [JSON.parse(text ?? "")];
  } catch {
    return [];
  }
}

export function createSentLog(store: ChunkStore, newId: () => string): SentLog {
  async function entries(): Promise<Entry[]> {
    return (await store.names())
      .map((name) => {
        const [kind = "", userId = "", at] = name.split("_");
        return { name, kind, userId, at: Number(at) };
      })
      .sort((a, b) => a.at - b.at);
  }

  return {
    keep: (kind, { userId, at }, value) =>
      store.write([kind, userId, at, newId()].join("_"), JSON.stringify(value)),

    async read<Kind extends keyof Kinds>(kind: Kind, which?: { userId: string; from: number }) {
      const values: Kinds[Kind][] = [];
      for (const entry of await entries()) {
        const isWanted = !which || (entry.userId === which.userId && entry.at >= which.from);
        if (entry.kind === kind && isWanted)
          values.push(...parseWhole<Kinds[Kind]>(await store.read(entry.name)));
      }
      return values;
    },

    async dropExpired(now) {
      for (const { name, at } of await entries()) {
        if (now - at > SENT_KEPT_FOR) await store.remove(name);
      }
    },
  };
}
