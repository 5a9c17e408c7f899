import { Firm, OwnWork } from "@tjd/core/contracts/workset";
import { dateIn } from "@tjd/core/time/calendar";
import { callerHolds } from "../http/answer";
import type { Read } from "../http/context";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { readConsistently } from "../http/transact";
import { pullVersionOf } from "./queries";

function gather<Whole>(outer: Read, part: "ownWork" | "firm"): Promise<Whole> {
  return readConsistently(outer, async (read) => {
    const whole = {};
    for (const feature of read.env.features) Object.assign(whole, await feature[part]?.(read));
    return whole as Whole;
  });
}

/** The date is part of it, as the pull's windows move each day. It is read before the body. */
async function versionOf(read: Read, id: string): Promise<string> {
  return `${id} ${dateIn(read.caller.timezone, read.now)} ${await pullVersionOf(read.db, id)}`;
}

export const workset: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/me/workset",
      summary: "The driver's own work, as the device caches it",
      access: ["drive"],
      answer: OwnWork,
      async handle(read, { reply }) {
        const versions = [await versionOf(read, read.caller.id)];
        for (const { ownWorkStamp } of read.env.features)
          if (ownWorkStamp) versions.push(await ownWorkStamp(read));
        return callerHolds(reply, versions.join())
          ? reply.code(304).send()
          : gather<OwnWork>(read, "ownWork");
      },
    }),
    route({
      method: "GET",
      url: "/me/firm",
      summary: "The firm's vehicles, templates and inductions, as a device caches them",
      access: "signedIn",
      answer: Firm,
      async handle(read, { reply }) {
        const version = `${read.caller.id} ${await versionOf(read, read.caller.orgId)}`;
        return callerHolds(reply, version) ? reply.code(304).send() : gather<Firm>(read, "firm");
      },
    }),
  ],
};
