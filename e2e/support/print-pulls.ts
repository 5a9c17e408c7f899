// Prints what the real server sends a driver's phone, for the phone renders to open offline.
import { staffedFirm } from "@tjd/server/accounts/testing";
import { scheduleJob } from "@tjd/server/jobs/testing";
import { startShift } from "@tjd/server/shifts/testing";
import { startTestServer } from "@tjd/server/testing/test-server";
import { addVehicle } from "@tjd/server/vehicles/testing";

const server = await startTestServer();
const { admin, driver } = await staffedFirm(server);
const pull = async () => ({
  own: await driver.get("/me/workset"),
  firm: await driver.get("/me/firm"),
});

const newDriver = await pull();
const truck = await addVehicle(admin);
const offShift = await pull();
await startShift(driver, truck);
await scheduleJob(admin, driver, truck, { expectedItemCount: 6 });

console.log(JSON.stringify({ newDriver, offShift, withJob: await pull() }));
await server.close();
