import type { JobStatus } from "@tjd/core/jobs/states";
import { HOUR, MINUTE, SECOND } from "@tjd/core/time/units";
import type { TestServer } from "@tjd/server/testing/test-server";
import { deepStrictEqual, equal, ok } from "node:assert/strict";
import { setImmediate as quiet } from "node:timers/promises";
import { needsAttention } from "@/sync/outbox/item";
import type { Action } from "./actions";
import { Auditor } from "./auditor";
import { Backups } from "./backups";
import type { Depot } from "./depot";
import type { Dice } from "./dice";
import { Driver } from "./driver";
import { Network } from "./network";
import { Office } from "./office";
import { Phone } from "./phone";
import { judge, labelOf } from "./verdict";

const MOST_TURNS = 5_000;

interface RunOptions {
  note(event: string, detail?: string): void;
  /** Runs after each request that reaches the server, and each move by the office. */
  afterServer(): Promise<void>;
  restores: boolean;
}

/** One driver's shift on a bad network, a failing phone and a changing plan. */
export class Run {
  private readonly network: Network;
  private readonly phone: Phone;
  private readonly driver: Driver;
  private readonly saved: Action[] = [];
  private readonly office: Office;
  private readonly auditor: Auditor;
  private readonly backups: Backups;
  private writesRead = 0;
  private afterLastTap = new Map<string, JobStatus>();

  constructor(
    private readonly server: TestServer,
    private readonly depot: Depot,
    private readonly dice: Dice,
    private readonly options: RunOptions,
  ) {
    this.network = new Network(server, dice, options.note, options.afterServer);
    this.phone = new Phone(this.network.adapter, server.now, dice);
    this.backups = new Backups(server, dice, options.note);
    this.office = new Office(depot, dice);
    this.driver = new Driver(this.phone, dice, (request) =>
      this.backups.entered(() => this.office.readBack(request)),
    );
    this.auditor = new Auditor(depot, this.office, dice, options.note);
  }

  async play(): Promise<void> {
    const { dice, network, phone, depot, saved, office } = this;
    await phone.signIn(depot.driver.session);
    await this.drain();

    network.faultRate = dice.pick([0.05, 0.15, 0.3]);
    network.up = dice.chance(0.4);
    if (dice.chance(0.3)) await this.officeMove(() => office.act());
    if (this.options.restores) await this.backups.take();
    while (await this.tap()) {
      await this.liveThrough(dice.between(0, this.options.restores ? 20 : 5));
      if (this.options.restores) await this.backups.perhapsAct();
    }
    network.up = true;
    await this.liveThrough(dice.between(10, 80));
    if (await this.backups.restore()) await this.liveThrough(dice.between(10, 80));

    network.faultRate = 0;
    network.writesToBreak = 0;
    network.up = true;
    await this.drain();
    if (office.changedJobs.size > 0 && (await this.officeMove(office.settle))) await this.drain();
    this.checkScreen();
    // What counts is what survives a restart.
    const shown = phone.app.state.workset;
    await phone.launch(depot.driver.id);
    deepStrictEqual(phone.app.state.workset, shown);
    deepStrictEqual(phone.faults, []);
    const { badFiles } = this.driver;
    const parked = await judge({
      db: this.server.db,
      ...depot,
      phone,
      saved,
      changedJobs: office.changedJobs,
      settledJobs: office.settledJobs,
      appliedLate: await this.auditor.appliedLate(),
      badFiles,
    });
    for (let item = 0; item < parked; item++) this.options.note("action parked in view");

    if (dice.chance(0.3)) {
      await this.officeMove(office.rename);
      await this.officeMove(() => office.act());
    }
    await this.auditor.conclude();
  }

  /** Ends the requests that a failed run left out. */
  async stop(): Promise<void> {
    this.phone.kill();
    this.network.up = false;
    while (this.network.busy) await this.network.step();
  }

  private async tap(): Promise<boolean> {
    const { phone, dice } = this;
    this.passTime();
    const { engine, state, clock } = phone.app;
    const moment = { workset: state.workset!, at: clock.now(), id: dice.uuid() };
    const action = await this.driver.choose(moment, this.saved);
    if (!action) return false;

    const label = labelOf(action);
    let confirmed = false;
    engine.enqueue(action.operation, action.payload, label).then(
      () => (confirmed = true),
      () => this.options.note("save cut short"),
    );
    await this.runUntilWaiting();
    const stored = phone.app.state.items.some((item) => item.label === label);
    ok(stored || !confirmed, `${label} was said to be saved, and is gone`);
    if (stored) {
      this.saved.push(action);
      this.auditor.witness(moment, action);
      this.options.note(`action: ${action.kind}`, label);
    }
    this.afterLastTap = this.statusesShown();
    void phone.app.engine.sync();
    return true;
  }

