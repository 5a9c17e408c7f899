import { mayDecline } from "@tjd/core/jobs/moves";
import { isFinished } from "@tjd/core/jobs/states";
import { currentShift } from "@tjd/core/shifts/states";
import type { StoredFile } from "@/sync/stored-file";
import * as act from "./actions";
import type { Action, Moment } from "./actions";
import { PHOTO, SIGNATURE } from "./depot";
import type { Dice } from "./dice";
import type { Phone } from "./phone";

const NOT_AN_IMAGE = new TextEncoder().encode("....ftypheic");

/** Works one shift, doing whatever the phone's screen offers next. */
export class Driver {
  readonly badFiles = new Set<string>();
  private readonly givenUp = new Set<string>();

  constructor(
    private readonly phone: Phone,
    private readonly dice: Dice,
  ) {}

  /** Null once the shift has ended. */
  choose(moment: Moment, saved: Action[]): Action | null {
    const { dice } = this;
    const { workset } = moment;
    if (workset.shifts.length === 0) return act.startingShift(moment, this.photos(0, 1));
    if (!currentShift(workset.shifts)) return null;

    const onBreak = saved.filter(({ kind }) => kind === "work or rest").length % 2 === 1;
    if (onBreak || dice.chance(0.06)) return act.switchingTo(moment, onBreak ? "work" : "rest");
    if (dice.chance(0.04)) return act.reportingDefect(moment, this.photos(0, 1));
    if (dice.chance(0.04)) return act.swappingTrailer(moment, () => this.photos(0, 1));

    const open = workset.jobs
      .filter((job) => !isFinished(job.status) && !this.givenUp.has(job.id))
      .sort((a, b) => a.number - b.number);
    if (open.length === 0) return act.endingShift(moment);
    const job = dice.pick(open);
    if (mayDecline(job.status) && dice.chance(0.08)) return act.declining(moment, job);
    if (job.status === "at_pickup") return act.checkingLoad(moment, job, [this.phone.keep(PHOTO)]);
    if (job.status !== "at_drop") return act.stepping(moment, job);

    if (dice.chance(0.15)) {
      if (dice.chance(0.5)) this.givenUp.add(job.id);
      return act.failingDelivery(moment, job, this.photos(0, 1));
    }
    const signature = dice.chance(0.7) ? this.phone.keep(SIGNATURE, "image/png") : null;
    return act.delivering(moment, job, {
      signature,
      photos: this.photos(0, 2),
      short: dice.chance(0.2),
    });
  }

  private photos(least: number, most: number): StoredFile[] {
    return Array.from({ length: this.dice.between(least, most) }, () => {
      const bad = this.dice.chance(0.03);
      const file = this.phone.keep(bad ? NOT_AN_IMAGE : PHOTO);
      if (bad) this.badFiles.add(file.key);
      return file;
    });
  }
}
