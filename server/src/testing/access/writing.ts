import type { RefusalCode } from "@tjd/core/refusals";
import { iso } from "@tjd/core/time/iso";
import type { JobFirm } from "../../jobs/test-firm";
import type { Person } from "../person";
import type { ActorName } from "./cast";

export interface Request {
  /** The path's parameter. */
  id?: string;
  body?: object;
}

export interface Stage extends JobFirm {
  /** Who is to send the request, and so uploads its files. */
  by: Person;
  /** The admin of a linked firm. */
  linked: Person;
}

export interface Writing {
  /** Exactly the people whose request succeeds. */
  writers: ActorName[];
  /** Sets up fresh records in the writer's firm, and names every one that the route can take. */
  prepare(stage: Stage): Promise<Request> | Request;
  /** A refusal that stops someone else, besides 401, 403 and 404. */
  stoppedBy?: RefusalCode;
  /** Fields in which another firm's id is stored unread, and has no effect on that firm. */
  inert?: string[];
}

export const nowOf = ({ by }: Stage): string => iso(by.site.now());
