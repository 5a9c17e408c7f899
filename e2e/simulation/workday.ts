import type { StoredFile } from "@/sync/stored-file";
import * as act from "./actions";
import type { Rig } from "./rig";

interface Workday {
  /** Indexes into the depot's jobs. Each takes six actions. */
  jobs: number[];
  /** Each takes two actions. */
  breaks: number;
  /** Called for each load check and each delivery. */
  takePhotos(): StoredFile[];
}

/** Queues a whole shift, and gives its id. */
export async function workDay(rig: Rig, { jobs, breaks, takePhotos }: Workday): Promise<string> {
  await rig.tap(act.startingShift);
  const { id } = rig.phone.app.state.workset!.shifts.at(-1)!;
  for (const job of jobs) {
    while (rig.job(job).status !== "delivered") {
      await rig.tap((moment) => act.advancing(moment, rig.job(job), takePhotos));
    }
  }
  for (let taken = 0; taken < breaks; taken++) {
    await rig.tap((moment) => act.switchingTo(moment, "rest"));
    await rig.tap((moment) => act.switchingTo(moment, "work"));
  }
  await rig.tap(act.endingShift);
  return id;
}
