import { accounts } from "./accounts/feature";
import { CAUSES, ENDINGS } from "./alert-causes";
import { alerts } from "./alerts/feature";
import { followCauses } from "./alerts/follow-causes";
import { auditLog } from "./audit-log/feature";
import { checklists } from "./checklists/feature";
import { readBack } from "./read-back/feature";
import { compliance } from "./compliance/feature";
import { dashboard } from "./dashboard/feature";
import { deliveries } from "./deliveries/feature";
import { fatigue } from "./fatigue/feature";
import { gps } from "./gps/feature";
import { heldWork } from "./held-work/feature";
import { inductions } from "./inductions/feature";
import { jobs } from "./jobs/feature";
import { lateTrips } from "./late-trips/feature";
import { loads } from "./loads/feature";
import { media } from "./media/feature";
import { partners } from "./partners/feature";
import { refusedRecords } from "./refused-records/feature";
import { reports } from "./reports/feature";
import { restores } from "./restores/feature";
import { scheduler } from "./scheduler/feature";
import { shifts } from "./shifts/feature";
import { vehicles } from "./vehicles/feature";
import { workset } from "./workset/feature";
import type { Feature } from "./http/feature";

export const FEATURES: Feature[] = [
  accounts,
  alerts,
  auditLog,
  checklists,
  readBack,
  compliance,
  dashboard,
  deliveries,
  fatigue,
  gps,
  heldWork(() => ROUTES),
  inductions,
  jobs,
  lateTrips,
  loads,
  media,
  partners,
  refusedRecords,
  reports,
  restores,
  scheduler,
  shifts,
  vehicles,
  workset,
  followCauses(CAUSES, ENDINGS),
];

export const ROUTES = FEATURES.flatMap(({ routes }) => routes);
export const HOOKS = FEATURES.flatMap(({ hooks = [] }) => hooks);
