import { HISTORY_NEEDED } from "@tjd/core/fatigue/record";
import { DAY } from "@tjd/core/time/units";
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
    ownWorkSlice.register(async ({ db, caller, now }) => {
      // In whole days: the pull states it, and would otherwise never be the same twice.
      const from = Math.floor((now - HISTORY_NEEDED) / DAY) * DAY;
      return logOf(db, (await fatigueDriver(db, caller.id))!, { from });
    }),
  ],
};
