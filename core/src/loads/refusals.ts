import type { RefusalEntries } from "../refusal-entry";

export const loadRefusals = {} satisfies RefusalEntries;
