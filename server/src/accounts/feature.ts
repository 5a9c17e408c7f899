import { can } from "@tjd/core/access/roles";
import { heardFromField, whoHoldsToken } from "../http/admit";
import { stepsApart } from "../http/apart";
import type { Feature } from "../http/feature";
import { dropLapsedTries } from "../db/throttle";
import { firmSlice, ownWorkSlice } from "../workset/slices";
import { authRoutes } from "./auth-routes";
import { noteContact } from "./contact";
import { deleteExpiredCodes, deleteExpiredRefreshTokens } from "./credential-queries";
import { organisationOf } from "./organisation-queries";
import { findCaller, findUser, someoneElseHolds } from "./queries";
import { accountRoutes } from "./routes";

export const accounts: Feature = {
  routes: [...authRoutes, ...accountRoutes],
  sweep: stepsApart(deleteExpiredRefreshTokens, deleteExpiredCodes, dropLapsedTries),
  hooks: [
    whoHoldsToken.register(findCaller),
    heardFromField.register(noteContact),
    ownWorkSlice.register(async (read) => ({
      user: await findUser(read.db, read.caller.orgId, read.caller.id),
      soleDecider: can(read.caller, "decide") && !(await someoneElseHolds(read, "decide")),
    })),
    firmSlice.register(async ({ db, caller }) => ({
      organisation: await organisationOf(db, caller.orgId),
    })),
  ],
};
