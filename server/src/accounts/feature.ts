import { can } from "@tjd/core/access/roles";
import type { Feature } from "../http/feature";
import { dropLapsedTries } from "../db/throttle";
import { authRoutes } from "./auth-routes";
import { deleteExpiredRefreshTokens } from "./credential-queries";
import { organisationOf } from "./organisation-queries";
import { findUser, someoneElseHolds } from "./queries";
import { accountRoutes } from "./routes";

export const accounts: Feature = {
  routes: [...authRoutes, ...accountRoutes],
  async sweep(scope) {
    await deleteExpiredRefreshTokens(scope);
    await dropLapsedTries(scope);
  },
  ownWork: async (read) => ({
    user: await findUser(read.db, read.caller.orgId, read.caller.id),
    soleDecider: can(read.caller, "decide") && !(await someoneElseHolds(read, "decide")),
  }),
  firm: async ({ db, caller }) => ({ organisation: await organisationOf(db, caller.orgId) }),
};
