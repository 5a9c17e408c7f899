import { z } from "zod";
import { Done, IsoTime } from "./common";
import type { Endpoints } from "./endpoint";

/** The time-driven work, such as fatigue alerts, of the process that answers. */
export const SweepHealth = z.object({
  state: z.enum(["starting", "ok", "late", "failing"]),
  finishedAt: IsoTime.nullable(),
  failedAt: IsoTime.nullable(),
});
export type SweepHealth = z.infer<typeof SweepHealth>;

export const serverApi = {
  health: {
    method: "GET",
    path: "/health",
    summary: "Whether the server can reach its database, and how its sweep is going",
    answer: Done.extend({ sweep: SweepHealth }),
  },
  describe: {
    method: "GET",
    path: "/openapi.json",
    summary: "This description of the API",
  },
} as const satisfies Endpoints;
