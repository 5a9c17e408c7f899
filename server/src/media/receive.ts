import type { MultipartValue } from "@fastify/multipart";
import { CaptureFacts } from "@tjd/core/contracts/media";
import { LIMITS } from "@tjd/core/limits";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { FastifyRequest } from "fastify";

/** Room for the multipart boundaries and the `facts` field. */
const ENVELOPE_BYTES = 64 * 1024;

export interface Received {
  /** A temporary file, removed once the request has been answered. */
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

/** Spools an upload to disk, so that many slow uploads at once hold no memory. */
export async function receiveUpload(request: FastifyRequest): Promise<Received | Refusal> {
  if (!request.isMultipart()) return refuse("file_required");
  if (Number(request.headers["content-length"]) > LIMITS.fileBytes + ENVELOPE_BYTES) {
    return refuse("file_too_large");
  }

  try {
    const { files, values } = await request.saveRequestFiles();
    const upload = files.find(({ fieldname }) => fieldname === "file");
    if (!upload) return refuse("file_required");
    // The parser does not always throw when it cuts a file at the limit.
    if (upload.file.truncated) return refuse("file_too_large");
    const facts = readFacts((values.facts as MultipartValue | undefined)?.value, upload.filename);
    return isRefusal(facts)
      ? facts
      : { path: upload.filepath, bytes: upload.file.bytesRead, facts };
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    // A failed system call is our disk's fault, and the device must try again.
    if (syscall) throw error;
    return refuse(code === "FST_REQ_FILE_TOO_LARGE" ? "file_too_large" : "file_required");
  }
}
