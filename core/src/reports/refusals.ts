import type { RefusalEntries } from "../refusal-entry";

export const reportRefusals = {} satisfies RefusalEntries;
