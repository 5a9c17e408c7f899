import { heldWorkApi } from "@tjd/core/contracts/held-work";
import { checkReactivation } from "../accounts/people";
import type { Feature } from "../http/feature";
import { holdForOffice } from "../http/hold";
import { route, type Route } from "../http/route";
import { fileReader } from "../media/access";
import { decideHeldRecords } from "./decide";
import {
  checkNothingHeld,
  HELD_RECORD,
  holdRecord,
  listHeldRecords,
  mayReadHeldFiles,
} from "./records";

/** An accepted record goes through the route that it was sent to, which is one of `everyRoute`. */
export function heldWork(everyRoute: () => Route[]): Feature {
  return {
    routes: [
      route(heldWorkApi.list, {
        access: ["comply"],
        handle: (read, { query }) => listHeldRecords(read, query),
      }),
      route(heldWorkApi.decide, {
        access: ["comply"],
        handle: (read, { body }) => decideHeldRecords(read, everyRoute(), body),
      }),
    ],
    hooks: [
      holdForOffice.register(holdRecord),
      checkReactivation.register(checkNothingHeld),
      fileReader(HELD_RECORD, mayReadHeldFiles),
    ],
  };
}
