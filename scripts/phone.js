import { networkInterfaces } from "node:os";
import { ensureInstalled } from "./lib/ensure.js";
import { expo, main } from "./lib/run.js";

const address = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal)?.address;

await main(async () => {
  if (!process.env.API_URL && !address) {
    throw new Error("This computer is on no network. Join the phone's Wi-Fi, or set API_URL.");
  }
  const apiUrl = process.env.API_URL ?? `http://${address}:${process.env.PORT ?? 3000}/api`;
  await ensureInstalled();
  const serverHint = `Start it where the phone can reach it, in another terminal, or set API_URL:
  HOST=${address} npm start`;
  console.log(`
The phone will use the server at ${apiUrl}
${process.env.API_URL ? "" : serverHint}
Install a debug build on the phone, as Expo Go lacks background location and alarms:
  cd client && npx expo run:android --device --no-bundler    (or run:ios)
`);
  await expo(["start", "--dev-client", ...process.argv.slice(2)], { env: { API_URL: apiUrl } });
});
