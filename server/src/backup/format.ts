import { gunzipSync, gzipSync } from "node:zlib";
import { z } from "zod";
import type { AnyRow } from "../db/any-table";
import type { Table } from "../db/table";
import type { Entry } from "./archive";

export const MANIFEST = "manifest.json";
export const FILES = "files/";
export const POOL_LISTS = "pooled/";
export const TABLE_PARTS = "tables/";

export const Manifest = z.object({
  /** 1 holds its files. 2 lists them, and they lie beside it. */
  format: z.literal([1, 2]),
  /** The newest migration that the rows had been through. */
  migration: z.string(),
  takenAt: z.iso.datetime(),
  /** The id of the first organisation, which tells one server's backups from another's. */
  origin: z.string().optional(),
});
export type Manifest = z.infer<typeof Manifest>;

const Hashes = z.array(z.string().regex(/^[0-9a-f]{64}$/));
export const hashesIn = ({ bytes }: Entry): string[] => Hashes.parse(JSON.parse(bytes.toString()));

/** A part names its own columns, so that a later release reads it without this one's schema. */
interface Part {
  table: string;
  columns: string[];
  base64Columns: string[];
  rows: unknown[][];
}

export function packRows(
  name: string,
  { columns: shapes }: Table,
  partNumber: number,
  rows: AnyRow[],
): Entry {
  const columns = Object.keys(shapes);
  const base64Columns = columns.filter((column) => shapes[column]!.type === "bytes");
  const cell = (value: unknown): unknown =>
    value instanceof Uint8Array ? Buffer.from(value).toString("base64") : value;
  const part: Part = {
    table: name,
    columns,
    base64Columns,
    rows: rows.map((row) => columns.map((column) => cell(row[column]))),
  };
  return {
    name: `${TABLE_PARTS}${name}/${partNumber}.json.gz`,
    bytes: gzipSync(JSON.stringify(part), { level: 1 }),
  };
}

export function unpackRows({ bytes }: Entry): { table: string; rows: AnyRow[] } {
  const { table, columns, base64Columns, rows } = JSON.parse(gunzipSync(bytes).toString()) as Part;
  const cell = (column: string, value: unknown): unknown =>
    typeof value === "string" && base64Columns.includes(column)
      ? Buffer.from(value, "base64")
      : value;
  return {
    table,
    rows: rows.map((row) =>
      Object.fromEntries(columns.map((column, place) => [column, cell(column, row[place])])),
    ),
  };
}
