import type { Firm, OwnWork } from "@tjd/core/contracts/workset";
import type { FileAccess } from "../media/access";
import type { Read, Scope, Write } from "./context";
import type { Route } from "./route";

/** All that one feature adds to the server. */
export interface Feature {
  routes: Route[];
  /** Time-driven work. Every process runs it again and again, so it must be safe to repeat. */
  sweep?: (scope: Scope) => Promise<void>;
  /** Its slice of a driver's own work. */
  ownWork?: (read: Read) => Promise<Partial<OwnWork>>;
  /** Changes whenever that slice does, for changes that do not call `changed.driver`. */
  ownWorkStamp?: (read: Read) => Promise<string>;
  /** Its slice of the firm's cached records. Everyone in the firm, drivers too, shares one copy. */
  firm?: (read: Read) => Promise<Partial<Firm>>;
  /** A slice of those records that depends on who asks. */
  firmForCaller?: (read: Read) => Promise<Partial<Firm>>;
  /** By kind of record that files attach to: may the caller read this one's files? */
  fileReaders?: Record<string, (read: Read, subjectId: string) => Promise<FileAccess>>;
  onUserDeactivated?: (write: Write, userId: string) => Promise<void>;
}
