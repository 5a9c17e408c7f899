import { formatNumber } from "../fields/numbers";
import { formatCoordinates } from "../fields/position";
import { inWords } from "../reports/values";
import { formatDate, formatDateTime } from "../time/format";
import type { Zone } from "../time/zones";

type Values = Record<string, unknown>;

/** The words that a request's ids stood for when it was made. */
export type Wording = Record<string, string>;

interface Refused {
  kind: string;
  request: Values;
  wording?: Wording;
}

export interface Content {
  label: string;
  value: string;
}

const TITLES: Wording = {
  failed_delivery: "Could not deliver",
  gps_points: "GPS points",
  load_code: "Load approval by read-back code",
  load_self_approval: "Load approval by its own driver",
  shift_end: "End of shift",
  shift_override: "Override",
  trailer_swap: "Change of trailers",
  work_rest_entry: "Work or rest entry",
  work_rest_amendment: "Amendment of work or rest",
  induction_replacement: "Replaced induction files",
};

const LABELS: Wording = {
  at: "Time",
  lat: "Position",
  proof: "Read-back",
  booking: "Booked as",
  unNumber: "UN number",
  weightKg: "Weight (kg)",
  trailerIds: "Trailers",
};

/** Files are drawn apart, and the rest of a position goes with its latitude. */
const SHOWN_ELSEWHERE = /^(lng|accuracyM|key)$|Keys?$/;
const IS_ID = /^id$|Ids?$/;
const CHOICES = "status kind result exception weightSource route subjectType".split(" ");

/** An induction's questions and options have no ids, so their wording goes by place. */
export const questionKey = (question: number, option?: number): string =>
  option === undefined ? `question ${question}` : `question ${question} option ${option}`;

/** A request names its drop only by its job's version, so the wording holds the address. */
export const DROP_KEY = "drop";

export function refusedTitle({ kind, request }: Refused): string {
  if (kind !== "job_event") return TITLES[kind] ?? inWords(kind);
  return `Step: ${request.status === "draft" ? "Decline" : inWords(String(request.status))}`;
}

/** Every value under fields of these names, however deep. */
export function valuesAt(value: unknown, fields: string[], field = ""): unknown[] {
  if (Array.isArray(value)) return value.flatMap((each) => valuesAt(each, fields, field));
  if (typeof value !== "object") return fields.includes(field) ? [value] : [];
  return Object.entries(value ?? {}).flatMap(([name, each]) => valuesAt(each, fields, name));
}

/**
 * All that a refused request holds, in words. It walks whatever was stored, so that no kind of
 * record, and no field added later, can be left out.
 */
export function refusedContents({ kind, request, wording }: Refused, zone: Zone): Content[] {
  const words = new Map<unknown, string>(Object.entries(wording ?? {}));
  const choices = kind === "failed_delivery" ? [...CHOICES, "reason"] : CHOICES;

  function textOf(field: string, value: unknown): string {
    if (value === null || value === undefined || SHOWN_ELSEWHERE.test(field)) return "";
    if (Array.isArray(value)) return value.flatMap((each) => textOf(field, each) || []).join("\n");
    if (IS_ID.test(field)) return words.get(value) ?? "";
    if (typeof value === "boolean") return value ? "Yes" : "No";
    const isTime = /^at$|At$/.test(field);
    if (typeof value === "number")
      return isTime ? formatDateTime(zone, value) : formatNumber(value);
    if (typeof value === "string") {
      if (isTime) return formatDate(value);
      return choices.includes(field) ? inWords(value) : value;
    }
    const parts = contentsOf(value as Values).map((part) => `${part.label}: ${part.value}`);
    return parts.join(" · ");
  }

  function answerOf(answer: Values | number, place: number): Content {
    if (typeof answer === "number") {
      return {
        label: words.get(questionKey(place)) ?? `Question ${place + 1}`,
        value: words.get(questionKey(place, answer)) ?? `Option ${answer + 1}`,
      };
    }
    const { itemId, trailerId, result, ...rest } = answer;
    const question = words.get(itemId) ?? `Item ${place + 1}`;
    return {
      label: [words.get(trailerId), question].filter(Boolean).join(": "),
      value: [textOf("result", result), textOf("", rest)].filter(Boolean).join(" · "),
    };
  }

  function positionOf({ lat, lng, accuracyM }: Values): string {
    if (typeof lat !== "number" || typeof lng !== "number") return "";
    const accuracy = typeof accuracyM === "number" ? ` (±${Math.round(accuracyM)} m)` : "";
    return formatCoordinates({ lat, lng }) + accuracy;
  }

  function contentsOf(values: Values): Content[] {
    return Object.entries(values).flatMap(([field, held]) => {
      if (field === "checklist") return contentsOf(held as Values);
      if (field === "answers") return (held as (Values | number)[]).map(answerOf);
      const value = field === "lat" ? positionOf(values) : textOf(field, held);
      return value
        ? [{ label: LABELS[field] ?? inWords(field.replace(/(Id|At)$/, "")), value }]
        : [];
    });
  }

  return contentsOf({ drop: words.get(DROP_KEY), ...request });
}
