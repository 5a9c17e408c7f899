import { MINUTE } from "@tjd/core/time/units";
import { setupCode } from "@tjd/server/accounts/sign-up";
import { buildApp } from "@tjd/server/app";
import { openServer } from "@tjd/server/open-server";
import { pdfText } from "@tjd/server/reports/testing";
import { readSettings } from "@tjd/server/settings";
import { ApiClient, PASSWORD, Person, siteAt } from "@tjd/server/testing/person";
import { findProgram, fromRoot } from "../scripts/lib/paths.js";
import { findPostgres, startPostgres } from "../scripts/lib/postgres.js";
import { startObjectStore } from "./server-rig/object-store";
import { withCleanUp } from "./server-rig/rig";
import { startServerProcess } from "./server-rig/server-process";
import { goTo } from "./support/browser";
import { expect, test } from "./support/fixtures";
import { moveTo } from "./support/gps";
import { addDeliveryPhoto, sign, takeStep } from "./support/jobs";
import { answerLoadCheck, openLoadCheck, photographLoad, submitLoadCheck } from "./support/loads";
import { button, shown, textbox } from "./support/locators";
import { inspect } from "./support/look";
import { hasSampleTracks, NO_SAMPLE_TRACKS, readSampleTrack } from "./support/sample-tracks";
import { endShiftInApp, startShiftInApp } from "./support/shifts";

test.use({ now: "2026-12-09T06:00:00+10:00" });

const OWNER = "owner@example.com";
const photo = (name) => fromRoot(`../shared/samples/photos/${name}`);

/** The server as it ships, on the storage that those settings name, but on the test's clock. */
async function serveFrom(storage, clock) {
  const server = await openServer(readSettings(storage), clock);
  const app = await buildApp(server, { webRoot: fromRoot("dist/web"), logger: false });
  return {
    baseURL: await app.listen({ host: "127.0.0.1", port: 0 }),
    firstPage: `/sign-up?code=${await setupCode(server)}`,
    stop: () => app.close().then(() => server.db.destroy()),
  };
}

async function ownerAt(origin) {
  const site = siteAt(origin);
  return new Person(
    site,
    await new ApiClient(site).post("/auth/login", { email: OWNER, password: PASSWORD }),
  );
}

/** Signs up and adds a truck, a driver and a job. Gives the driver's invite link. */
async function setUpFirm(office) {
  const sheet = office.getByRole("dialog");
  await office.getByLabel("Organisation name").fill("Sunnybank Haulage");
  await office.getByLabel("ABN").fill("51 824 753 556");
  await office.getByLabel("Time zone").selectOption({ label: "Brisbane" });
  await office.getByLabel("Your name").fill("Olive Owner");
  await office.getByRole("main").getByLabel("Email").fill(OWNER);
  await office.getByRole("main").getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(office, "Create organisation").click();

  await goTo(office, "Vehicles");
  await button(office, "Add vehicle").first().click();
  await textbox(sheet, "Rego").fill("xq12ab");
  await button(sheet, "Save").click();
  await goTo(office, "People");
  await button(office, "Add person").first().click();
  await sheet.getByLabel("Name").fill("Priya Singh");
  await sheet.getByLabel("Email").fill("priya@example.com");
  await button(sheet, "Add and invite").click();
  const link = await office.getByTestId("link").innerText();
  await button(sheet, "Done").click();

  await goTo(office, "Jobs");
  await button(office, "New job").first().click();
  const typed = {
    Customer: "Harbour Hardware",
    "Pickup address": "Miles Platting Rd, Eight Mile Plains QLD",
    "Drop address": "12 Sherwood Rd, Rocklea QLD",
    "Earliest pickup date": "9/12/2026",
    "Earliest pickup time": "6am",
    "Latest delivery date": "9/12/2026",
    "Latest delivery time": "3pm",
    "Load description": "Six pallets of paint",
    Weight: "4,200 kg",
  };
  for (const [label, text] of Object.entries(typed)) await textbox(office, label).fill(text);
  await office.getByRole("combobox", { name: /^Driver/ }).selectOption({ label: "Priya Singh" });
  await office.getByRole("combobox", { name: /^Vehicle/ }).selectOption({ label: "XQ12AB" });
  await button(office, "Save job").click();
  await expect(shown(office, "Not yet on the driver's phone")).toBeVisible();
  return link;
}

async function checkPdfs(owner, driverId) {
  const [job] = await owner.list("/jobs");
  const [proof] = await owner.list(`/proofs-of-delivery?jobId=${job.id}`);
  const pdfAt = async (path) => (await owner.send("GET", path)).bytes;
  for (const path of [`/jobs/${job.id}/evidence`, `/proofs-of-delivery/${proof.id}/pdf`]) {
    const pdf = await pdfAt(path);
    expect(pdfText(pdf)).toContain("Harbour Hardware");
    // At least the signature and a photo, which come from the store.
    expect(pdf.toString("latin1").match(/\/Subtype \/Image/g).length).toBeGreaterThanOrEqual(2);
  }
  const hours = await pdfAt(`/fatigue/drivers/${driverId}/evidence?from=2026-12-09&to=2026-12-09`);
  expect(pdfText(hours)).toContain("Priya Singh");
}

