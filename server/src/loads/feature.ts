import { userDeactivated } from "../accounts/people";
import type { Feature } from "../http/feature";
import { jobEdited } from "../jobs/after-edit";
import { loadAfterMove } from "../jobs/after-move";
import { departureRefused } from "../jobs/unheard";
import { fileReader } from "../media/access";
import { codeAskedFor } from "../read-back/service";
import { combinationTaken } from "../shifts/combination";
import { ownWorkSlice } from "../workset/slices";
import { LOAD_PHOTOS, mayReadLoadPhotos } from "./access";
import { withdrawAuthoritiesBy } from "./authorities";
import { describeLoadRequest } from "./code-requests";
import { ownLoads } from "./records";
import { loadRoutes } from "./routes";
import { upholdForDeparture } from "./standing";
import { followJobEdit, followJobMove, voidLoadsOffCombination } from "./voiding";

export const loads: Feature = {
  routes: loadRoutes,
  hooks: [
    ownWorkSlice.register(ownLoads),
    fileReader(LOAD_PHOTOS, mayReadLoadPhotos),
    userDeactivated.register(withdrawAuthoritiesBy),
    loadAfterMove.register(followJobMove),
    departureRefused.register(upholdForDeparture),
    jobEdited.register(followJobEdit),
    combinationTaken.register(voidLoadsOffCombination),
    codeAskedFor.register(describeLoadRequest),
  ],
};
