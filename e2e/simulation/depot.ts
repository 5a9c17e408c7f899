import type { Session } from "@tjd/core/contracts/accounts";
import type { Job } from "@tjd/core/contracts/jobs";
import type { PartnerLink } from "@tjd/core/contracts/partners";
import type { Vehicle } from "@tjd/core/contracts/vehicles";
import { DAY } from "@tjd/core/time/units";
import { addPerson, signUpFirm } from "@tjd/server/accounts/testing";
import { addJob, jobRequest, scheduleJob } from "@tjd/server/jobs/testing";
import { makePhoto } from "@tjd/server/media/testing";
import { linkFirms, subcontractJob } from "@tjd/server/partners/testing";
import { ApiClient, PASSWORD, type Person } from "@tjd/server/testing/person";
import { plainPasswords } from "@tjd/server/testing/stand-ins";
import { startTestServer, type TestServer } from "@tjd/server/testing/test-server";
import { addTrailer, addVehicle } from "@tjd/server/vehicles/testing";

export const DAWN = Date.parse("2027-03-10T05:00:00+10:00");

/** Under a driver's daily limit, and enough to fit a fortnight's jobs into the week that is pulled. */
const JOBS_A_DAY = 60;

export const PHOTO = new Uint8Array(await makePhoto(16, 12));
export const SIGNATURE = new Uint8Array(await makePhoto(16, 8, "png"));

/** The real server in memory, with tokens that run out and a clock that the run moves. */
export async function startServer(): Promise<TestServer> {
  const server = await startTestServer({ now: DAWN, realSignIn: true });
  // Hashing a password takes longer than a whole run.
  server.env.passwords = plainPasswords;
  return server;
}

export interface Depot {
  admin: Person;
  driver: Person;
  /** The truck, then the trailer. */
  units: [Vehicle, Vehicle];
  jobs: Job[];
  /** The admin of the firm that booked the jobs: `admin`, unless they came over a `link`. */
  owner: Person;
  link: PartnerLink | null;
}

/** A new firm with a truck, a trailer and a driver, whose loads are approved on the device. */
export async function openDepot(server: TestServer, jobCount: number): Promise<Depot> {
  const admin = await signUpFirm(server);
  await admin.patch("/organisation", { loadAutoApprove: true });
  const driver = await addPerson(admin, "driver");
  const vehicle = await addVehicle(admin);
  const trailer = await addTrailer(admin);
  const jobs: Job[] = [];
  for (let made = 0; made < jobCount; made++) {
    const opensAt = server.now() + Math.floor(made / JOBS_A_DAY) * DAY;
    jobs.push(await scheduleJob(admin, driver, vehicle, jobRequest(opensAt)));
  }
  return { admin, driver, units: [vehicle, trailer], jobs, owner: admin, link: null };
}

/** The same firm, carrying jobs that a partner booked. */
export async function openCarrier(server: TestServer, jobCount: number): Promise<Depot> {
  const depot = await openDepot(server, 0);
  const { admin, driver, units } = depot;
  const owner = await signUpFirm(server, { organisation: { name: "Prime Logistics" } });
  const link = await linkFirms(owner, admin);
  const jobs: Job[] = [];
  for (let made = 0; made < jobCount; made++) {
    const draft = await addJob(owner);
    await subcontractJob(owner, draft, { dispatcher: admin, driver, truck: units[0] });
    jobs.push(await admin.get(`/jobs/${draft.id}`));
  }
  return { ...depot, jobs, owner, link };
}

export function logIn({ site, user }: Person): Promise<Session> {
  return new ApiClient(site).post("/auth/login", { email: user.email, password: PASSWORD });
}
