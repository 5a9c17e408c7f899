import type { Feature } from "../http/feature";
import { LOAD_PHOTOS, mayReadLoadPhotos } from "./access";
import { withdrawAuthoritiesBy } from "./authorities";
import { ownLoads } from "./records";
import { loadRoutes } from "./routes";

import { alertOnLongWaits } from "./waiting-alerts";

export const loads: Feature = {
  routes: loadRoutes,
  sweep: alertOnLongWaits,
  ownWork: ownLoads,
  fileReaders: {
    [LOAD_PHOTOS]: mayReadLoadPhotos,
  },
  onUserDeactivated: withdrawAuthoritiesBy,
};
