import { formatAbn } from "@tjd/core/fields/identifiers";
import { formatDateTime } from "@tjd/core/time/format";
import type { FastifyReply } from "fastify";
import { organisationOf } from "../../accounts/organisation-queries";
import type { Read } from "../../http/context";
import type { PdfContent } from "./content";
import { renderPdf } from "./render";

/** `fileName` must not hold anything that a user typed. */
export async function sendPdf(
  { db, caller, now }: Read,
  reply: FastifyReply,
  fileName: string,
  content: PdfContent,
): Promise<FastifyReply> {
  const { name, abn } = await organisationOf(db, caller.orgId);
  const { zone } = content;
  const bytes = await renderPdf(content, {
    organisation: `${name} · ABN ${formatAbn(abn)}`,
    byline: `Made by ${caller.name} on ${formatDateTime(zone, now)}. Times are in ${zone}.`,
  });
  return reply
    .type("application/pdf")
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .header("cache-control", "no-store")
    .send(bytes);
}
