import type { RefusalEntries } from "../refusal-entry";

export const checklistRefusals = {} satisfies RefusalEntries;
