import type { Firm, OwnWork } from "@tjd/core/contracts/workset";
import type { Read } from "../http/context";
import { hook } from "../http/hook";

/** A feature's slice of a driver's own work. */
export const ownWorkSlice = hook<[read: Read], Partial<OwnWork>>();
/** Its slice of the firm's cached records. Everyone in the firm, drivers too, shares one copy. */
export const firmSlice = hook<[read: Read], Partial<Firm>>();
/** A slice of those records that depends on who asks. */
export const callersFirmSlice = hook<[read: Read], Partial<Firm>>();
