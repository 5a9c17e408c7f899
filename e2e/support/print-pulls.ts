// Prints what the real server sends a driver's phone, for the phone renders to open offline.
import { staffedFirm } from "@tjd/server/accounts/testing";
import { startTestServer } from "@tjd/server/testing/test-server";

const server = await startTestServer();
const { driver } = await staffedFirm(server);
const pull = async () => ({
  own: await driver.get("/me/workset"),
  firm: await driver.get("/me/firm"),
});

console.log(JSON.stringify({ newDriver: await pull() }));
await server.close();
