import type { Feature } from "../http/feature";
import { sweepRegister } from "./expiry-alerts";
import { findItem, mayOpenFiles, ownDocuments } from "./queries";
import { complianceRoutes } from "./routes";
import { ITEM_SUBJECT } from "./service";

export const compliance: Feature = {
  routes: complianceRoutes,
  sweep: sweepRegister,
  ownWork: async (read) => ({ documents: await ownDocuments(read) }),
  fileReaders: {
    async [ITEM_SUBJECT](read, id) {
      const item = await findItem(read, id);
      if (!item || !mayOpenFiles(read, item)) return false;
      return item.subjectType === "user" ? "personal" : true;
    },
  },
};
