import { Done } from "./common";
import type { Endpoints } from "./endpoint";

export const serverApi = {
  health: {
    method: "GET",
    path: "/health",
    summary: "Whether the server can reach its database",
    answer: Done,
  },
  describe: {
    method: "GET",
    path: "/openapi.json",
    summary: "This description of the API",
  },
} as const satisfies Endpoints;
