import type { Feature } from "../http/feature";
import { ownWorkSlice } from "../workset/slices";
import { gpsRoutes } from "./routes";
import { sweepGps } from "./sweep";
import { lastChangeOf, latestNoticeAnswer } from "./tracking-queries";

export const gps: Feature = {
  routes: gpsRoutes,
  sweep: sweepGps,
  hooks: [
    ownWorkSlice.register(async ({ db, caller }) => ({
      tracking: {
        notice: await latestNoticeAnswer(db, caller.id),
        lastChange: await lastChangeOf(db, caller.id),
      },
    })),
  ],
};
