import {
  ReadBackRequestFacts,
  ReadBackRequestQuery,
  IssuedReadBackCode,
  NewReadBackCode,
} from "@tjd/core/contracts/read-back";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { issueCode, readBackKeyOf, readRequest } from "./service";

export const readBack: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/code-requests",
      summary: "What a driver's request number asks for",
      access: ["decide"],
      query: ReadBackRequestQuery,
      answer: ReadBackRequestFacts,
      handle: (read, { query }) => readRequest(read, query),
    }),
    writeRoute({
      method: "POST",
      url: "/codes",
      summary: "Issue the read-back code for a driver's request number",
      access: ["decide"],
      body: NewReadBackCode,
      answer: IssuedReadBackCode,
      handle: (write, { body }) => issueCode(write, body),
    }),
  ],
  ownWork: async ({ env, caller }) => ({ readBackKey: readBackKeyOf(env, caller.id) }),
};
