import type { Job } from "@tjd/core/contracts/jobs";
import { iso } from "@tjd/core/time/iso";
import { deliverJob } from "@tjd/server/deliveries/testing";
import { moveJob } from "@tjd/server/jobs/testing";
import { approveLoad, checkLoad, rejectLoad } from "@tjd/server/loads/testing";
import { uploadFile } from "@tjd/server/media/testing";
import type { Crew } from "./firms";
import type { Freight } from "./freight";
import { loadPhoto } from "./pictures/load";
import { signature } from "./pictures/papers";
import type { Script } from "./player";
import { minutesAlong, routeBetween, type Yard } from "./roads";
import type { Truck } from "./truck";

/** What goes wrong. With "undecided" the load waits for the visitor to approve or reject it. */
type Mishap = "loose_strap" | "undecided" | "damaged";

export interface Consignment extends Freight {
  mishap?: Mishap;
}

const LOADING_MIN = 25;
const APPROVAL_MIN = 4;
const UNLOADING_MIN = 20;

export function minutesFor({ from, to }: Freight, comingFrom: Yard): number {
  const driving =
    minutesAlong(routeBetween(comingFrom, from)) + minutesAlong(routeBetween(from, to));
  return Math.ceil((driving + LOADING_MIN + APPROVAL_MIN + UNLOADING_MIN) / 15) * 15;
}

async function sendLoadCheck(
  { driver }: Crew,
  truck: Truck,
  job: Job,
  { cargo }: Freight,
  looseStrap: boolean,
): Promise<void> {
  const now = driver.site.now();
  const facts = { source: "camera", takenAt: iso(now), position: truck.position };
  const photo = await uploadFile(driver, await loadPhoto(cargo, looseStrap), { facts });
  await checkLoad(driver, job, {
    ...truck.position,
    photoKeys: [photo],
    weightSource: "docket",
    failing: looseStrap ? ["restraint"] : [],
  });
}

async function* load(crew: Crew, truck: Truck, job: Job, freight: Consignment): Script {
  const { mishap } = freight;
  const approval = async (): Promise<Job["loadApproval"]> =>
    (await crew.driver.get<Job>(`/jobs/${job.id}`)).loadApproval;

  yield* truck.stand(LOADING_MIN);
  await sendLoadCheck(
    crew,
    truck,
    job,
    freight,
    mishap === "loose_strap" || mishap === "undecided",
  );
  yield* truck.stand(APPROVAL_MIN);
  if (mishap === "loose_strap")
    await rejectLoad(
      crew.dispatcher,
      job,
      "The rear strap is slack. Tension it and send a new photo.",
    );
  while (mishap === "undecided" && (await approval()) === "pending") yield* truck.stand(0.5);
  if ((await approval()) === "rejected") {
    yield* truck.stand(1);
    await sendLoadCheck(crew, truck, job, freight, false);
    yield* truck.stand(APPROVAL_MIN);
  }
  if ((await approval()) === "pending") await approveLoad(crew.dispatcher, job);
}

/** Takes an accepted job to its proof of delivery. */
export async function* runJob(crew: Crew, truck: Truck, job: Job, freight: Consignment): Script {
  const { driver } = crew;
  yield* truck.driveTo(freight.from);
  await moveJob(driver, job, "at_pickup", truck.position);
  yield* load(crew, truck, job, freight);
  await moveJob(driver, job, "in_transit", truck.position);
  yield* truck.driveTo(freight.to);
  await moveJob(driver, job, "at_drop", truck.position);
  yield* truck.stand(UNLOADING_MIN);
  await deliverJob(driver, job, {
    ...truck.position,
    receiverName: freight.receiver,
    signatureKey: await uploadFile(driver, await signature(freight.receiver), {
      name: "signature.png",
    }),
    itemCount: freight.items,
    ...(freight.mishap === "damaged" && {
      exception: "damaged",
      note: "One corner was crushed by the forklift at the drop.",
      photoKeys: [await uploadFile(driver, await loadPhoto(freight.cargo))],
    }),
  });
}
