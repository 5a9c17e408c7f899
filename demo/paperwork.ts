import type { NewComplianceItem } from "@tjd/core/contracts/compliance";
import type { NewInduction } from "@tjd/core/contracts/inductions";
import { dateIn, plusDays } from "@tjd/core/time/calendar";
import { HOUR } from "@tjd/core/time/units";
import { addLicence } from "@tjd/server/compliance/testing";
import { addInduction, approve, attempt } from "@tjd/server/inductions/testing";
import { uploadFile, uploadPdf } from "@tjd/server/media/testing";
import { reportDefect } from "@tjd/server/shifts/testing";
import type { Person } from "@tjd/server/testing/person";
import { ZONE, type Firms } from "./firms";
import { cardPhoto } from "./pictures/papers";
import type { Script } from "./player";

const DEPOT_SAFETY: NewInduction = {
  title: "Depot safety",
  validMonths: 12,
  pages: [
    "Wear hi-vis and safety boots from the gate onwards. The yard limit is 10 km/h, and traffic runs clockwise.",
    "While a forklift loads you, wait in the green driver zone with your keys. Strap up only once the operator has waved you in.",
  ],
  questions: [
    {
      text: "What is the speed limit in the yard?",
      options: ["10 km/h", "20 km/h", "40 km/h"],
      answer: 0,
    },
    {
      text: "Where do you wait while a forklift loads your truck?",
      options: ["On the tray", "In the green driver zone", "Beside the forklift"],
      answer: 1,
    },
  ],
};

const LOAD_RESTRAINT: NewInduction = {
  title: "Load restraint and Chain of Responsibility",
  validMonths: 24,
  pages: [
    "Load against the headboard, and put at least two straps over each pallet. Use corner protectors on sharp edges, and check the tension at every stop.",
  ],
  questions: [
    {
      text: "A strap is cut part of the way through. What do you do?",
      options: ["Knot it", "Use it on a light pallet", "Tag it out and use another"],
      answer: 2,
    },
    {
      text: "When do you check strap tension?",
      options: ["At every stop", "Only at the drop"],
      answer: 0,
    },
  ],
  slots: [{ name: "Training card", instructions: "The front, with every corner showing." }],
};

const uploadCard = async (driver: Person, band: string): Promise<string[]> => [
  await uploadFile(driver, await cardPhoto(band), { facts: { source: "camera" } }),
];

const licenceNumber = (row: number): string => `0${41_207_730 + row * 913_457}`;

async function fillRegister(
  { compliance, crews, spare, owner, partnerCrew }: Firms,
  now: number,
): Promise<void> {
  const inDays = (days: number): string => plusDays(dateIn(ZONE, now), days);
  const daysLeft: Record<string, number> = { kosta: -1, wiremu: 19 };
  for (const [row, [name, { driver, truck }]] of Object.entries(crews).entries()) {
    await addLicence(compliance, driver.id, inDays(daysLeft[name] ?? 200 + row * 97), {
      number: licenceNumber(row),
      licenceClass: truck.licenceClass,
    });
  }
  await addLicence(owner, owner.id, inDays(640));
  await addLicence(owner, partnerCrew.driver.id, inDays(410));

  const policy = await uploadPdf(compliance, "Certificate of currency (sample)");
  const items: NewComplianceItem[] = [
    {
      subjectType: "org",
      kind: "insurance",
      title: "Goods in transit",
      number: "GIT-448120",
      expiresAt: inDays(24),
      fileKeys: [policy],
    },
    {
      subjectType: "org",
      kind: "insurance",
      title: "Public liability",
      number: "PL-902317",
      expiresAt: inDays(212),
    },
    { subjectType: "vehicle", subjectId: spare.id, kind: "registration", expiresAt: inDays(6) },
    {
      subjectType: "vehicle",
      subjectId: spare.id,
      kind: "maintenance",
      title: "B service",
      dueOdometerKm: spare.odometerKm + 600,
    },
    {
      subjectType: "vehicle",
      subjectId: crews.priya.truck.id,
      kind: "maintenance",
      title: "Annual inspection",
      expiresAt: inDays(130),
    },
  ];
  for (const item of items) await compliance.post("/compliance-items", item);
}

/** The register, a report and inductions, with a renewal and an induction left for compliance to review. */
export async function* paperwork(firms: Firms, now: number): Script {
  const { compliance, crews, spare } = firms;
  await fillRegister(firms, now);
  await compliance.post("/reports", {
    name: "Deliveries by customer",
    entity: "jobs",
    fields: ["customer", "status", "deliveredAt"],
    filters: { status: "delivered" },
  });
  const depotSafety = await addInduction(compliance, DEPOT_SAFETY);
  const restraint = await addInduction(compliance, LOAD_RESTRAINT);
  const takeRestraint = async (driver: Person) =>
    attempt(driver, restraint, { uploadKeys: await uploadCard(driver, "#1f7a5c") });
  for (const { driver } of Object.values(crews)) {
    await approve(compliance, await attempt(driver, depotSafety));
    if (driver === crews.mick.driver || driver === crews.priya.driver) continue;
    await approve(compliance, await takeRestraint(driver));
  }

  yield now - 20 * HOUR;
  await takeRestraint(crews.priya.driver);
  await reportDefect(crews.jess.driver, spare, {
    text: "Passenger mirror is cracked",
    critical: false,
  });

  yield now - 2 * HOUR;
  const { driver } = crews.kosta;
  await addLicence(driver, driver.id, plusDays(dateIn(ZONE, now), 5 * 365), {
    number: licenceNumber(Object.keys(crews).indexOf("kosta")),
    licenceClass: "HR",
    fileKeys: await uploadCard(driver, "#d9a520"),
  });
}
