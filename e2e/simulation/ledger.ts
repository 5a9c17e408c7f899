import type { Db } from "@tjd/server/db/schema";
import { sql } from "kysely";
import type { ActionKind } from "./actions";

interface Place {
  table: string;
  user: string;
  time: string;
  where?: string;
}

const jobEvent: Place = {
  table: "jobEvents",
  user: "byUserId",
  time: "at",
  // Nobody taps "loaded", which follows from an approval.
  where: "kind in ('step', 'declined') and status <> 'loaded'",
};
const proof: Place = {
  table: "proofs",
  user: "byUserId",
  time: "at",
  where: '"refusedReason" is null',
};

const PLACES: Record<ActionKind, Place> = {
  "start shift": { table: "shifts", user: "driverId", time: "startAt" },
  "entered start": { table: "shiftAmendments", user: "driverId", time: "madeAt" },
  "end shift": { table: "shiftEvents", user: "byUserId", time: "at", where: "kind = 'closed'" },
  "corrected end": { table: "shiftAmendments", user: "driverId", time: "madeAt" },
  amendment: {
    table: "workRestEntries",
    user: "driverId",
    time: "madeAt",
    where: "source = 'amended'",
  },
  "trailer swap": {
    table: "shiftEvents",
    user: "byUserId",
    time: "at",
    where: "kind = 'trailers_changed'",
  },
  "work or rest": {
    table: "workRestEntries",
    user: "driverId",
    time: "startAt",
    where: "source = 'logged'",
  },
  defect: { table: "defects", user: "openedBy", time: "openedAt" },
  "job step": jobEvent,
  decline: jobEvent,
  "load check": { table: "loadChecks", user: "driverId", time: "submittedAt" },
  "read-back code": { table: "codeApprovals", user: "driverId", time: "at" },
  delivery: proof,
  "short delivery": proof,
  "could not deliver": { table: "failedDeliveries", user: "byUserId", time: "at" },
};

const REFUSED: Place = { table: "refusedRecords", user: "userId", time: "at" };
const CONFLICTS: Place = { ...proof, where: '"refusedReason" is not null' };

interface Copies {
  applied: number;
  /** Recorded, but not applied. */
  refused: number;
  /** Proofs of delivery that wait for a dispatcher. */
  conflicts: number;
}

/**
 * What the server holds of one driver's work, read straight from its tables. Records are found by
 * their original time, so a copy under another id counts too, and one with a changed time does not.
 */
export class Ledger {
  private readonly read = new Map<Place, Promise<number[]>>();

  constructor(
    private readonly db: Db,
    private readonly driverId: string,
  ) {}

  async copiesOf(kind: ActionKind, at: number): Promise<Copies> {
    const countIn = async (place: Place): Promise<number> =>
      (await this.timesIn(place)).filter((time) => time === at).length;
    return {
      applied: await countIn(PLACES[kind]),
      refused: await countIn(REFUSED),
      conflicts: await countIn(CONFLICTS),
    };
  }

  /** The driver's files that belong to a record, and whether each is only a placeholder. */
  async attachedFiles(): Promise<Map<string, "stored" | "missing">> {
    const rows = await this.db
      .selectFrom("media")
      .innerJoin("attachments", "attachments.key", "media.key")
      .select(["media.key", "sha256"])
      .where("uploaderId", "=", this.driverId)
      .execute();
    return new Map(rows.map(({ key, sha256 }) => [key, sha256 ? "stored" : "missing"]));
  }

  private timesIn(place: Place): Promise<number[]> {
    const { table, user, time, where = "true" } = place;
    const times =
      this.read.get(place) ??
      sql<{ at: number }>`
        with "codeApprovals" as (
          select "driverId", at from "loadDecisions"
          join "loadChecks" on "loadChecks".id = "checkId" where route = 'code')
        select ${sql.id(time)} as "at" from ${sql.id(table)}
        where ${sql.id(user)} = ${this.driverId} and ${sql.raw(where)}`
        .execute(this.db)
        .then(({ rows }) => rows.map(({ at }) => at));
    this.read.set(place, times);
    return times;
  }
}
