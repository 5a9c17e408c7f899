import type { RefusalEntries } from "../refusal-entry";

export const partnerRefusals = {} satisfies RefusalEntries;
