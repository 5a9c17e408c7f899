import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, configure, render, screen } from "@testing-library/react-native";
import CurrentArea from "@/app/areas/current-area";
import { queryClient } from "@/config/query-client";
import { replacePath } from "@/device/address";
import { records } from "@/device/storage";
import { closeEngine, openEngine } from "@/stores/engine";
import { useSession } from "@/stores/session";
import type { Workset } from "@/sync/operation";
import { storageKeys } from "@/sync/storage-keys";

/** What the real server sent a driver at each point of a day, by name. */
export const pulls = JSON.parse(process.env.DRIVER_PULLS!);

configure({ asyncUtilTimeout: 15_000 });

afterEach(async () => {
  closeEngine();
  queryClient.clear();
  await AsyncStorage.clear();
});

async function show(path: string): Promise<void> {
  replacePath(path);
  render(<CurrentArea isReady />);
  await screen.findAllByRole("heading", {}, { timeout: 20_000 });
  // The navigators and the icons draw once more just after they mount.
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
}

export async function renderSignedOut(path: string): Promise<void> {
  useSession.setState({ status: "signedOut", user: null });
  await show(path);
}

/** Opens the whole app at a path, as a driver with no signal: the cache and the outbox are real. */
export async function renderAsDriver(
  path: string,
  changes: Partial<Workset> = {},
  { own, firm } = pulls.newDriver,
): Promise<void> {
  const { user } = { ...own, ...changes };
  const cache = (part: string, value: object) =>
    records.write(storageKeys.cache(user.id, part), value);
  await cache("own", { etag: "own", body: { ...own, ...changes } });
  await cache("firm", { etag: "firm", body: { ...firm, ...changes } });
  await cache("stamp", { own: "own", firm: "firm", pulledAt: Date.now() });
  useSession.setState({ status: "signedIn", user });
  await openEngine(user.id);
  await show(path);
}
