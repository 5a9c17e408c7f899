import type { RefusalEntries } from "../refusal-entry";

export const gpsRefusals = {} satisfies RefusalEntries;
