import {
  FileFacts,
  FileFactsQuery,
  FileParams,
  MissingFile,
  MissingFileRequest,
  UploadedFile,
} from "@tjd/core/contracts/media";
import { pageOf } from "@tjd/core/contracts/common";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { readableFiles } from "./access";
import { sendFile } from "./download";
import { presentFile } from "./queries";
import { receiveUpload } from "./receive";
import { keyFor, markMissing, storeUpload } from "./upload";

/** Lets a deactivated user's device finish its outbox. The record that names the file is dated. */
const capturedAt = (): number => 0;

export const media: Feature = {
  routes: [
    route({
      method: "POST",
      url: "/media",
      summary: "Upload a JPEG, PNG or PDF of up to 10 MB, in the multipart field `file`",
      access: "signedIn",
      answer: UploadedFile,
      capturedAt,
      handle(read, { request }) {
        const key = keyFor(read.caller.id, request.headers["idempotency-key"]?.toString());
        return receiveUpload(request, (received) => storeUpload(read, key, received));
      },
    }),
    route({
      method: "POST",
      url: "/missing-media",
      summary: "Stand in for a file that could not be uploaded; one later upload may fill it",
      access: "signedIn",
      body: MissingFileRequest,
      answer: MissingFile,
      capturedAt,
      handle: (read, { body }) => markMissing(read, body.key, body.reason),
    }),
    route({
      method: "GET",
      url: "/media",
      summary: "The facts of the named files that the caller may read",
      access: "signedIn",
      query: FileFactsQuery,
      answer: pageOf(FileFacts),
      async handle(read, { query }) {
        const found = await readableFiles(read, query.keys);
        return { items: found.map(({ file }) => presentFile(file)), nextCursor: null };
      },
    }),
    route({
      method: "GET",
      url: "/media/:key",
      summary: "A file, exactly as it was uploaded",
      access: "signedIn",
      params: FileParams,
      handle: (read, { params, reply }) => sendFile(read, reply, params.key, "full"),
    }),
    route({
      method: "GET",
      url: "/media/:key/thumbnail",
      summary: "A small square JPEG of an image",
      access: "signedIn",
      params: FileParams,
      handle: (read, { params, reply }) => sendFile(read, reply, params.key, "thumbnail"),
    }),
  ],
};
