import { CaptureFacts } from "@tjd/core/contracts/media";
import { LIMITS } from "@tjd/core/limits";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { FastifyRequest } from "fastify";
import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { leftoverSweeper } from "./leftovers";

/** Room for the multipart boundaries and the `facts` field. */
const ENVELOPE_BYTES = 64 * 1024;

export const sweepSpooledUploads = leftoverSweeper([tmpdir()], /^tjd-upload-[\da-f-]{36}$/);

export interface Received {
  path: string;
  bytes: number;
  facts: CaptureFacts;
}

function readFacts(sent: unknown, filename: string): CaptureFacts | Refusal {
  try {
    const facts: unknown = typeof sent === "string" ? JSON.parse(sent) : sent;
    return CaptureFacts.parse(Object.assign({ name: filename }, facts));
  } catch {
    return atField(
      "facts",
      refuse("invalid_input", "facts: Must be JSON of name, takenAt, position and source"),
    );
  }
}

// The plugin's own `saveRequestFiles` logs an error for every upload that a dead spot cuts off.
async function spool(request: FastifyRequest, path: string): Promise<Received | Refusal> {
  let upload: { filename: string; bytes: number } | undefined;
  let sentFacts: unknown;
  for await (const part of request.parts()) {
    if (part.type === "field") {
      if (part.fieldname === "facts") sentFacts = part.value;
      continue;
    }
    await pipeline(part.file, createWriteStream(path, { flags: "wx", mode: 0o600 }));
    // The parser does not always throw when it cuts a file at the limit.
    if (part.file.truncated) return refuse("file_too_large");
    if (part.fieldname === "file") upload = { filename: part.filename, bytes: part.file.bytesRead };
  }
  if (!upload) return refuse("file_required");
  const facts = readFacts(sentFacts, upload.filename);
  return isRefusal(facts) ? facts : { path, bytes: upload.bytes, facts };
}

function refusalFor(error: NodeJS.ErrnoException): Refusal {
  // A failed system call is our disk's fault, and the device must try again.
  if (error.syscall) throw error;
  return refuse(error.code === "FST_REQ_FILE_TOO_LARGE" ? "file_too_large" : "file_required");
}

/** Lends `keep` an upload as a temporary file, so that many slow uploads at once hold no memory. */
export async function receiveUpload<Kept>(
  request: FastifyRequest,
  keep: (received: Received) => Promise<Kept>,
): Promise<Kept | Refusal> {
  if (!request.isMultipart()) return refuse("file_required");
  if (Number(request.headers["content-length"]) > LIMITS.fileBytes + ENVELOPE_BYTES)
    return refuse("file_too_large");

  const path = join(tmpdir(), `tjd-upload-${randomUUID()}`);
  try {
    const received = await spool(request, path).catch(refusalFor);
    return isRefusal(received) ? received : await keep(received);
  } finally {
    await rm(path, { force: true });
  }
}
