import type { Subject } from "../alerts/causes";
import { firmOf } from "../db/names";
import type { Row } from "../db/schema";

type Sent = { fromName: string };
export type LinkFacts = Row<"partnerLinks"> & Sent;
export type OfferFacts = Row<"jobOffers"> & Sent & Pick<Row<"jobs">, "number" | "customer">;

const FROM_NAME = firmOf("fromOrgId").as("fromName");

export const LINK: Subject<LinkFacts> = {
  name: "partner link",
  watches: { partnerLinks: { columns: ["status"] } },
  load: (db, ids) =>
    db.selectFrom("partnerLinks").selectAll().select(FROM_NAME).where("id", "in", ids).execute(),
};

export const OFFER: Subject<OfferFacts> = {
  name: "offer",
  watches: { jobOffers: { columns: ["status"] } },
  load: (db, ids) =>
    db
      .selectFrom("jobOffers")
      .innerJoin("jobs", "jobs.id", "jobId")
      .selectAll("jobOffers")
      .select(["jobs.number", "jobs.customer", FROM_NAME])
      .where("jobOffers.id", "in", ids)
      .execute(),
};
