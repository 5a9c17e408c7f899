import type { Feature } from "../http/feature";
import { RECORD_SUBJECT } from "./attempts";
import { sweepInductions } from "./expiry-alerts";
import { findRecord, mayOpenUploads, ownRecords } from "./record-queries";
import { inductionRoutes } from "./routes";
import { findVersion, requiredOfCaller } from "./template-queries";
import { INDUCTION_SUBJECT } from "./templates";

export const inductions: Feature = {
  routes: inductionRoutes,
  sweep: sweepInductions,
  firmForCaller: async (read) => ({ inductions: await requiredOfCaller(read) }),
  ownWork: async (read) => ({ inductionRecords: await ownRecords(read) }),
  fileReaders: {
    // Anyone in the firm, so that an attempt on a retired or reassigned induction can be finished.
    [INDUCTION_SUBJECT]: async (read, id) => !!(await findVersion(read, id)),
    async [RECORD_SUBJECT](read, id) {
      const record = await findRecord(read, id);
      return !!record && mayOpenUploads(read, record) && "personal";
    },
  },
};
