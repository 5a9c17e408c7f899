import { formatNumber } from "../fields/numbers";
import type { RefusalEntries } from "../refusal-entry";

export const reportRefusals = {
  unknown_entity: {
    status: 400,
    reason: (name: string, known: string) =>
      `There is no report on “${name}”. Choose from ${known}`,
  },
  unknown_field: {
    status: 400,
    reason: (name: string, entity: string) => `“${name}” is not a field of ${entity}`,
  },
  unknown_filter: {
    status: 400,
    reason: (name: string, entity: string) => `“${name}” is not a filter for ${entity}`,
  },
  invalid_filter: {
    status: 400,
    reason: (label: string, problem: string) => `${label}: ${problem}`,
  },
  field_not_allowed: {
    status: 403,
    reason: (label: string) => `Your role does not allow the field “${label}”`,
  },
  too_many_rows: {
    status: 409,
    reason: (format: string, limit: number) =>
      `A ${format} export takes at most ${formatNumber(limit)} rows, and this report has more. Narrow its dates or filters`,
  },
  too_many_exports: {
    status: 429,
    reason: (limit: number) =>
      `Your organisation already has ${limit} exports under way. Try again when one has finished`,
  },
} satisfies RefusalEntries;
