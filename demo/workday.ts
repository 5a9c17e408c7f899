import type { Job, NewJob } from "@tjd/core/contracts/jobs";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { confirmHistory, startRest, startWork } from "@tjd/server/fatigue/testing";
import { addJob, moveJob } from "@tjd/server/jobs/testing";
import { endShift, startShift } from "@tjd/server/shifts/testing";
import type { Crew } from "./firms";
import { booking } from "./freight";
import { minutesFor, runJob, type Consignment } from "./job-run";
import type { Script } from "./player";
import { Truck } from "./truck";

export interface Workday {
  crew: Crew;
  startAt: number;
  run: Consignment[];
  /** Pre-start items that fail, which block the shift. */
  failing?: string[];
  /** Drives on through the first break, and so comes close to the limit. */
  skipsBreak?: boolean;
  /** Books a job some other way than in the crew's own firm. */
  book?: (details: NewJob) => Promise<Job>;
}

const BREAK_MIN = 30;

async function bookRun({ crew, startAt, run, book }: Workday): Promise<Job[]> {
  const jobs: Job[] = [];
  let at = startAt;
  for (const [place, freight] of run.entries()) {
    const minutes = minutesFor(freight, run[place - 1]?.to ?? crew.depot);
    const details = booking(freight, at, minutes);
    const { driver, truck, trailerIds } = crew;
    const assignment = { driverId: driver.id, vehicleId: truck.id, trailerIds };
    const { id } = await (book?.(details) ?? addJob(crew.dispatcher, details));
    // At some times of day the roster earns a red flag, which needs a reason.
    const assignmentReason = "Talked through with the driver";
    jobs.push(await crew.dispatcher.patch(`/jobs/${id}`, { ...assignment, assignmentReason }));
    at += (minutes + BREAK_MIN) * MINUTE;
  }
  await crew.driver.post("/job-sightings", {
    jobs: jobs.map(({ id, version }) => ({ id, version })),
  });
  return jobs;
}

/** Books the day's run ahead of time, and then works it. */
export async function* workday(day: Workday, liveFrom: number): Script {
  const { crew, startAt, run, failing, skipsBreak } = day;
  const { driver, trailerIds } = crew;
  yield Math.min(startAt - DAY, liveFrom - HOUR);
  const jobs = await bookRun(day);

  yield startAt;
  await confirmHistory(driver);
  const shift = await startShift(driver, crew.truck, { trailerIds, failing });
  if (shift.status === "blocked") return;
  const truck = new Truck(driver, shift.id, crew.depot, liveFrom);
  for (const [place, job] of jobs.entries()) {
    await moveJob(driver, job, "accepted", truck.position);
    yield* runJob(crew, truck, job, run[place]!);
    if (skipsBreak && place === 0) continue;
    await startRest(driver);
    yield* truck.stand(BREAK_MIN);
    await startWork(driver);
  }
  yield* truck.driveTo(crew.depot);
  await endShift(driver, shift, {
    endOdometer: shift.startOdometer + Math.round(truck.metres / 1000),
  });
}
