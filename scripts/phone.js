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
  console.log(`
The phone will use ${apiUrl} (set API_URL for another server).

1. Start the server where the phone can reach it, in another terminal:
     HOST=${address ?? "0.0.0.0"} npm start
2. Install a development build. Expo Go lacks the background location and alarms.
     cd client && npx expo run:android --device --no-bundler    (or run:ios)
`);
  await expo(["start", "--dev-client", ...process.argv.slice(2)], { env: { API_URL: apiUrl } });
});
