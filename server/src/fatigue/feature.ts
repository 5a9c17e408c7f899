import { HISTORY_NEEDED } from "@tjd/core/fatigue/record";
import type { Feature } from "../http/feature";
import { fatigueDriver } from "./driver-queries";
import { sweepFatigue } from "./recheck";
import { logOf } from "./records";
import { fatigueRoutes } from "./routes";

export const fatigue: Feature = {
  routes: fatigueRoutes,
  sweep: sweepFatigue,
  ownWork: async ({ db, caller, now }) =>
    logOf(db, (await fatigueDriver(db, caller.id))!, { from: now - HISTORY_NEEDED }),
  // A driver's base is the organisation's zone unless they have their own.
  ownWorkStamp: async ({ caller }) => caller.timezone,
};
