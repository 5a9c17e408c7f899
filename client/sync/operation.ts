import type { Firm, OwnWork } from "@tjd/core/contracts/workset";
import type { Api } from "./api/api";
import type { Call } from "./api/call";
import type { StoredFile } from "./stored-file";

/** Everything a driver's device holds: both parts of the pull, side by side. */
export type Workset = OwnWork & Firm;

/**
 * One kind of thing that a driver does. The payload is stored as JSON and may be sent weeks later,
 * so it carries its own record id and time, and every function here depends on it alone.
 */
export interface Operation<Payload = unknown> {
  /** Stored with each item for good: a payload of a new shape needs a new name. */
  name: `${string}.v${number}`;
  request(payload: Payload): Call;
  /** Items with one subject, such as `job:<id>`, reach the server in the order they were made. */
  subject(payload: Payload): string;
  /** Other subjects whose earlier items must arrive first. This item does not hold those back. */
  after?(payload: Payload): string[];
  /** Uploaded before the request is sent. */
  files?(payload: Payload): StoredFile[];
  /**
   * What the driver sees until the server's own answer has been pulled. A reply can be lost, so
   * this must leave alone a workset that already holds the write. It never mutates its input.
   */
  apply(workset: Workset, payload: Payload): Workset;
  /**
   * For a refused record that can be decided or applied later: asks whether it has been. With no
   * `hasNews`, nothing has been sent or pulled since it was last asked.
   */
  isSettled?(api: Api, payload: Payload, hasNews: boolean): Promise<boolean>;
  /** Raised by the app rather than by a tap, and so left out of the pending count. */
  automatic?: boolean;
}

export function defineOperation<Payload>(operation: Operation<Payload>): Operation<Payload> {
  return operation;
}
