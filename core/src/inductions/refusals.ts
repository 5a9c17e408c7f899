import type { RefusalEntries } from "../refusal-entry";

export const inductionRefusals = {} satisfies RefusalEntries;
