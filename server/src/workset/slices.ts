import type { Firm, OwnWork } from "@tjd/core/contracts/workset";
import type { Read } from "../http/context";
import { hook } from "../http/hook";

/** A feature's slice of a driver's own work. */
export const ownWorkSlice = hook<[read: Read], Partial<OwnWork>>();
/** Its slice of the firm's cached records. Anyone in the firm may pull it, drivers too. */
export const firmSlice = hook<[read: Read], Partial<Firm>>();
