import { worksetApi } from "@tjd/core/contracts/workset";
import type { Read } from "../http/context";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { readConsistently } from "../http/transact";
import { firmSlice, ownWorkSlice } from "./slices";

/** Read afresh for each pull. Its ETag is the hash of its body, so no write has to announce itself. */
async function gather<Whole>(
  read: Read,
  slices: (read: Read) => Promise<Partial<Whole>[]>,
): Promise<Whole> {
  return Object.assign({}, ...(await readConsistently(read, slices)));
}

export const workset: Feature = {
  routes: [
    route(worksetApi.ownWork, { access: ["drive"], handle: (read) => gather(read, ownWorkSlice) }),
    route(worksetApi.firm, { access: "signedIn", handle: (read) => gather(read, firmSlice) }),
  ],
};
