import { dateIn, instantAt, plusDays } from "@tjd/core/time/calendar";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { ZONE, type Firms } from "./firms";
import { FREIGHT } from "./freight";
import type { Consignment } from "./job-run";
import type { Workday } from "./workday";

const { pavers, groceries, timber, whitegoods, oil, blocks, packaging, paper, molasses, flour } =
  FREIGHT;

const DAYS_AHEAD = 3;
/** Keeps a long rest between a usual shift and today's. */
const LEAST_APART = 19 * HOUR;

const RUNS: Consignment[][] = [
  [pavers, timber],
  [paper, whitegoods],
  [groceries],
  [molasses, flour],
  [blocks, oil],
  [packaging],
  [paper, oil],
];

type Name = keyof Firms["crews"];

const USUAL_START_HOUR: Record<Name, number> = {
  mick: 6,
  jess: 7,
  priya: 5,
  wiremu: 6.5,
  long: 8,
  gary: 4.5,
  kosta: 7.5,
  amal: 19,
};

/** Timed from `now`, so that the same things are going on whenever the demo starts. */
function todaysShifts({ crews }: Firms, now: number): Workday[] {
  const ago = (minutes: number): number => now - (now % (5 * MINUTE)) - minutes * MINUTE;
  return [
    { crew: crews.mick, startAt: ago(-15), run: [blocks, oil] },
    { crew: crews.jess, startAt: ago(170), run: [paper, whitegoods, pavers] },
    { crew: crews.priya, startAt: ago(75), run: [molasses, flour] },
    { crew: crews.wiremu, startAt: ago(35), run: [{ ...blocks, mishap: "undecided" }, timber] },
    { crew: crews.long, startAt: ago(20), run: [packaging], failing: ["brakes"] },
    {
      crew: crews.gary,
      startAt: ago(285),
      run: [
        { ...oil, mishap: "damaged" },
        { ...groceries, from: pavers.from },
      ],
      skipsBreak: true,
    },
  ];
}

export function roster(firms: Firms, now: number, daysBack: number): Workday[] {
  const today = todaysShifts(firms, now);
  const usual = Object.entries(USUAL_START_HOUR).flatMap(([name, hour], row) => {
    const crew = firms.crews[name as Name];
    const special = today.find((day) => day.crew === crew);
    return Array.from({ length: daysBack + 1 + DAYS_AHEAD }, (_, place): Workday[] => {
      const offset = place - daysBack;
      const turn = (row * 3 + offset + 70) % RUNS.length;
      const startAt = instantAt(ZONE, plusDays(dateIn(ZONE, now), offset), hour * 60);
      const isDayOff = (row + offset + 70) % 7 >= 5;
      const clashes = special && Math.abs(startAt - special.startAt) < LEAST_APART;
      // His licence ran out yesterday, and Long's truck is off the road.
      const isGrounded = (name === "kosta" && offset >= 0) || (name === "long" && startAt > now);
      if (isDayOff || clashes || isGrounded) return [];
      const hasSlackStrap = name === "jess" && startAt < now - DAY && turn % 2 === 0;
      const run = RUNS[turn]!.map((freight, leg): Consignment =>
        hasSlackStrap && leg === 0 ? { ...freight, mishap: "loose_strap" } : freight,
      );
      return [{ crew, startAt, run }];
    }).flat();
  });
  return [...usual, ...today];
}
