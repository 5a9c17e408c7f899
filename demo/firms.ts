import type { Role } from "@tjd/core/access/roles";
import type { NewVehicle, Vehicle } from "@tjd/core/contracts/vehicles";
import { addPerson, signUpFirm } from "@tjd/server/accounts/testing";
import { acceptTrackingNotice } from "@tjd/server/gps/testing";
import { linkFirms } from "@tjd/server/partners/testing";
import type { Person, Site } from "@tjd/server/testing/person";
import { addTrailer, addVehicle } from "@tjd/server/vehicles/testing";
import { YARDS, type Yard } from "./roads";

export const ZONE = "Australia/Brisbane";

/** A driver with their usual combination, and who in the office looks after them. */
export interface Crew {
  driver: Person;
  truck: Vehicle;
  trailerIds: string[];
  depot: Yard;
  dispatcher: Person;
}

export interface Firms {
  admin: Person;
  dispatcher: Person;
  compliance: Person;
  crews: Record<keyof typeof DRIVERS, Crew>;
  spare: Vehicle;
  /** The partner's owner, who holds every role, and their one driver. */
  owner: Person;
  partnerCrew: Crew;
}

const rigid = (rego: string, description: string, odometerKm: number): NewVehicle => ({
  rego,
  description,
  odometerKm,
  type: "rigid",
  payloadKg: 12_000,
  licenceClass: "HR",
});
const primeMover = (rego: string, description: string, odometerKm: number): NewVehicle => ({
  rego,
  description,
  odometerKm,
  type: "prime_mover",
  licenceClass: "HC",
});

// The phone numbers are ones set aside for fiction, and the ABNs are made up.
const DRIVERS = {
  mick: ["Mick Tanner", "driver", rigid("XQ41KD", "Isuzu FVZ tray", 184_220)],
  jess: ["Jess O'Connor", "driver2", rigid("XQ27LM", "Hino 500 tray", 96_480)],
  priya: ["Priya Raman", "priya", primeMover("XB63RT", "Kenworth T610", 512_900)],
  wiremu: ["Wiremu Parata", "wiremu", rigid("XQ88PA", "Fuso Fighter tray", 241_050)],
  long: ["Nguyễn Văn Long", "long", rigid("XQ15HV", "UD Quon tray", 308_770)],
  gary: ["Gary Schultz", "gary", primeMover("XB09WE", "Volvo FH 540", 688_310)],
  kosta: [
    "Konstantinos Papadopoulos-Whitlam",
    "kosta",
    rigid("XQ52CN", "Isuzu FVY crane truck", 152_640),
  ],
  amal: ["Amal Yusuf", "amal", primeMover("XB74JS", "Mack Anthem", 402_115)],
} satisfies Record<string, [name: string, mailbox: string, truck: NewVehicle]>;

const hire = (admin: Person, role: Role, name: string, mailbox: string): Promise<Person> =>
  addPerson(admin, role, { name, email: `${mailbox}@example.com`, phone: "0491 570 156" });

async function addCrew(
  admin: Person,
  [name, mailbox, details]: [string, string, NewVehicle],
  base: Pick<Crew, "depot" | "dispatcher">,
): Promise<Crew> {
  const driver = await hire(admin, "driver", name, mailbox);
  await acceptTrackingNotice(driver);
  const truck = await addVehicle(admin, details);
  if (truck.type !== "prime_mover") return { ...base, driver, truck, trailerIds: [] };
  const trailer = await addTrailer(admin, {
    rego: `YQ${truck.rego.slice(2, 4)}TR`,
    description: "45 ft flat top",
    payloadKg: 24_000,
  });
  return { ...base, driver, truck, trailerIds: [trailer.id] };
}

export async function setUpFirms(site: Site): Promise<Firms> {
  const admin = await signUpFirm(site, {
    name: "Helen Marsh",
    email: "admin@example.com",
    organisation: {
      name: "Oxley Creek Freight",
      abn: "91 999 000 111",
      timezone: ZONE,
      phone: "07 5550 0100",
    },
  });
  const dispatcher = await hire(admin, "dispatcher", "Tom Barakat", "dispatcher");
  const compliance = await hire(admin, "compliance", "Ruth Okafor", "compliance");
  const crews = {} as Firms["crews"];
  for (const key of Object.keys(DRIVERS) as (keyof typeof DRIVERS)[]) {
    crews[key] = await addCrew(admin, DRIVERS[key], { depot: YARDS.rocklea, dispatcher });
  }
  const spare = await addVehicle(admin, rigid("XQ30SP", "Hino 500 tray, spare", 377_400));

  const owner = await signUpFirm(site, {
    name: "Barry Kuhl",
    email: "partner@example.com",
    drives: true,
    organisation: {
      name: "Kuhl & Daughters Darling Downs Haulage Pty Ltd",
      abn: "40 999 000 222",
      timezone: ZONE,
      phone: "07 5550 0177",
    },
  });
  const partnerCrew = await addCrew(
    owner,
    ["Steph Kuhl", "steph", primeMover("XB21DD", "Western Star 4800", 845_300)],
    { depot: YARDS.toowoomba, dispatcher: owner },
  );
  await linkFirms(admin, owner);
  return { admin, dispatcher, compliance, crews, spare, owner, partnerCrew };
}
