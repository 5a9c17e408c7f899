import type { Feature } from "../http/feature";
import { fileReader } from "../media/access";
import { refusedWording } from "../refused-records/wording";
import { firmSlice, ownWorkSlice } from "../workset/slices";
import { RECORD_SUBJECT } from "./attempts";
import { findRecord, mayOpenUploads, ownRecords } from "./record-queries";
import { attemptWording } from "./refused-wording";
import { inductionRoutes } from "./routes";
import { findVersion, requiredOfCaller } from "./template-queries";
import { INDUCTION_SUBJECT } from "./templates";

export const inductions: Feature = {
  routes: inductionRoutes,
  hooks: [
    firmSlice.register(async (read) => ({ inductions: await requiredOfCaller(read) })),
    ownWorkSlice.register(async (read) => ({ inductionRecords: await ownRecords(read) })),
    refusedWording.register(attemptWording),
    // Anyone in the firm, so that an attempt on a retired or reassigned induction can be finished.
    fileReader(INDUCTION_SUBJECT, async (read, id) => !!(await findVersion(read, id))),
    fileReader(RECORD_SUBJECT, async (read, id) => {
      const record = await findRecord(read, id);
      return !!record && mayOpenUploads(read, record) && "personal";
    }),
  ],
};
