import { CodeRequestFacts, CodeRequestQuery, IssuedCode, NewCode } from "@tjd/core/contracts/codes";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { issueCode, readBackKeyOf, readRequest } from "./service";

export const codes: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/code-requests",
      summary: "What a driver's request number asks for",
      access: ["decide"],
      query: CodeRequestQuery,
      answer: CodeRequestFacts,
      handle: (read, { query }) => readRequest(read, query),
    }),
    writeRoute({
      method: "POST",
      url: "/codes",
      summary: "Issue the read-back code for a driver's request number",
      access: ["decide"],
      body: NewCode,
      answer: IssuedCode,
      handle: (write, { body }) => issueCode(write, body),
    }),
  ],
  ownWork: async ({ env, caller }) => ({ readBackKey: readBackKeyOf(env, caller.id) }),
};
