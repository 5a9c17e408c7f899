import type { Alert } from "@tjd/core/contracts/alerts";
import { dateIn, instantAt, plusDays } from "@tjd/core/time/calendar";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { addJob } from "@tjd/server/jobs/testing";
import type { Person } from "@tjd/server/testing/person";
import { setUpFirms, ZONE, type Firms } from "./firms";
import { booking, FREIGHT } from "./freight";
import { minutesFor } from "./job-run";
import { paperwork } from "./paperwork";
import { openOffers, subcontractedDays } from "./partners";
import { playUntil, type Paused, type Script, type Stage } from "./player";
import { roster } from "./roster";
import { workday } from "./workday";

export interface Demo extends Firms {
  signIns: { person: Person; hint: string }[];
  /** The scripts of the drivers whom no visitor plays. */
  unfinished: Paused[];
}

async function* unscheduledJobs({ dispatcher, crews }: Firms, now: number): Script {
  yield now - HOUR / 2;
  const { groceries, packaging, timber } = FREIGHT;
  const tomorrow = instantAt(ZONE, plusDays(dateIn(ZONE, now), 1), 9 * 60);
  const soon = now - (now % HOUR) + 3 * HOUR;
  for (const [freight, at] of [
    [groceries, soon],
    [packaging, soon + HOUR],
    [timber, tomorrow],
  ] as const) {
    await addJob(dispatcher, booking(freight, at, minutesFor(freight, crews.mick.depot)));
  }
}

async function* acknowledgeOldAlerts(office: Person, now: number): Script {
  yield now - 45 * MINUTE;
  for (const { id, kind, occurredAt } of await office.list<Alert>("/alerts?open=true")) {
    const isOld = Date.parse(occurredAt) < now - DAY || kind === "partner_changed";
    if (isOld) await office.patch(`/alerts/${id}`, {});
  }
}

/** Plays two firms' past days through the API, and leaves the clock at the time it found. */
export async function seedDemo(stage: Stage, daysBack = 6): Promise<Demo> {
  const now = stage.now();
  stage.clock.set(now - (daysBack + 3) * DAY);
  const firms = await setUpFirms(stage);
  const { mick, jess } = firms.crews;
  const days = [...roster(firms, now, daysBack), ...subcontractedDays(firms, now, daysBack)].map(
    (day) => ({ ...day, script: workday(day, now) }),
  );
  const scripts = [
    paperwork(firms, now),
    unscheduledJobs(firms, now),
    openOffers(firms, now),
    ...[firms.admin, firms.owner].map((office) => acknowledgeOldAlerts(office, now)),
    ...days.map(({ script }) => script),
  ];
  const paused = await playUntil(stage, scripts, now);
  const visitors = days.filter(({ crew }) => crew === mick || crew === jess);

  return {
    ...firms,
    unfinished: paused.filter(({ script }) => !visitors.some((day) => day.script === script)),
    signIns: [
      { person: mick.driver, hint: "Driver: start a shift, then take two jobs to delivery" },
      { person: jess.driver, hint: "Driver: mid-shift, with a load on board" },
      { person: firms.dispatcher, hint: "Dispatcher: a load, a blocked shift and jobs to place" },
      { person: firms.compliance, hint: "Compliance: an induction, a licence renewal and defects" },
      { person: firms.admin, hint: "Admin: people, partners and everything above" },
      { person: firms.owner, hint: "The partner firm's owner-driver: a job on offer" },
    ],
  };
}
