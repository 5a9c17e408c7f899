import type { DriverJob } from "@tjd/core/contracts/jobs";
import { mayDecline } from "@tjd/core/jobs/moves";
import { isFinished } from "@tjd/core/jobs/states";
import { codePurposeOf } from "@tjd/core/loads/approval";
import { requestNumberFor } from "@tjd/core/read-back/code";
import { currentShift } from "@tjd/core/shifts/states";
import { MINUTE } from "@tjd/core/time/units";
import { checksOf } from "@/sync/operations/loads";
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
    /** A voice call, which needs no data signal. */
    private readonly ringForCode: (requestNumber: string) => Promise<string>,
  ) {}

  /** Null once the shift has ended, and its times are as the driver wants them. */
  async choose(moment: Moment, saved: Action[]): Promise<Action | null> {
    const { dice } = this;
    const { workset } = moment;
    if (workset.shifts.length === 0) {
      const beganAt = dice.chance(0.15) ? moment.at - dice.between(5, 90) * MINUTE : undefined;
      return act.startingShift(moment, this.photos(0, 1), beganAt);
    }
    if (!currentShift(workset.shifts)) {
      if (!dice.chance(0.3)) return null;
      return dice.chance(0.7) ? this.typedEnd(moment) : this.amendment(moment);
    }
    const amendment = dice.chance(0.03) && this.amendment(moment);
    if (amendment) return amendment;

    const onBreak = saved.filter(({ kind }) => kind === "work or rest").length % 2 === 1;
    if (onBreak || dice.chance(0.06)) return act.switchingTo(moment, onBreak ? "work" : "rest");
    if (dice.chance(0.04)) return act.reportingDefect(moment, this.photos(0, 1));
    if (dice.chance(0.04)) return act.swappingTrailer(moment, () => this.photos(0, 1));

    const open = workset.jobs
      .filter((job) => !isFinished(job.status) && !this.givenUp.has(job.id))
      .sort((a, b) => a.number - b.number);
    if (open.length === 0)
      return (dice.chance(0.1) && this.typedEnd(moment)) || act.endingShift(moment);
    const job = dice.pick(open);
    if (mayDecline(job.status) && dice.chance(0.08)) return act.declining(moment, job);
    if (job.status === "at_pickup") return this.loading(moment, job);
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

  private async loading(moment: Moment, job: DriverJob): Promise<Action> {
    const { workset } = moment;
    const check = checksOf(workset, job.id).at(-1);
    if (check?.state !== "waiting" || this.dice.chance(0.15))
      return act.checkingLoad(moment, job, [this.phone.keep(PHOTO)]);
    const request = { purpose: codePurposeOf(check), subjectId: check.id, round: 0 };
    const code = await this.ringForCode(requestNumberFor(workset.readBackKey, request));
    return act.enteringCode(moment, job, { round: request.round, code });
  }

  private typedEnd(moment: Moment): Action | null {
    const endAt = this.earlierInShift(moment);
    return endAt === null ? null : act.correctingEnd(moment, endAt);
  }

  private amendment(moment: Moment): Action | null {
    const start = this.earlierInShift(moment);
    if (start === null) return null;
    const end = this.dice.between(start + MINUTE, moment.at);
    return act.amending(moment, this.dice.pick(["work", "rest"]), { start, end });
  }

  /** Null while the shift has only just begun. */
  private earlierInShift({ workset, at }: Moment): number | null {
    const earliest = Date.parse(workset.shifts.at(-1)!.startAt) + MINUTE;
    return at - MINUTE > earliest ? this.dice.between(earliest, at - MINUTE) : null;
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
