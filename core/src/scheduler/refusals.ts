import type { RefusalEntries } from "../refusal-entry";

export const schedulerRefusals = {} satisfies RefusalEntries;
