import type { Feature } from "../http/feature";
import { fileReader } from "../media/access";
import { ownWorkSlice } from "../workset/slices";
import { ITEM_SUBJECT } from "./changes";
import { findItem, mayOpenFiles, ownDocuments } from "./queries";
import { complianceRoutes } from "./routes";

export const compliance: Feature = {
  routes: complianceRoutes,
  hooks: [
    ownWorkSlice.register(async (read) => ({ documents: await ownDocuments(read) })),
    fileReader(ITEM_SUBJECT, async (read, id) => {
      const item = await findItem(read, id);
      if (!item || !mayOpenFiles(read, item)) return false;
      return item.subjectType === "user" ? "personal" : true;
    }),
  ],
};
