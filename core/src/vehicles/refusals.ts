import type { RefusalEntries } from "../refusal-entry";

export const vehicleRefusals = {} satisfies RefusalEntries;
