import { z } from "zod";
import { accountsFirm, accountsOwnWork } from "./accounts";
import { alertsOwnWork } from "./alerts";
import { checklistsFirm } from "./checklists";
import type { Endpoints } from "./endpoint";
import { readBackOwnWork } from "./read-back";
import { complianceOwnWork } from "./compliance";
import { fatigueOwnWork } from "./fatigue";
import { gpsOwnWork } from "./gps";
import { inductionsFirm, inductionsOwnWork } from "./inductions";
import { jobsOwnWork } from "./jobs";
import { loadsOwnWork } from "./loads";
import { shiftsFirm, shiftsOwnWork } from "./shifts";
import { vehiclesFirm } from "./vehicles";

/** The driver's own work, as the device caches it. */
export const OwnWork = z.object({
  ...accountsOwnWork,
  ...alertsOwnWork,
  ...readBackOwnWork,
  ...complianceOwnWork,
  ...fatigueOwnWork,
  ...gpsOwnWork,
  ...inductionsOwnWork,
  ...jobsOwnWork,
  ...loadsOwnWork,
  ...shiftsOwnWork,
});
export type OwnWork = z.infer<typeof OwnWork>;

/** The firm's slow-changing records, cached apart so that they are seldom sent. */
export const Firm = z.object({
  ...accountsFirm,
  ...checklistsFirm,
  ...inductionsFirm,
  ...shiftsFirm,
  ...vehiclesFirm,
});
export type Firm = z.infer<typeof Firm>;

export const worksetApi = {
  ownWork: {
    method: "GET",
    path: "/me/workset",
    summary: "The driver's own work, as the device caches it",
    answer: OwnWork,
  },
  firm: {
    method: "GET",
    path: "/me/firm",
    summary: "The firm's vehicles, templates and inductions, as a device caches them",
    answer: Firm,
  },
} as const satisfies Endpoints;
