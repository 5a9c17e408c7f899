import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { PartnerLink, PartnerLinkQuery } from "@tjd/core/contracts/partners";
import { otherFirm, type LinkStatus } from "@tjd/core/partners/links";
import { iso } from "@tjd/core/time/iso";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { insertIfNew } from "../db/insert";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row, Schema } from "../db/schema";
import type { Read, Scope } from "../http/context";

type LinkRow = Row<"partnerLinks">;

export interface PartnerColumns {
  partnerName: string;
  partnerAbn: string;
}

type Between = Pick<LinkRow, "id" | "fromOrgId" | "toOrgId" | "createdAt" | "changedAt">;

export const pairOf = (one: string, other: string): string => [one, other].sort().join(" ");

export const involves = (orgId: string): RawBuilder<boolean> =>
  sql`("fromOrgId" = ${orgId} or "toOrgId" = ${orgId})`;

/** The id of the other firm in a link or an offer. */
export const partnerOf = (orgId: string): RawBuilder<string> =>
  sql`case when "fromOrgId" = ${orgId} then "toOrgId" else "fromOrgId" end`;

/** What links and offers have in common, as one of their two firms sees it. */
export function presentBetween(
  row: Between & PartnerColumns,
  orgId: string,
): Omit<PartnerLink, "status"> {
  const { id, fromOrgId, toOrgId } = row;
  return {
    id,
    fromOrgId,
    toOrgId,
    partner: { id: otherFirm(row, orgId), name: row.partnerName, abn: row.partnerAbn },
    createdAt: iso(row.createdAt),
    changedAt: iso(row.changedAt),
  };
}

/** A dispatcher sees only the active ones, to offer jobs over. */
function visibleLinks({
  db,
  caller,
}: Read): SelectQueryBuilder<Schema, "partnerLinks" | "organisations", LinkRow & PartnerColumns> {
  const links = db
    .selectFrom("partnerLinks")
    .innerJoin("organisations", (join) => join.on("organisations.id", "=", partnerOf(caller.orgId)))
    .selectAll("partnerLinks")
    .select(["name as partnerName", "abn as partnerAbn"])
    .where(involves(caller.orgId));
  return can(caller, "administer") ? links : links.where("status", "=", "active");
}

function presentLink(row: LinkRow & PartnerColumns, orgId: string): PartnerLink {
  return { ...presentBetween(row, orgId), status: row.status };
}

export async function findLink(read: Read, id: string): Promise<PartnerLink | undefined> {
  const row = await visibleLinks(read).where("partnerLinks.id", "=", id).executeTakeFirst();
  return row && presentLink(row, read.caller.orgId);
}

export function listLinks(
  read: Read,
  query: z.output<typeof PartnerLinkQuery>,
): Promise<Page<PartnerLink>> {
  let links = visibleLinks(read);
  if (query.status) links = links.where("status", "=", query.status);
  const order = { by: "partnerLinks.createdAt", direction: "desc" } as const;
  return readPage(links, order, query, (row) => presentLink(row, read.caller.orgId));
}

/** The pending or active link between two firms. */
export function liveLinkBetween(db: Db, one: string, other: string): Promise<LinkRow | undefined> {
  return db
    .selectFrom("partnerLinks")
    .selectAll()
    .where("pair", "=", pairOf(one, other))
    .where(sql<boolean>`"status" in ('pending', 'active')`)
    .executeTakeFirst();
}

export function firmWithCode(
  db: Db,
  code: string,
): Promise<{ id: string; name: string } | undefined> {
  return db
    .selectFrom("organisations")
    .select(["id", "name"])
    .where("code", "=", code)
    .executeTakeFirst();
}

export async function countPartners(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom("partnerLinks")
    .select((rows) => rows.fn.countAll<number>().as("count"))
    .where(involves(orgId))
    .where("status", "=", "active")
    .executeTakeFirstOrThrow();
  return count;
}

/** False when the id is taken, or the pair has a live link already. */
export function insertLink(db: Db, link: NewRow<"partnerLinks">): Promise<boolean> {
  return insertIfNew(db, "partnerLinks", [link]);
}

export async function setLinkStatus(
  { db, now }: Scope,
  id: string,
  status: LinkStatus,
): Promise<void> {
  await db
    .updateTable("partnerLinks")
    .set({ status, changedAt: now })
    .where("id", "=", id)
    .execute();
}