async function workWholeDay({ open, server, passTime }, storage) {
  test.slow();
  const { baseURL, firstPage, stop } = await serveFrom(storage, server.now);
  const office = await open(null, firstPage, { baseURL });
  const invite = await setUpFirm(office);
  const jobPath = new URL(office.url()).pathname;

  const drive = readSampleTrack("au-brisbane-drive.nmea", 0);
  const geolocation = { latitude: drive[0].lat, longitude: drive[0].lng, accuracy: 5 };
  const phone = await open(null, invite, { baseURL, size: "phone", geolocation });
  await phone.getByLabel("New password").fill(PASSWORD);
  await button(phone, "Save and sign in").click();
  await button(phone, "Read the notice").click();
  await button(phone, "Accept").click();
  await button(phone, "Continue").click();
  await startShiftInApp(phone);
  await expect(shown(phone, "Location is being logged")).toBeVisible();

  await phone.getByRole("button", { name: /Harbour Hardware/ }).click();
  await button(phone, "Accept job").click();
  for (const fix of drive.filter((_, second) => second % 5 === 0)) {
    await moveTo(phone.context(), fix);
    await passTime(5_000);
  }
  await takeStep(phone, "Arrived at pickup");
  await openLoadCheck(phone);
  await photographLoad(phone, photo("phone-large-gps.jpg"));
  await answerLoadCheck(phone, "4200");
  await submitLoadCheck(phone);
  await goTo(office, "Loads");
  await office.getByRole("button", { name: /Harbour Hardware/ }).click();
  await button(office, "Approve").click();
  await takeStep(phone, "Depart");

  await button(phone, "Back").click();
  await button(phone, "Start break").click();
  await button(phone, "End break").waitFor();
  await passTime(20 * MINUTE);
  await button(phone, "End break").click();
  await goTo(office, "Dashboard");
  await expect(office.getByRole("group", { name: "Drivers on shift" })).toContainText(
    "Priya Singh",
  );
  await inspect(office, "day-dashboard");
  await inspect(phone, "day-home");

  await phone.getByRole("button", { name: /Harbour Hardware/ }).click();
  await takeStep(phone, "Arrived at drop");
  await textbox(phone, "Receiver name").fill("Trần Thị Ánh");
  await sign(phone);
  await addDeliveryPhoto(phone, photo("Landscape_6.jpg"));
  await button(phone, "Complete delivery").click();
  await expect(shown(phone, "Delivered")).toBeVisible();
  await button(phone, "Back").click();
  await endShiftInApp(phone);
  const before = await ownerAt(baseURL);
  await expect.poll(() => before.list("/shifts")).toMatchObject([{ status: "closed" }]);
  await expect.poll(() => before.list("/jobs")).toMatchObject([{ status: "delivered" }]);
  await Promise.all([phone.close(), office.close()]);
  await stop();

  const restarted = await startServerProcess(storage.DATABASE_URL ? "postgres" : "sqlite", storage);
  try {
    const owner = await ownerAt(restarted.url);
    const later = await open(owner, jobPath, { baseURL: restarted.url });
    await expect(shown(later, "Trần Thị Ánh")).toBeVisible();
    await expect(later.getByRole("img", { name: /signature/ })).not.toHaveJSProperty(
      "naturalWidth",
      0,
    );
    await inspect(later, "day-job");
    await later
      .getByRole("button", { name: /^Open photo/ })
      .first()
      .click();
    await expect(later.getByRole("dialog").locator("img").first()).toHaveJSProperty(
      "naturalWidth",
      1600,
    );
    const [shift] = await owner.list("/shifts");
    expect((await owner.get(`/shifts/${shift.id}/trail`)).distanceKm).toBeGreaterThan(1.3);
    await checkPdfs(owner, shift.driverId);
    // A page that polled a closing server would log its 503.
    await later.close();
  } finally {
    await restarted.stop();
  }
}

test.skip(!hasSampleTracks, NO_SAMPLE_TRACKS);

test("a new firm does a whole day on a recorded drive and real photos, and a restart loses none of it", ({
  open,
  server,
  passTime,
}, { outputDir }) => workWholeDay({ open, server, passTime }, { DATA_DIR: outputDir }));

test("the same day runs on PostgreSQL and an S3 store", async ({ open, server, passTime }) => {
  test.skip(!findPostgres() || !findProgram(["weed"]), "It needs PostgreSQL and SeaweedFS");
  await withCleanUp(async (keep) => {
    const storage = {
      DATABASE_URL: (await keep(startPostgres())).url,
      S3_URL: await startObjectStore(keep),
    };
    await workWholeDay({ open, server, passTime }, storage);
  });
});
