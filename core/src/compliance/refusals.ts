import type { RefusalEntries } from "../refusal-entry";

export const complianceRefusals = {} satisfies RefusalEntries;
