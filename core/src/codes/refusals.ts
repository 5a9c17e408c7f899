import type { RefusalEntries } from "../refusal-entry";

export const codeRefusals = {} satisfies RefusalEntries;
