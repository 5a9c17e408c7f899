import type { RefusalEntries } from "../refusal-entry";

export const shiftRefusals = {} satisfies RefusalEntries;
