import type { DriverJob } from "@tjd/core/contracts/jobs";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import type { Person } from "@tjd/server/testing/person";
import { randomUUID } from "node:crypto";
import type { Operation, Workset } from "@/sync/operation";
import type { StoredFile } from "@/sync/stored-file";
import { stepping, type Action, type Moment } from "../simulation/actions";
import { logIn, PHOTO } from "../simulation/depot";
import type { Phone } from "../simulation/phone";
import { logDrive, pointQueueOn } from "../simulation/points";
import { phoneFor, type DiskServer, type SavedPhone } from "./firm-on-disk";

/** A driver tapping on their phone, a few minutes apart. */
export class Hand {
  readonly phone: Phone;
  private readonly gpsChunks = new Map<string, string>();

  constructor(
    private readonly server: DiskServer,
    readonly driver: Person,
  ) {
    this.phone = phoneFor(server);
  }

  get workset(): Workset {
    return this.phone.app.state.workset!;
  }

  readonly photos = (): StoredFile[] => [this.phone.keep(PHOTO)];

  job({ id }: { id: string }): DriverJob {
    return this.workset.jobs.find((job) => job.id === id)!;
  }

  async signIn(): Promise<void> {
    const { engine } = await this.phone.signIn(await logIn(this.driver));
    await engine.sync({ pull: true });
  }

  /** Gives the new record's id. */
  async tap(choose: (moment: Moment) => Pick<Action, "operation" | "payload">): Promise<string> {
    this.server.clock.advance(3 * MINUTE);
    const moment = { workset: this.workset, at: this.server.now(), id: randomUUID() };
    const { operation, payload } = choose(moment);
    await this.phone.app.engine.enqueue(operation, payload, operation.name);
    return moment.id;
  }

  queue<Payload>(
    operation: Operation<Payload>,
    make: (id: string, at: string) => NoInfer<Payload>,
  ): Promise<string> {
    return this.tap(({ id, at }) => ({ operation, payload: make(id, iso(at)) }));
  }

  /** Takes the job's next two steps: to its pickup, or from there to its drop. */
  async driveOn(job: { id: string }): Promise<void> {
    await this.tap((moment) => stepping(moment, this.job(job)));
    await this.tap((moment) => stepping(moment, this.job(job)));
  }

  logPoints(shiftId: string, count: number): Promise<void> {
    const owner = { userId: this.driver.id, shiftId };
    return logDrive(pointQueueOn(this.gpsChunks), owner, this.server.now(), count);
  }

  save(): SavedPhone {
    const { storage, keychain, files } = this.phone;
    return {
      userId: this.driver.id,
      storage: Object.fromEntries(storage.entries),
      keychain: Object.fromEntries(keychain),
      gpsChunks: Object.fromEntries(this.gpsChunks),
      files: Object.fromEntries(
        [...files].map(([key, bytes]) => [key, Buffer.from(bytes).toString("base64")]),
      ),
    };
  }
}
