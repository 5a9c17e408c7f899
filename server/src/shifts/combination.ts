import type { Combination } from "@tjd/core/loads/voiding";
import type { Write } from "../http/context";
import { hook } from "../http/hook";

/** From `at` the driver is cleared to drive this vehicle, with these trailers. */
export const combinationTaken =
  hook<[write: Write, driverId: string, combination: Combination, at: number]>();
