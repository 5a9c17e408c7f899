import {
  AssignmentOutlook,
  AssignmentQuery,
  Board,
  BoardQuery,
} from "@tjd/core/contracts/scheduler";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { previewAssignment } from "./assignment";
import { readBoard } from "./board";

export const scheduler: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/schedule",
      summary: "Up to a week of jobs with their drivers, vehicles and flags, and the drafts",
      access: ["watch"],
      query: BoardQuery,
      answer: Board,
      handle: (read, { query }) => readBoard(read, query),
    }),
    route({
      method: "GET",
      url: "/schedule/check",
      summary: "The flags that an assignment would raise. Nothing is stored",
      access: ["watch"],
      query: AssignmentQuery,
      answer: AssignmentOutlook,
      handle: (read, { query }) => previewAssignment(read, query),
    }),
  ],
};
