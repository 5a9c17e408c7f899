import { BUILT_IN_CHECKLISTS } from "@tjd/core/checklists/built-in";
import { sql } from "kysely";
import { firmOf, nameOf, regoOf } from "../../db/names";
import type { Read } from "../../http/context";
import { asChecked } from "../../loads/queue-queries";
import { column, columnsOf, whether, type Source, type Sql } from "./source";

const ofProof = (name: string): Sql =>
  sql`(select ${sql.ref(name)} from proofs where proofs.id = j."proofId")`;

/** Nothing once the job has gone back to its owner, when the reader may no longer see it. */
const ofJob = ({ caller }: Read, jobId: string, name: string): Sql =>
  sql`(select ${sql.ref(name)} from jobs where jobs.id = ${sql.ref(jobId)}
    and ${caller.orgId} in ("ownerOrgId", "assigneeOrgId"))`;

const ofDecision = (value: Sql): Sql =>
  sql`(select ${value} from "loadDecisions" d
    where d."checkId" = c.id and "outcome" in ('approved', 'rejected'))`;

export function jobs({ caller: { orgId } }: Read): Source<"jobs"> {
  const deliveredAt = sql`(case when j.status = 'delivered' then j."finishedAt" end)`;
  return {
    from: sql`jobs j`,
    scopes: [
      sql`j."assigneeOrgId" = ${orgId}`,
      sql`j."ownerOrgId" = ${orgId} and j."ownerOrgId" <> j."assigneeOrgId"`,
    ],
    key: [column("j.windowStart"), column("j.id")],
    rangeColumns: { deliveredAt: column("j.finishedAt") },
    fields: {
      ...columnsOf("j", "number", "status", "customer", "reference", "windowStart", "windowEnd"),
      ...columnsOf("j", "loadDesc", "weightKg", "dangerousGoods", "loadApproval"),
      ...columnsOf("j", "plannedStart", "deliveryProblem", "createdAt"),
      pickup: column("j.pickupAddress"),
      drop: column("j.dropAddress"),
      driver: nameOf("j.driverId", "j.finishedAt"),
      vehicle: regoOf("j.vehicleId", "j.finishedAt"),
      owner: firmOf("j.ownerOrgId", "j.finishedAt"),
      carrier: firmOf("j.assigneeOrgId", "j.finishedAt"),
      deliveredAt,
      late: whether(sql`${deliveredAt} > j."windowEnd"`),
      receiverName: ofProof("receiverName"),
      itemCount: ofProof("itemCount"),
      deliveryNote: ofProof("note"),
      pricingNotes: sql`(case when j."ownerOrgId" = ${orgId} then j."pricingNotes" end)`,
    },
  };
}

/** Of all failures, only a missed change ends in a list. It is no failed item. */
const ONLY_A_MISSED_CHANGE = sql.lit('[{"kind":"booking_changed"%]}]');

export function loadChecks(read: Read): Source<"loadChecks"> {
  return {
    from: sql`"loadChecks" c`,
    scopes: [sql`c."orgId" = ${read.caller.orgId}`],
    key: [column("c.submittedAt"), column("c.id")],
    fields: {
      ...columnsOf("c", "submittedAt", "attempt", "weightKg", "weightSource", "bookedKg"),
      ...columnsOf("c", "dangerousGoods", "state"),
      jobNumber: ofJob(read, "c.jobId", "number"),
      customer: sql`(select ${asChecked("customer", "c.jobVersion")} from jobs where jobs.id = c."jobId")`,
      driver: nameOf("c.driverId", "c.submittedAt", "c.receivedAt"),
      vehicle: regoOf("c.vehicleId", "c.submittedAt", "c.receivedAt"),
      hasFailures: whether(sql`c.failures <> '[]' and c.failures not like ${ONLY_A_MISSED_CHANGE}`),
      route: ofDecision(column("d.route")),
      decidedBy: ofDecision(nameOf("d.byUserId", "d.at", "d.receivedAt")),
      decidedAt: ofDecision(column("d.at")),
      reason: ofDecision(column("d.reason")),
    },
  };
}

export function checklistAnswers(read: Read): Source<"checklistAnswers"> {
  const builtInIds = Object.values(BUILT_IN_CHECKLISTS).map(({ id }) => sql.lit(id));
  const isBuiltIn = sql`r."templateId" in (${sql.join(builtInIds)})`;
  return {
    from: sql`"checklistResponses" r join "checklistAnswers" a on a."responseId" = r.id`,
    scopes: [sql`r."orgId" = ${read.caller.orgId}`],
    // Negated, so that each checklist reads from its top although the newest comes first.
    key: [column("r.submittedAt"), column("r.id"), sql`(-a.position)`],
    fields: {
      ...columnsOf("r", "submittedAt", "kind"),
      builtIn: whether(isBuiltIn),
      // Stored as 1, a built-in list would pass for the firm's first version.
      templateVersion: sql`(case when ${isBuiltIn} then 0 else r."templateVersion" end)`,
      ...columnsOf("a", "critical", "result", "note"),
      driver: nameOf("r.userId", "r.submittedAt"),
      vehicle: regoOf("a.vehicleId", "r.submittedAt"),
      jobNumber: ofJob(read, "r.jobId", "number"),
      item: column("a.text"),
      hasPhotos: whether(sql`a."photoKeys" <> '[]'`),
    },
  };
}
