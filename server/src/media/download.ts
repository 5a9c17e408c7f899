import { refuse, type Refusal } from "@tjd/core/refusals";
import type { FastifyReply } from "fastify";
import { audit } from "../audit/audit";
import { callerHolds } from "../http/answer";
import type { Read } from "../http/context";
import { readableFiles } from "./access";
import { storedName, type FileSize } from "./stored-names";

export async function sendFile(
  read: Read,
  reply: FastifyReply,
  key: string,
  size: FileSize,
): Promise<FastifyReply | Refusal> {
  const [found] = await readableFiles(read, [key]);
  if (!found) return refuse("not_found", "File");
  const { file, personalTo } = found;
  if (file.sha256 === null || file.type === null) return refuse("file_missing");
  if (size === "thumbnail" && file.type === "application/pdf")
    return refuse("not_found", "Thumbnail");

  const name = storedName(file.sha256, size);
  if (personalTo) {
    reply.header("cache-control", "no-store");
    const opening = { action: "opened", subjectKind: personalTo.kind, subjectId: personalTo.id };
    if (size === "full")
      await audit(read, { ...opening, after: { fileKey: key, fileName: file.name } });
  } else if (callerHolds(reply, name)) {
    return reply.code(304).send();
  }

  const stream = await read.env.files.open(name);
  if (!stream) throw new Error(`The file store has lost ${name}`);
  if (size === "full") reply.header("content-length", file.bytes);
  return reply.type(size === "full" ? file.type : "image/jpeg").send(stream);
}
