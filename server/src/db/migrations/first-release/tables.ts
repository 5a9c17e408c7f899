import { accountsTables } from "./accounts";
import { alertsTables } from "./alerts";
import { auditTables } from "./audit";
import { checklistsTables } from "./checklists";
import { readBackTables } from "./read-back";
import { complianceTables } from "./compliance";
import { deliveriesTables } from "./deliveries";
import { fatigueTables } from "./fatigue";
import { gpsTables } from "./gps";
import { inductionsTables } from "./inductions";
import { jobsTables } from "./jobs";
import { loadsTables } from "./loads";
import { mediaTables } from "./media";
import { partnersTables } from "./partners";
import { plumbingTables } from "./plumbing";
import { reportsTables } from "./reports";
import { shiftsTables } from "./shifts";
import { vehiclesTables } from "./vehicles";

export const firstReleaseTables = {
  ...accountsTables,
  ...alertsTables,
  ...auditTables,
  ...checklistsTables,
  ...readBackTables,
  ...complianceTables,
  ...deliveriesTables,
  ...fatigueTables,
  ...gpsTables,
  ...inductionsTables,
  ...jobsTables,
  ...loadsTables,
  ...mediaTables,
  ...partnersTables,
  ...plumbingTables,
  ...reportsTables,
  ...shiftsTables,
  ...vehiclesTables,
};
