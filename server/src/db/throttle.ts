import { MINUTE } from "@tjd/core/time/units";
import { sql } from "kysely";
import type { Scope } from "../http/context";

interface Allowance {
  tries: number;
  /** How long tries are remembered, and how long the pause lasts once they are used up. */
  withinMs: number;
}

interface Try {
  /** The minutes to wait, or 0 to go ahead. */
  waitMin: number;
  /** It may go ahead, and starts the pause. */
  isLast: boolean;
}

/** Counts one try, across every process. */
export async function spendTry({ db, now }: Scope, id: string, allowance: Allowance): Promise<Try> {
  const freshReset = now + allowance.withinMs;
  const hasLapsed = sql`"throttles"."resetsAt" <= ${now}`;
  const isLastTry = sql`"throttles"."tries" + 1 = ${allowance.tries}`;
  const { tries, resetsAt } = await db
    .insertInto("throttles")
    .values({ id, tries: 1, resetsAt: freshReset })
    .onConflict((clash) =>
      clash.column("id").doUpdateSet({
        tries: sql`case when ${hasLapsed} then 1 else "throttles"."tries" + 1 end`,
        resetsAt: sql`case when ${hasLapsed} or ${isLastTry} then ${freshReset} else "throttles"."resetsAt" end`,
      }),
    )
    .returning(["tries", "resetsAt"])
    .executeTakeFirstOrThrow();
  const waitMin = tries > allowance.tries ? Math.ceil((resetsAt - now) / MINUTE) : 0;
  return { waitMin, isLast: tries === allowance.tries };
}

export async function forgiveTries({ db }: Scope, id: string): Promise<void> {
  await db.deleteFrom("throttles").where("id", "=", id).execute();
}

export async function dropLapsedTries({ db, now }: Scope): Promise<void> {
  await db.deleteFrom("throttles").where("resetsAt", "<=", now).execute();
}
