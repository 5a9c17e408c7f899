import { HISTORY_NEEDED } from "@tjd/core/fatigue/record";
import type { Feature } from "../http/feature";
import { ownWorkSlice } from "../workset/slices";
import { fatigueDriver } from "./driver-queries";
import { sweepFatigue } from "./recheck";
import { logOf } from "./records";
import { fatigueRoutes } from "./routes";

export const fatigue: Feature = {
  routes: fatigueRoutes,
  sweep: sweepFatigue,
  hooks: [
    ownWorkSlice.register(async ({ db, caller, now }) =>
      logOf(db, (await fatigueDriver(db, caller.id))!, { from: now - HISTORY_NEEDED }),
    ),
  ],
};
