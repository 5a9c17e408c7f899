import type { Job, NewJob } from "@tjd/core/contracts/jobs";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { addJob } from "@tjd/server/jobs/testing";
import { answerOffer, offerJob } from "@tjd/server/partners/testing";
import type { Firms } from "./firms";
import { booking, FREIGHT } from "./freight";
import { minutesFor } from "./job-run";
import type { Script } from "./player";
import type { Workday } from "./workday";

const { flour, molasses, packaging } = FREIGHT;

/** The partner's driver carries the first firm's freight: every other day, and right now. */
export function subcontractedDays(
  { dispatcher, owner, partnerCrew }: Firms,
  now: number,
  daysBack: number,
): Workday[] {
  const book = async (details: NewJob): Promise<Job> => {
    const job = await addJob(dispatcher, details);
    await answerOffer(owner, await offerJob(dispatcher, job, owner), "accepted");
    return job;
  };
  const today = now - (now % (5 * MINUTE)) - HOUR;
  return [4, 2, 0]
    .filter((daysAgo) => daysAgo <= daysBack)
    .map((daysAgo) => ({
      crew: partnerCrew,
      startAt: today - daysAgo * DAY,
      run: [flour, packaging],
      book,
    }));
}

/** An offer each way, left for the visitor to answer. */
export async function* openOffers({ dispatcher, owner }: Firms, now: number): Script {
  yield now - 40 * MINUTE;
  const startAt = now - (now % HOUR) + DAY;
  const offers = [
    { from: dispatcher, to: owner, freight: molasses, note: "We are a truck short. Usual rate?" },
    { from: owner, to: dispatcher, freight: flour, note: "A back load, if you are up the range." },
  ];
  for (const { from, to, freight, note } of offers) {
    const job = await addJob(from, booking(freight, startAt, minutesFor(freight, freight.from)));
    await offerJob(from, job, to, note);
  }
}
