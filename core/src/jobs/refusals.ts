import type { RefusalEntries } from "../refusal-entry";

export const jobRefusals = {} satisfies RefusalEntries;
