import type { RefusalEntries } from "../refusal-entry";

export const deliveryRefusals = {} satisfies RefusalEntries;
