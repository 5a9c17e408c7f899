import type { Feature } from "../http/feature";
import { findDefect, openDefects } from "./defect-queries";
import { defectRoutes } from "./defect-routes";
import { findVisibleShift } from "./queries";
import { ownShifts } from "./reading";
import { shiftRoutes } from "./routes";
import { sweepShifts } from "./sweep";

export const shifts: Feature = {
  routes: [...shiftRoutes, ...defectRoutes],
  sweep: sweepShifts,
  ownWork: async (read) => ({ shifts: await ownShifts(read) }),
  firm: async ({ db, caller }) => ({ defects: await openDefects(db, caller.orgId) }),
  fileReaders: {
    shift: async (read, id) => (await findVisibleShift(read, id)) !== undefined,
    defect: async (read, id) => (await findDefect(read, id)) !== undefined,
  },
};