  /** A request lasts seconds at most, so minutes pass only while none is out. */
  private passTime(): void {
    const idle = !this.network.busy || !this.network.up;
    this.server.clock.advance(this.dice.between(SECOND, idle ? 20 * MINUTE : 3 * SECOND));
  }

  private async liveThrough(turns: number): Promise<void> {
    for (let turn = 0; turn < turns; turn++) {
      await this.misfortune();
      await this.turn();
      this.checkScreen();
    }
  }

  private async misfortune(): Promise<void> {
    const { dice, network, phone, options } = this;
    const roll = dice.fraction();
    if (roll < 0.04) {
      network.up = !network.up;
      options.note(network.up ? "signal found" : "signal lost");
    } else if (roll < 0.08) {
      phone.stepsToLive = dice.between(0, 12);
    } else if (roll < 0.09) {
      phone.clockError = dice.pick([0, -3 * HOUR, 5 * MINUTE, 26 * HOUR]);
      options.note("clock moved");
    } else if (roll < 0.1 && !network.busy) {
      this.server.clock.advance(16 * MINUTE);
      options.note("token left to expire");
    } else if (roll < 0.105) {
      network.writesToBreak = 12;
      options.note("server broken for a while");
    } else if (roll > (network.up ? 0.98 : 0.92)) {
      await this.officeMove(() => this.office.act());
    }
  }

  private async officeMove(move: () => Promise<string | null>): Promise<boolean> {
    const { network, options } = this;
    if (this.backups.isInLostTime) return false;
    if (network.writesServed > this.writesRead) await this.auditor.read();
    this.writesRead = network.writesServed;
    this.server.clock.advance(SECOND);
    const done = await move();
    await options.afterServer();
    if (done) options.note(`office: ${done}`, `at ${this.server.now()}`);
    if (done && !network.up) options.note("office acted while the phone had no signal");
    return done !== null;
  }

  /** Moves one message or, when there is none, waits for the engine's timer. */
  private async turn(): Promise<void> {
    const { network, phone, server } = this;
    await this.runUntilWaiting();
    if (network.busy) {
      await network.step();
    } else if (phone.app.wakeAt < Infinity) {
      server.clock.set(Math.max(phone.app.wakeAt, server.now()));
      phone.app.wakeAt = Infinity;
      void phone.app.engine.sync();
    }
    await this.runUntilWaiting();
  }

  private async runUntilWaiting(): Promise<void> {
    await quiet();
    if (this.phone.app.alive) return;
    this.options.note("app killed");
    const { engine } = await this.phone.launch(this.depot.driver.id);
    void engine.sync({ pull: true });
    await quiet();
  }

  private statusesShown(): Map<string, JobStatus> {
    return new Map(this.phone.app.state.workset!.jobs.map(({ id, status }) => [id, status]));
  }

  /** A job that the office left alone changes only on a tap, and never flicks back. */
  private checkScreen(): void {
    ok(!this.phone.app.expired, "The driver was signed out");
    const shown = this.statusesShown();
    for (const { id } of this.depot.jobs.filter((job) => !this.office.changedJobs.has(job.id))) {
      if (shown.get(id) === "in_transit" && this.mayBeReplanned(id)) continue;
      equal(shown.get(id), this.afterLastTap.get(id));
    }
  }

  /** A new window answers a failed delivery, and puts its job back in transit. */
  private mayBeReplanned(id: string): boolean {
    return (
      this.office.retimedJobs.has(id) &&
      this.saved.some(({ kind, jobId }) => kind === "could not deliver" && jobId === id)
    );
  }

  /** Runs with no faults until nothing is left, tapping "retry" where the app asks for it. */
  private async drain(): Promise<void> {
    const { network, phone } = this;
    phone.stepsToLive = Infinity;
    for (let turn = 0, pulled = false; turn < MOST_TURNS; turn++) {
      await this.turn();
      if (network.busy || phone.app.wakeAt < Infinity) continue;
      const { engine, state } = phone.app;
      const failed = state.items.filter((item) => item.state === "failed");
      if (pulled && failed.length === 0) return;
      for (const { id } of failed) {
        this.options.note("tapped to retry");
        await engine.retry(id);
      }
      pulled = true;
      void engine.sync({ pull: true });
    }
    const stuck = phone.app.state.items.filter((item) => !needsAttention(item));
    throw new Error(`The outbox never drained: ${stuck.map(({ label }) => label).join(", ")}`);
  }
}
