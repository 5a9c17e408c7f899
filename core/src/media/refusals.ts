import type { RefusalEntries } from "../refusal-entry";

export const mediaRefusals = {} satisfies RefusalEntries;
