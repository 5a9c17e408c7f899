import { schedulerApi } from "@tjd/core/contracts/scheduler";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { previewAssignment } from "./assignment";
import { readBoard } from "./board";

export const scheduler: Feature = {
  routes: [
    route(schedulerApi.board, {
      access: ["watch"],
      handle: (read, { query }) => readBoard(read, query),
    }),
    route(schedulerApi.checkAssignment, {
      access: ["watch"],
      handle: (read, { query }) => previewAssignment(read, query),
    }),
  ],
};
