import { SECOND } from "@tjd/core/time/units";

/** How often an open job's page asks for changes. */
export const JOB_POLLING = { pollMs: 5 * SECOND };
