import { readBackApi } from "@tjd/core/contracts/read-back";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { ownWorkSlice } from "../workset/slices";
import { issueCode, readBackKeyOf, readRequest } from "./service";

export const readBack: Feature = {
  routes: [
    route(readBackApi.getRequest, {
      access: ["decide"],
      handle: (read, { query }) => readRequest(read, query),
    }),
    writeRoute(readBackApi.issueCode, {
      access: ["decide"],
      handle: (write, { body }) => issueCode(write, body),
    }),
  ],
  hooks: [
    ownWorkSlice.register(async ({ env, caller }) => ({
      readBackKey: readBackKeyOf(env, caller.id),
    })),
  ],
};
