import { formatAbn } from "@tjd/core/fields/identifiers";
import { formatDateTime } from "@tjd/core/time/format";
import type { FastifyReply } from "fastify";
import { randomUUID } from "node:crypto";
import { open, unlink, writeFile, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { organisationOf } from "../../accounts/organisation-queries";
import type { Read } from "../../http/context";
import { hangUpOf, turnsByFirm } from "../../http/turns";
import type { PdfContent } from "./content";
import { renderPdf } from "./render";

/** Apart, so that a proof never waits for a report of a thousand pages. */
const TURNS = { record: turnsByFirm(2), report: turnsByFirm(2) };

/** A slow reader then holds neither memory nor a turn. The file has no name, so a kill leaves none. */
async function spool(bytes: AsyncIterable<Buffer>): Promise<FileHandle> {
  const path = join(tmpdir(), `tjd-export-${randomUUID()}`);
  const file = await open(path, "wx+", 0o600);
  try {
    await unlink(path);
    await writeFile(file, bytes);
    return file;
  } catch (error) {
    await file.close();
    throw error;
  }
}

/** `fileName` must not hold anything that a user typed. `compose` is called when its turn comes. */
export async function sendPdf(
  { db, caller, now }: Read,
  reply: FastifyReply,
  fileName: string,
  compose: () => Promise<PdfContent> | PdfContent,
  kind: keyof typeof TURNS = "record",
): Promise<FastifyReply> {
  const hangUp = hangUpOf(reply);
  const file = await TURNS[kind](caller.orgId, async () => {
    hangUp.throwIfAborted();
    const { name, abn } = await organisationOf(db, caller.orgId);
    const content = await compose();
    const { zone } = content;
    const letterhead = {
      organisation: `${name} · ABN ${formatAbn(abn)}`,
      byline: `Made by ${caller.name} on ${formatDateTime(zone, now)}. Times are in ${zone}.`,
    };
    return spool(renderPdf(content, letterhead, hangUp));
  });
  const { size } = await file.stat();
  if (hangUp.aborted) await file.close();
  hangUp.throwIfAborted();
  return reply
    .type("application/pdf")
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .header("content-length", size)
    .header("cache-control", "no-store")
    .send(file.createReadStream({ start: 0 }));
}
