import type { Checklist } from "@tjd/core/checklists/template";
import type { Proof } from "@tjd/core/contracts/deliveries";
import type { JobEdit } from "@tjd/core/contracts/jobs";
import type { QueuedLoad } from "@tjd/core/contracts/loads";
import type { IssuedReadBackCode } from "@tjd/core/contracts/read-back";
import { stands } from "@tjd/core/deliveries/outcomes";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { addPerson } from "@tjd/server/accounts/testing";
import { answerLink } from "@tjd/server/partners/testing";
import type { Person } from "@tjd/server/testing/person";
import type { Method } from "@tjd/server/testing/transport";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { ok } from "node:assert/strict";
import { DAWN, type Depot } from "./depot";
import type { Dice } from "./dice";

/** The job has ended, or has left this firm. */
const TOO_LATE = [404, 409];

/** Gives what it did, or null when there was nothing to do it to. */
type Move = () => Promise<string | null>;

/** The driver's office, and that of the partner whose jobs they carry. Neither waits for signal. */
export class Office {
  /** The name or rego that each person, unit and firm has now. */
  readonly names: Map<string, string>;
  /** Jobs changed in a way that may get a driver's record refused. */
  readonly changedJobs = new Set<string>();
  readonly retimedJobs = new Set<string>();
  readonly settledJobs = new Set<string>();
  /** What was decided on each conflict. */
  readonly settlements = new Map<string, Proof["state"]>();
  private isLinked: boolean;
  /** Makes each new value unlike every one before it. */
  private serial = 0;

  constructor(
    private readonly depot: Depot,
    private readonly dice: Dice,
  ) {
    const { admin, owner, driver, units, jobs } = depot;
    this.isLinked = depot.link !== null;
    this.names = new Map([
      [driver.id, driver.user.name],
      [admin.id, admin.user.name],
      [admin.user.orgId, jobs[0]!.assigneeName],
      [owner.user.orgId, jobs[0]!.ownerName],
      ...units.map(({ id, rego }): [string, string] => [id, rego]),
    ]);
  }

  act(): Promise<string | null> {
    this.serial++;
    const shares: [Move, number][] = [
      [this.editBooking, 6],
      [this.rename, 5],
      [this.publish, 3],
      [this.settle, 3],
      [this.reviewPhotos, 1],
      [this.reassign, 2],
      [this.cancel, 1],
      [this.enterPaperProof, 1],
      [this.revoke, this.isLinked ? 5 : 0],
    ];
    return this.dice.pick(shares.flatMap(([move, share]) => Array<Move>(share).fill(move)))();
  }

  readonly readBack = async (requestNumber: string): Promise<string> => {
    const { admin, driver } = this.depot;
    const request = { driverId: driver.id, requestNumber, note: "Described by phone" };
    return (await admin.post<IssuedReadBackCode>("/codes", request)).code;
  };

  /** Decides a conflict or, with none, adds a note to a proof. */
  readonly settle: Move = async () => {
    const { admin } = this.depot;
    const proofs = await admin.list<Proof>("/proofs-of-delivery");
    const proof = proofs.find(({ state }) => state === "conflict") ?? proofs[0];
    if (!proof) return null;
    const path = `/proofs-of-delivery/${proof.id}`;
    if (proof.state !== "conflict") {
      const noted = await this.attempt(admin, "POST", `${path}/notes`, { text: "Left at dock 2" });
      return noted ? "proof annotated" : null;
    }
    const accept = this.dice.chance(0.6);
    const settlement = { accept, reason: "Rang the receiver" };
    if (!(await this.attempt(admin, "POST", `${path}/settlement`, settlement))) return null;
    if (accept) this.changedJobs.add(proof.jobId);
    this.settledJobs.add(proof.jobId);
    const replaced = accept && proofs.find((one) => one.jobId === proof.jobId && stands(one));
    if (replaced) this.settlements.set(replaced.id, "set_aside");
    this.settlements.set(proof.id, accept ? "accepted" : "set_aside");
    return accept ? "conflict accepted" : "conflict set aside";
  };

