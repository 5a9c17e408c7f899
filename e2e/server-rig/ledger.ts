import { unpackPoints } from "@tjd/core/gps/packing";
import { rowsOf } from "@tjd/server/backup/queries";
import { TABLES, type Row, type Schema } from "@tjd/server/db/schema";
import { storedPointsOf, type OwnedShift } from "@tjd/server/gps/point-queries";
import { storedName } from "@tjd/server/media/stored-names";
import type { Storage } from "@tjd/server/open-server";
import { hash } from "node:crypto";
import { buffer } from "node:stream/consumers";

type Cells = Record<string, unknown>;

interface Audit {
  lost: string[];
  doubled: string[];
}

export async function allRows({ db }: Storage, table: keyof Schema): Promise<Cells[]> {
  const rows: Cells[] = [];
  for await (const page of rowsOf(db, table, TABLES[table])) rows.push(...page);
  return rows;
}

export async function hashOfStored({ files }: Storage, name: string): Promise<string | null> {
  const stream = await files.open(name);
  return stream && hash("sha256", await buffer(stream));
}

export function tally<Item>(items: Item[], keyOf: (item: Item) => unknown): Map<unknown, number> {
  const counts = new Map<unknown, number>();
  for (const key of items.map(keyOf)) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** What the server has acknowledged. Records are known by content, as a twin would have a new id. */
export class Ledger {
  records = 0;
  points = 0;
  private readonly groups = new Map<string, { table: keyof Schema; wanted: Cells[] }>();
  private readonly hashes: string[] = [];
  private readonly trails = new Map<OwnedShift, number[]>();

  get files(): number {
    return this.hashes.length;
  }

  /** Exactly one row of the table must hold these values. */
  note<Table extends keyof Schema>(table: Table, cells: Partial<Row<Table>>): void {
    const shape = `${table} ${Object.keys(cells)}`;
    if (!this.groups.has(shape)) this.groups.set(shape, { table, wanted: [] });
    this.groups.get(shape)!.wanted.push(cells);
    this.records++;
  }

  noteFile(bytes: Uint8Array): void {
    const sha256 = hash("sha256", bytes);
    this.note("media", { sha256 });
    this.hashes.push(sha256);
  }

  notePoints(shift: OwnedShift, times: number[]): void {
    this.trails.set(shift, [...(this.trails.get(shift) ?? []), ...times]);
    this.points += times.length;
  }

  /** What it holds now, unaffected by later traffic. */
  copy(): Ledger {
    return Object.assign(new Ledger(), structuredClone({ ...this }));
  }

  async audit(storage: Storage): Promise<Audit> {
    const audit: Audit = { lost: [], doubled: [] };
    const judge = (what: string, copies = 0): void => {
      if (copies !== 1) audit[copies === 0 ? "lost" : "doubled"].push(what);
    };
    for (const { table, wanted } of this.groups.values()) {
      const columns = Object.keys(wanted[0]!);
      const keyOf = (cells: Cells): string => columns.map((column) => cells[column]).join();
      const stored = tally(await allRows(storage, table), keyOf);
      for (const key of wanted.map(keyOf)) judge(`${table} ${key}`, stored.get(key));
    }
    for (const sha256 of this.hashes) {
      const isWhole =
        (await hashOfStored(storage, storedName(sha256, "full"))) === sha256 &&
        (await hashOfStored(storage, storedName(sha256, "thumbnail"))) !== null;
      if (!isWhole) audit.lost.push(`file ${sha256}`);
    }
    for (const [shift, times] of this.trails) {
      const stored = tally(
        unpackPoints(await storedPointsOf(storage.db, storage.dialect, shift)),
        ({ at }) => at,
      );
      for (const at of times) judge(`point ${shift.id} ${at}`, stored.get(at));
    }
    return audit;
  }
}
