import { worksetApi } from "@tjd/core/contracts/workset";
import { dateIn } from "@tjd/core/time/calendar";
import { callerHolds, sendAnswer } from "../http/answer";
import type { Read } from "../http/context";
import type { Feature } from "../http/feature";
import { pullVersionOf } from "../http/pull-version-queries";
import { route } from "../http/route";
import { firmAnswer, gather } from "./gather";
import { ownWorkSlice } from "./slices";

/** The date is part of it, as the pull's windows move each day. It is read before the body. */
async function versionOf(read: Read, id: string): Promise<string> {
  return `${id} ${dateIn(read.caller.timezone, read.now)} ${await pullVersionOf(read.db, id)}`;
}

export const workset: Feature = {
  routes: [
    route(worksetApi.ownWork, {
      access: ["drive"],
      async handle(read, { reply }) {
        // A driver's base is the organisation's zone unless they have their own.
        const version = `${await versionOf(read, read.caller.id)},${read.caller.timezone}`;
        return callerHolds(reply, version) ? reply.code(304).send() : gather(read, ownWorkSlice);
      },
    }),
    route(worksetApi.firm, {
      access: "signedIn",
      async handle(read, { reply }) {
        const version = await versionOf(read, read.caller.orgId);
        return callerHolds(reply, `${read.caller.id} ${version}`)
          ? reply.code(304).send()
          : sendAnswer(reply, await firmAnswer(read, version));
      },
    }),
  ],
};
