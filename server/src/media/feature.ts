import { mediaApi } from "@tjd/core/contracts/media";
import { stepsApart } from "../http/apart";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { readableFiles } from "./access";
import { sendFile } from "./download";
import { sweepLooseFiles } from "./loose-files";
import { presentFile } from "./queries";
import { receiveUpload, sweepSpooledUploads } from "./receive";
import { keyFor, markMissing, storeUpload } from "./upload";

export const media: Feature = {
  routes: [
    route(mediaApi.upload, {
      access: "signedIn",
      takesOutbox: true,
      handle(read, { request }) {
        const key = keyFor(read.caller.id, request.headers["idempotency-key"]?.toString());
        return receiveUpload(request, (received) => storeUpload(read, key, received));
      },
    }),
    route(mediaApi.markMissing, {
      access: "signedIn",
      takesOutbox: true,
      handle: (read, { body }) => markMissing(read, body.key, body.reason),
    }),
    route(mediaApi.listFacts, {
      access: "signedIn",
      async handle(read, { query }) {
        const found = await readableFiles(read, query.keys);
        return { items: found.map(({ file }) => presentFile(file)), nextCursor: null };
      },
    }),
    route(mediaApi.download, {
      access: "signedIn",
      handle: (read, { params, reply }) => sendFile(read, reply, params.key, "full"),
    }),
    route(mediaApi.thumbnail, {
      access: "signedIn",
      handle: (read, { params, reply }) => sendFile(read, reply, params.key, "thumbnail"),
    }),
  ],
  sweep: stepsApart(
    sweepSpooledUploads,
    async ({ env }) => env.files.sweepLeftovers?.(),
    sweepLooseFiles,
  ),
};
