import { z } from "zod";
import { parseDate } from "../fields/dates";
import { checkRange, type NumberRule } from "../fields/numbers";
import type { Parsed, Parser } from "../fields/parsed";
import { isPlace, type Position } from "../fields/position";
import { parseLine, parseName, parseNote, parseReason } from "../fields/text";
import { LIMITS } from "../limits";
import { CLOCK_FLAGS } from "../time/device-clock";
import { ZONES } from "../time/zones";

function reported<Value>(parsed: Parsed<Value>, context: z.RefinementCtx): Value {
  if (parsed.ok) return parsed.value;
  context.addIssue({ code: "custom", message: parsed.problem });
  return z.NEVER;
}

/** A request's text field, read by the same parser as the form's. */
export function parsedBy<Value>(parse: Parser<Value>): z.ZodType<Value, string> {
  return z.string().transform((typed, context) => reported(parse(typed), context));
}

/** A request's number, held to the same rule as the form's. */
export function numberWithin(rule: NumberRule): z.ZodType<number, number> {
  return z.number().transform((value, context) => reported(checkRange(value, rule), context));
}

const LATEST_INSTANT = Date.UTC(2200, 0, 1);

// What requests are made of. An Instant arrives as ISO 8601 and reads as epoch milliseconds.
export const Id = z.guid({ error: "Must be a UUID" }).toLowerCase();
export const Instant = z.iso
  .datetime({ offset: true, error: "Must be an ISO 8601 time with its offset" })
  .transform((text) => Date.parse(text))
  .refine((at) => at >= 0 && at < LATEST_INSTANT, "Must be between 1970 and 2199");
export const DateInput = parsedBy(parseDate);
export const Name = parsedBy(parseName);
export const Line = parsedBy(parseLine);
export const Note = parsedBy(parseNote);
export const Reason = parsedBy(parseReason);
export const Version = z.int().min(0).max(1_000_000_000);
export const TimeZone = z.enum(ZONES, {
  error: "Must be an Australian time zone, such as Australia/Sydney",
});
export const IdParams = z.object({ id: Id });
export const PageQuery = z.object({
  cursor: z.string().max(600).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageItems).default(50),
});

/** Spread into a request that says where it was made, then read with `positionOf`. */
export const positionFields = {
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  accuracyM: z.number().min(0).nullish(),
};

type PositionColumns = { [Field in keyof Position]: number | null };

export function positionOf({ lat, lng, accuracyM }: Partial<PositionColumns>): PositionColumns {
  return typeof lat === "number" && typeof lng === "number" && isPlace({ lat, lng })
    ? { lat, lng, accuracyM: accuracyM ?? null }
    : { lat: null, lng: null, accuracyM: null };
}

// What answers are made of. They list what may be sent, and check no formats, which is slow.
export const IsoTime = z.string().meta({ format: "date-time" });
export const IsoDate = z.string().meta({ format: "date" });
export const Scalar = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export const Done = z.object({ ok: z.literal(true) });

/** Spread into the answer of a record that a device made. */
export const receiptFields = {
  receivedAt: IsoTime,
  clockOffsetMs: z.number().nullable(),
  clockFlag: z.enum(CLOCK_FLAGS).nullable(),
};

/** Spread into the answer of a record that says where it was made, if the device knew. */
export const recordedPosition = {
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodType<Page<z.output<Item>>, Page<z.input<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const RefusalAnswer = z.object({
  code: z.string(),
  reason: z.string(),
  field: z.string().optional(),
  current: z.unknown().optional(),
  /** What the request recorded is stored for the office, though it was not applied. */
  kept: z.boolean().optional(),
});
export type RefusalAnswer = z.infer<typeof RefusalAnswer>;
