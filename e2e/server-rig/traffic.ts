import { addPerson, signUpFirm } from "@tjd/server/accounts/testing";
import type { Person, Site } from "@tjd/server/testing/person";
import { addVehicle } from "@tjd/server/vehicles/testing";
import { Ledger } from "./ledger";
import { waitUntil } from "./rig";
import { workShift, type Crew } from "./workday";

const DRIVERS = 6;

export interface Traffic {
  ledger: Ledger;
  /** Waits until this many more records have been acknowledged. */
  progress(records: number): Promise<void>;
  /** Lets each driver finish their shift. Rejects if anything was refused. */
  finish(): Promise<void>;
  /** Ends it without waiting. */
  stop(): Promise<void>;
}

export async function hireCrew(office: Person, ledger = new Ledger()): Promise<Crew> {
  const driver = await addPerson(office, "driver");
  return { office, driver, truck: await addVehicle(office), ledger };
}

/** A new firm whose drivers work shift after shift, as fast as the server answers. */
export async function startTraffic(site: Site): Promise<Traffic> {
  const ledger = new Ledger();
  const office = await signUpFirm(site);
  const crews = await Promise.all(Array.from({ length: DRIVERS }, () => hireCrew(office, ledger)));
  let isOn = true;
  const working = Promise.all(
    crews.map(async (crew) => {
      for (let nth = 0; isOn; nth++) await workShift(crew, nth);
    }),
  );
  working.catch(() => (isOn = false));
  return {
    ledger,
    async progress(records) {
      const goal = ledger.records + records;
      await waitUntil("the drivers get on", () => ledger.records >= goal || !isOn);
      if (!isOn) await working;
    },
    async finish() {
      isOn = false;
      await working;
    },
    stop: async () => void (isOn = false),
  };
}
