import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { TestServer } from "@tjd/server/testing/test-server";
import { MINUTE } from "@tjd/core/time/units";
import type { AxiosResponse } from "axios";
import { randomUUID } from "node:crypto";
import type { Action, Moment } from "./actions";
import { openDepot, type Depot } from "./depot";
import { Dice } from "./dice";
import { Phone, type App } from "./phone";
import { judge, labelOf, type Ending } from "./verdict";
import { deliver, lineOf, noSignal, responseTo, type Request } from "./wire";

export const TAP_EVERY_MS = 4 * MINUTE;

/** Answers a request in the server's place, or gives undefined to let it through. */
type Meddler = (
  request: Request,
  serve: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse> | AxiosResponse | undefined;

/** A signed-in phone whose network a test scripts by hand. */
export class Rig {
  readonly phone: Phone;
  readonly saved: Action[] = [];
  /** Each request that left the phone. */
  readonly sent: Request[] = [];
  online = true;
  meddle: Meddler = () => undefined;

  private constructor(
    readonly server: TestServer,
    readonly depot: Depot,
  ) {
    this.phone = new Phone((request) => this.carry(request), server.now, new Dice(randomUUID()));
  }

  static async start(server: TestServer, jobCount = 0, open = openDepot): Promise<Rig> {
    const rig = new Rig(server, await open(server, jobCount));
    await rig.phone.signIn(rig.depot.driver.session);
    await rig.sync();
    rig.sent.length = 0;
    return rig;
  }

  /** The job as the driver sees it. */
  job(index: number): DriverJob {
    const { id } = this.depot.jobs[index]!;
    return this.phone.app.state.workset!.jobs.find((job) => job.id === id)!;
  }

  countSent(line: string): number {
    return this.sent.filter((request) => lineOf(request) === line).length;
  }

  async tap(choose: (moment: Moment) => Action, app: App = this.phone.app): Promise<Action> {
    this.server.clock.advance(TAP_EVERY_MS);
    const action = choose({ workset: app.state.workset!, at: app.clock.now(), id: randomUUID() });
    await app.engine.enqueue(action.operation, action.payload, labelOf(action));
    this.saved.push(action);
    return action;
  }

  /** Syncs, then follows the engine's timer for up to `wakes` more rounds. */
  async sync(wakes = 0): Promise<void> {
    const { app } = this.phone;
    app.wakeAt = Infinity;
    await app.engine.sync({ pull: true });
    for (let woken = 0; woken < wakes && app.wakeAt < Infinity; woken++) {
      this.server.clock.set(app.wakeAt);
      app.wakeAt = Infinity;
      await app.engine.sync();
    }
  }

  async restart(): Promise<void> {
    await this.phone.launch(this.depot.driver.id);
  }

  /** Throws unless all is applied exactly once or parked in view. Counts the parked. */
  judge(excuses: Pick<Ending, "changedJobs" | "badFiles"> = {}): Promise<number> {
    const { server, depot, phone, saved } = this;
    return judge({ db: server.db, driver: depot.driver, phone, saved, ...excuses });
  }

  private async carry(request: Request): Promise<AxiosResponse> {
    if (!this.online) return noSignal();
    this.sent.push(request);
    const serve = async () => responseTo(request, await deliver(this.server.transport, request));
    return this.meddle(request, serve) ?? serve();
  }
}
