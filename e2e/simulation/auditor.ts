import type { RefusedRecord } from "@tjd/core/contracts/audit";
import { equal } from "node:assert/strict";
import type { Action, Moment } from "./actions";
import { checkDeliveredBy, checkPrinted } from "./delivered";
import type { Depot } from "./depot";
import type { Dice } from "./dice";
import { checkOnlyAddedTo } from "./finality";
import type { Office } from "./office";
import { readRecords, type Reading } from "./reader";
import { sightOf, type Sight } from "./sight";
import { checkTruth } from "./truth";

/** Drawing a PDF is slow, so only this share of the proofs is read as one. */
const PRINTED = { ofChangedJobs: 0.5, ofOthers: 0.1 };

/** Watches each tap, and holds all that the API later says of it to what was so. */
export class Auditor {
  private readonly sights: Sight[] = [];
  private last: Reading | undefined;

  constructor(
    private readonly depot: Depot,
    private readonly office: Office,
    private readonly dice: Dice,
    private readonly note: (event: string) => void,
  ) {}

  witness(moment: Moment, action: Action): void {
    this.sights.push(sightOf(moment, action, this.office.names, this.depot.admin.id));
  }

  /** Throws if a record has changed since the last reading, other than by an added entry. */
  async read(): Promise<Reading> {
    const reading = await readRecords(this.depot, this.sights, this.office.changedJobs.size > 0);
    if (this.last) checkOnlyAddedTo(this.last, reading);
    this.last = reading;
    return reading;
  }

  async appliedLate(): Promise<Set<number>> {
    if (this.office.changedJobs.size === 0) return new Set();
    const refused = await this.depot.admin.list<RefusedRecord>("/refused-records");
    return new Set(refused.filter(({ applied }) => applied).map(({ at }) => Date.parse(at)));
  }

  /** For when the outbox has drained. Throws unless each record reads as its maker saw it. */
  async conclude(): Promise<void> {
    const { depot, office, sights } = this;
    const reading = await this.read();
    checkTruth(sights, reading);
    for (const { id, jobId, state } of reading.proofs) {
      equal(state, office.settlements.get(id) ?? state, `A settled proof now reads ${state}`);
      const sight = sights.find((one) => one.id === id);
      if (!sight) continue;
      if (state === "applied" || state === "accepted")
        await checkDeliveredBy(sight, reading, depot.admin);
      const share = office.changedJobs.has(jobId) ? PRINTED.ofChangedJobs : PRINTED.ofOthers;
      if (!this.dice.chance(share)) continue;
      await checkPrinted(sight, depot.owner);
      this.note("proof read as a PDF");
    }
  }
}
