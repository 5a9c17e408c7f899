import { SECOND } from "@tjd/core/time/units";

/** With good signal a call ends sooner than this, and the page should not jump for it. */
export const QUIET_MS = 2 * SECOND;
