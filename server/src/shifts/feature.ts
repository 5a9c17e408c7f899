import { licenceWithdrawn } from "../compliance/withdrawal";
import { stoppedDriving } from "../accounts/people";
import { loggingInShift } from "../fatigue/entries";
import type { Feature } from "../http/feature";
import { fileReader } from "../media/access";
import { codeAskedFor } from "../read-back/service";
import { firmSlice, ownWorkSlice } from "../workset/slices";
import { shiftForActivity } from "./activity";
import { describeShiftRequest } from "./code-requests";
import { findDefect, openDefects } from "./defect-queries";
import { defectRoutes } from "./defect-routes";
import { clearMistakenFlags } from "./mistaken-licence";
import { endShiftsOf } from "./lost-access";
import { findVisibleShift } from "./queries";
import { ownShifts } from "./reading";
import { shiftRoutes } from "./routes";
import { sweepShifts } from "./sweep";

export const shifts: Feature = {
  routes: [...shiftRoutes, ...defectRoutes],
  sweep: sweepShifts,
  hooks: [
    licenceWithdrawn.register(clearMistakenFlags),
    ownWorkSlice.register(async (read) => ({ shifts: await ownShifts(read) })),
    firmSlice.register(async ({ db, caller }) => ({
      defects: await openDefects(db, caller.orgId),
    })),
    fileReader("shift", async (read, id) => (await findVisibleShift(read, id)) !== undefined),
    fileReader("defect", async (read, id) => (await findDefect(read, id)) !== undefined),
    loggingInShift.register(shiftForActivity),
    codeAskedFor.register(describeShiftRequest),
    stoppedDriving.register(endShiftsOf),
  ],
};
