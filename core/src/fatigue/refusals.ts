import type { RefusalEntries } from "../refusal-entry";

export const fatigueRefusals = {} satisfies RefusalEntries;
