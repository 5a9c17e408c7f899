import type { KeyValueStore } from "./ports";

/** Android cannot read back an entry over about 2 MB, and a character takes up to 3 bytes. */
const PIECE_CHARS = 400_000;
/** Starts the entry of a value that is stored in pieces. No JSON text starts with it. */
const IN_PIECES = "#";

/** JSON values of any size over a key-value store. */
export interface Records {
  /** Undefined when there is none. Rejects when there is one that cannot be read. */
  read<Value>(key: string): Promise<Value | undefined>;
  /** Every value under a prefix. An entry that cannot be read is counted and left as it is. */
  readAll<Value>(prefix: string): Promise<{ values: Value[]; unreadable: number }>;
  write(key: string, value: unknown): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

function pieceKeysIn(entry: string | null): string[] {
  return entry?.startsWith(IN_PIECES) ? JSON.parse(entry.slice(IN_PIECES.length)) : [];
}

function split(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PIECE_CHARS;
    // Half of an emoji would not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

export function createRecords(store: KeyValueStore, newId: () => string): Records {
  async function parse<Value>(entry: string): Promise<Value> {
    const pieceKeys = pieceKeysIn(entry);
    if (pieceKeys.length === 0) return JSON.parse(entry);
    const pieces = await Promise.all(pieceKeys.map((key) => store.getItem(key)));
    if (pieces.includes(null)) throw new Error("Part of a stored value is missing");
    return JSON.parse(pieces.join(""));
  }

  // The entry that names the pieces is written last, so a failure leaves the old value whole.
  async function writeInPieces(key: string, text: string): Promise<void> {
    const pieces = new Map(split(text).map((piece) => [`piece/${newId()}`, piece]));
    try {
      for (const [pieceKey, piece] of pieces) await store.setItem(pieceKey, piece);
      await store.setItem(key, IN_PIECES + JSON.stringify([...pieces.keys()]));
    } catch (error) {
      await store.multiRemove([...pieces.keys()]);
      throw error;
    }
  }

  async function keys(prefix: string): Promise<string[]> {
    return (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    keys,

    async read(key) {
      const entry = await store.getItem(key);
      return entry === null ? undefined : parse(entry);
    },

    async readAll<Value>(prefix: string) {
      const found = await keys(prefix);
      const entries = found.length > 0 ? await store.multiGet(found) : [];
      const results = await Promise.allSettled(
        entries.flatMap(([, entry]) => (entry === null ? [] : [parse<Value>(entry)])),
      );
      const values = results.flatMap((read) => (read.status === "fulfilled" ? [read.value] : []));
      return { values, unreadable: results.length - values.length };
    },

    async write(key, value) {
      const text = JSON.stringify(value);
      const oldPieces = pieceKeysIn(await store.getItem(key));
      await (text.length > PIECE_CHARS ? writeInPieces(key, text) : store.setItem(key, text));
      if (oldPieces.length > 0) await store.multiRemove(oldPieces);
    },

    async remove(doomed) {
      if (doomed.length === 0) return;
      const pieces = (await store.multiGet(doomed)).flatMap(([, entry]) => pieceKeysIn(entry));
      await store.multiRemove([...doomed, ...pieces]);
    },
  };
}
