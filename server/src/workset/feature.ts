import { worksetApi, OwnWork } from "@tjd/core/contracts/workset";
import { dateIn } from "@tjd/core/time/calendar";
import { callerHolds, sendAnswer } from "../http/answer";
import type { Read } from "../http/context";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { firmAnswer, gather } from "./gather";
import { pullVersionOf } from "./queries";

/** The date is part of it, as the pull's windows move each day. It is read before the body. */
async function versionOf(read: Read, id: string): Promise<string> {
  return `${id} ${dateIn(read.caller.timezone, read.now)} ${await pullVersionOf(read.db, id)}`;
}

export const workset: Feature = {
  routes: [
    route(worksetApi.ownWork, {
      access: ["drive"],
      async handle(read, { reply }) {
        const versions = [await versionOf(read, read.caller.id)];
        for (const { ownWorkStamp } of read.env.features)
          if (ownWorkStamp) versions.push(await ownWorkStamp(read));
        return callerHolds(reply, versions.join())
          ? reply.code(304).send()
          : gather<OwnWork>(read, "ownWork");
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
