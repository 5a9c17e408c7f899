import type { Firm, OwnWork } from "@tjd/core/contracts/workset";
import type { Db } from "@tjd/server/db/schema";
import type { Person } from "@tjd/server/testing/person";
import { deepStrictEqual, equal, ok } from "node:assert/strict";
import { deliver } from "@/sync/operations/deliveries";
import { hasMissingFile, needsAttention } from "@/sync/outbox/item";
import type { Action } from "./actions";
import { logIn } from "./depot";
import { Ledger } from "./ledger";
import type { Phone } from "./phone";

export const labelOf = ({ kind, at }: Action): string => `${kind} at ${at}`;

export interface Ending {
  db: Db;
  driver: Person;
  phone: Phone;
  /** Every action that the device said it had saved. */
  saved: Action[];
  /** The jobs that the office changed under the driver. Nothing else may be refused. */
  changedJobs?: ReadonlySet<string>;
  /** Those with a conflict that it has settled, whose refused items leave the outbox. */
  settledJobs?: ReadonlySet<string>;
  /** The times of refused records that the evidence lists as applied since. */
  appliedLate?: ReadonlySet<number>;
  /** The keys of files that the server cannot take. */
  badFiles?: ReadonlySet<string>;
}

/** Throws unless every action was applied exactly once or is parked in view. Counts the parked. */
export async function judge({
  db,
  driver,
  phone,
  saved,
  changedJobs,
  settledJobs,
  appliedLate,
  badFiles,
}: Ending): Promise<number> {
  const { items, workset, unreadable } = phone.app.state;
  const ledger = new Ledger(db, driver.id);
  const attached = await ledger.attachedFiles();
  const inView = new Map(items.map((item) => [item.label, item]));

  for (const action of saved) {
    const label = labelOf(action);
    const item = inView.get(label);
    ok(!item || needsAttention(item), `${label} is stuck: ${item?.state}, ${item?.reason}`);
    const copies = await ledger.copiesOf(action.kind, action.at);
    const isApplied = appliedLate?.has(action.at) ?? false;
    const settled =
      !item && copies.refused > 0 && (isApplied || settledJobs?.has(action.jobId ?? ""));
    const parked = settled || item?.state === "refused";
    const conflicts = action.operation === deliver ? 1 : 0;
    const wanted = parked
      ? { applied: isApplied ? 1 - conflicts : 0, refused: 1, conflicts }
      : { applied: 1, refused: 0, conflicts: 0 };
    const outcome = parked ? `parked (${item?.reason ?? "since settled"})` : "sent";
    deepStrictEqual(
      copies,
      wanted,
      `${label} was ${outcome}, but the server has ${JSON.stringify(copies)}`,
    );
    ok(!parked || changedJobs?.has(action.jobId ?? ""), `${label} was ${outcome} for no cause`);
    ok(!isApplied || !item || hasMissingFile(item), `${label} has applied, but shows as refused`);

    for (const { key } of action.operation.files?.(action.payload) ?? []) {
      const bad = badFiles?.has(key);
      equal(attached.get(key), bad ? "missing" : "stored", `${label} lacks a file on the server`);
      ok(
        !bad || settled || (item && hasMissingFile(item)),
        `${label} does not show its missing file`,
      );
      ok(!item || phone.files.has(key), `${label} is parked without its file`);
    }
    inView.delete(label);
  }

  deepStrictEqual([...inView.keys()], [], "The outbox holds something that the driver never saved");
  equal(unreadable, 0);
  // The phone has long since used up the tokens that the driver was given.
  driver.session = await logIn(driver);
  const own = await driver.get<OwnWork>("/me/workset");
  // Where the log starts moves with the clock alone, which is no reason to send the pull again.
  own.fatigue.from = workset!.fatigue.from;
  deepStrictEqual(workset, { ...own, ...(await driver.get<Firm>("/me/firm")) });
  return items.length;
}