  readonly rename: Move = async () => {
    const { admin, owner, driver, units } = this.depot;
    const unit = this.dice.pick(units);
    const firm = this.dice.pick([admin, owner]);
    const [what, by, id, path, field] = this.dice.pick([
      ["driver", admin, driver.id, `/users/${driver.id}`, "name"],
      ["unit", admin, unit.id, `/vehicles/${unit.id}`, "rego"],
      ["firm", firm, firm.user.orgId, "/organisation", "name"],
      ["dispatcher", firm, firm.id, "/me", "name"],
    ] as const);
    const name = `NEW${++this.serial}`;
    await by.patch(path, { [field]: name });
    this.names.set(id, name);
    return `${what} renamed`;
  };

  private readonly editBooking: Move = async () => {
    const { serial } = this;
    const edits: [string, JobEdit][] = [
      ["drop", { drop: { address: `${serial} Moved St, Ipswich QLD` } }],
      ["count", { expectedItemCount: 4 + serial }],
      ["weight", { weightKg: 4_200 + 50 * serial }],
    ];
    const harmless: [string, JobEdit][] = [
      ["customer", { customer: `Customer ${serial}`, reference: `PO-${serial}` }],
      ["window", { windowEnd: iso(DAWN + (8 + serial) * HOUR) }],
    ];
    const edit = this.dice.pick([...edits, ...harmless]);
    const { id } = this.dice.pick(this.depot.jobs);
    if (!(await this.attempt(this.depot.owner, "PATCH", `/jobs/${id}`, edit[1]))) return null;
    if (edits.includes(edit)) this.changedJobs.add(id);
    if (edit[1].windowEnd) this.retimedJobs.add(id);
    return `${edit[0]} edited`;
  };

  private readonly reassign: Move = async () => {
    const { admin, jobs } = this.depot;
    const { id } = this.dice.pick(jobs);
    const plan = {
      driverId: (await addPerson(admin, "driver", { name: `Relief ${this.serial}` })).id,
      // Listed after the depot's own truck under any of its regos, so no shift starts in it.
      vehicleId: (await addVehicle(admin, { rego: `SPARE${this.serial}` })).id,
      assignmentReason: "Closer to the pickup",
    };
    if (!(await this.attempt(admin, "PATCH", `/jobs/${id}`, plan))) return null;
    this.changedJobs.add(id);
    return "job reassigned";
  };

  private readonly cancel: Move = async () => {
    const { id: jobId } = this.dice.pick(this.depot.jobs);
    const event = { jobId, status: "cancelled", reason: "Customer rang" };
    if (!(await this.attempt(this.depot.owner, "POST", "/job-events", event))) return null;
    this.changedJobs.add(jobId);
    return "job cancelled";
  };

  private readonly enterPaperProof: Move = async () => {
    const { id: jobId } = this.dice.pick(this.depot.jobs);
    const proof = { jobId, receiverName: "Pat Paper", note: "From the docket" };
    const { status } = await this.depot.admin.send("POST", "/proofs-of-delivery", proof);
    if (status === 404) return null;
    // One that is refused is kept as a conflict, and changes nothing until it is accepted.
    ok(status === 200 || status === 409, `A paper proof got ${status}`);
    if (status === 200) this.changedJobs.add(jobId);
    return "paper proof entered";
  };

  private readonly reviewPhotos: Move = async () => {
    const { admin } = this.depot;
    const [check] = await admin.list<QueuedLoad>("/load-queue?list=review");
    if (!check) return null;
    await admin.post("/load-photo-reviews", { jobId: check.jobId, checkId: check.id });
    return "photos reviewed";
  };

  /** Rewords every item under its old id, and drops the last. */
  private readonly publish: Move = async () => {
    const { admin } = this.depot;
    const kind = this.dice.pick(["shift", "load"]);
    const current = await admin.get<Checklist>(`/checklist-templates/current?kind=${kind}`);
    const items = current.items
      .slice(0, Math.max(1, current.items.length - 1))
      .map((item) => ({ ...item, text: `${item.id}, wording ${this.serial}` }));
    await admin.post("/checklist-templates", { kind, items });
    return `${kind} checklist published`;
  };

  private readonly revoke: Move = async () => {
    const { admin, owner, link, jobs } = this.depot;
    await answerLink(this.dice.pick([admin, owner]), link!, "revoked");
    this.isLinked = false;
    for (const { id } of jobs) this.changedJobs.add(id);
    return "link revoked";
  };

  private async attempt(by: Person, method: Method, path: string, body: object): Promise<boolean> {
    const { status, bytes } = await by.send(method, path, body);
    ok(status < 300 || TOO_LATE.includes(status), `${method} ${path}: ${status} ${bytes}`);
    return status < 300;
  }
}
