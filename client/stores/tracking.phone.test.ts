/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads the modules afresh */
import { fixAt, fixesEvery, START } from "@tjd/core/gps/testing";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, SECOND } from "@tjd/core/time/units";

jest.mock("expo-location");
jest.mock("expo-task-manager");
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [],
  getAllScheduledNotificationsAsync: async () => [],
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock("expo-secure-store");

const { own, firm } = JSON.parse(process.env.DRIVER_PULLS!).newDriver;
const shift = {
  id: "monday",
  driverId: own.user.id,
  startAt: iso(START),
  workStartAt: iso(START),
  endAt: null,
  status: "open",
};
const notice = { id: "answer", userId: own.user.id, version: 1, accepted: true, at: iso(START) };

const asLocation = ({ at, lat, lng }) => ({
  timestamp: at,
  coords: { latitude: lat, longitude: lng, speed: 10, accuracy: 5 },
});

/** Loads the app's modules afresh over the storage and files that the last launch left. */
async function launch(appState, disk, clockLead = 0) {
  jest.resetModules();
  jest.clearAllTimers();
  jest.setSystemTime(START + clockLead);
  require("react-native").AppState.currentState = appState;
  const asyncStorage = require("@react-native-async-storage/async-storage");
  asyncStorage.__INTERNAL_MOCK_STORAGE__ = disk.values;
  const { pointStore } = require("@/device/storage/chunk-stores");
  for (const [name, text] of disk.files) await pointStore.write(name, text);

  const Location = require("expo-location");
  const TaskManager = require("expo-task-manager");
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  TaskManager.isTaskRegisteredAsync.mockResolvedValue(true);
  // The phone is locked, and its keychain cannot be read.
  require("expo-secure-store").getItemAsync.mockRejectedValue(new Error("Locked"));

  const { records } = require("@/device/storage");
  const { storageKeys } = require("@/sync/storage-keys");
  const cache = (part, value) => records.write(storageKeys.cache(own.user.id, part), value);
  await records.write(storageKeys.lastUser, own.user.id);
  await records.write(storageKeys.profile(own.user.id), own.user);
  await cache("own", {
    etag: "own",
    body: { ...own, tracking: { notice, lastChange: null }, ...disk.work },
  });
  await cache("firm", { etag: "firm", body: firm });
  await cache("stamp", { own: "own", firm: "firm", pulledAt: START });

  const { startShiftTracking, checkTracking } = require("@/stores/tracking");
  startShiftTracking();
  await checkTracking();
  const [[, task]] = TaskManager.defineTask.mock.calls;
  const deliverAtOnce = (fixes) =>
    task({ data: { locations: fixes.map(asLocation) }, error: null });

  return {
    Location,
    deliverAtOnce,
    async deliver(fixes) {
      jest.advanceTimersByTime(Math.max(0, fixes.at(-1).at - Date.now()));
      await deliverAtOnce(fixes);
    },
    /** Kills the app, and gives the points that it left on the disk. */
    async kill() {
      await checkTracking();
      disk.files = await Promise.all(
        (await pointStore.names()).map(async (name) => [name, await pointStore.read(name)]),
      );
      return disk.files.flatMap(([, text]) => JSON.parse(text).points).sort((a, b) => a.at - b.at);
    },
  };
}

const diskWith = (work) => ({ values: {}, files: [], work });
const seconds = (points) => points.map(({ at }) => (at - START) / SECOND);

beforeEach(() =>
  jest.useFakeTimers({ now: START, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] }),
);
afterEach(() => jest.useRealTimers());

test("an open shift starts a stream that neither platform pauses for a parked truck", async () => {
  const { Location } = await launch("active", diskWith({ shifts: [shift] }));
  expect(Location.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [
      expect.any(String),
      {
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: "Location is being logged" },
      },
    ],
  ]);
});

test.each([
  ["the phone's clock", HOUR, HOUR],
  ["the phone's clock", -DAY, -DAY],
  ["the satellites", HOUR, 0],
  ["the satellites", -DAY, 0],
])("fixes dated by %s get the server's time on a phone %i ms out", async (_by, lead, stampLead) => {
  const disk = diskWith({ shifts: [shift] });
  disk.values.clock = JSON.stringify({ lastReading: START, correction: -lead, offset: 0 });
  const app = await launch("active", disk, lead);
  jest.advanceTimersByTime(120 * SECOND);
  await app.deliverAtOnce(
    fixesEvery(60, 0, 120).map((fix) => ({ ...fix, at: fix.at + stampLead })),
  );
  const points = await app.kill();
  expect(seconds(points)).toEqual([0, 60, 120]);
  expect(points.filter(({ misdated }) => misdated)).toEqual([]);
});

test("a launch with no screen logs held-back fixes, and a locked keychain loses none", async () => {
  const disk = diskWith({ shifts: [shift] });
  const onScreen = await launch("active", disk);
  await onScreen.deliver([fixAt(0)]);
  await onScreen.kill();

  const headless = await launch("background", disk);
  await headless.deliver([fixAt(30), ...fixesEvery(60, 60, 720)]);
  const points = await headless.kill();
  expect(seconds(points)).toEqual(seconds(fixesEvery(60, 0, 720)));
  expect(points[0].speedKmh).toBe(36);
  expect(headless.Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(headless.Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(require("@/stores/session").useSession.getState().status).toBe("signedIn");

  const { lastPosition } = require("@/device/location/last-position");
  expect(lastPosition()).toEqual({ lat: -27.55, lng: 153, accuracyM: 5 });
  jest.advanceTimersByTime(120 * SECOND);
  expect(lastPosition()).toBeNull();
});

test.each([
  ["closed", { status: "closed", endAt: iso(START) }],
  ["blocked", { status: "blocked" }],
])("a %s shift stops the stream and logs nothing", async (_, change) => {
  const app = await launch("background", diskWith({ shifts: [{ ...shift, ...change }] }));
  await app.deliver([fixAt(60)]);
  expect(await app.kill()).toEqual([]);
  expect(app.Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ["ended", "sign-in", { ended: true }, "expired", 1],
  ["deactivated", "deactivated", true, "signedIn", 0],
])(
  "once access is %s, a restart keeps break warnings, and GPS unless deactivated",
  async (_, note, value, status, points) => {
    const disk = diskWith({ shifts: [shift] });
    disk.values[`${note}/${own.user.id}`] = JSON.stringify(value);
    const app = await launch("active", disk);
    await app.deliver([fixAt(0)]);
    await require("@/stores/break-warnings").checkBreakWarnings();
    expect(await app.kill()).toHaveLength(points);
    expect(app.Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1 - points);
    expect(require("expo-notifications").scheduleNotificationAsync).toHaveBeenCalled();
    expect(require("@/stores/session").useSession.getState().status).toBe(status);
  },
);

test.each([
  ["background", 1, 1],
  ["background", 0, 0],
  ["active", 1, 0],
])("in the %s state with %i unsent, a fix starts %i rounds", async (appState, pending, rounds) => {
  const app = await launch("active", diskWith({ shifts: [shift] }));
  await app.deliver([fixAt(0)]);
  require("react-native").AppState.currentState = appState;
  const { currentEngine, useSyncState } = require("@/stores/engine");
  const sync = jest.spyOn(currentEngine(), "sync");
  useSyncState.setState({ counts: { pending, failed: pending, attention: 0 } });
  await app.deliver([fixAt(60)]);
  expect(sync.mock.calls).toEqual(Array(rounds).fill([{ pull: true }]));
});

test("driving during a break sounds one reminder", async () => {
  const rest = {
    id: "rest",
    kind: "rest",
    source: "logged",
    startAt: iso(START + SECOND),
    endAt: null,
    madeAt: iso(START + SECOND),
  };
  const app = await launch("active", diskWith({ shifts: [shift], workRest: [rest] }));
  for (const fix of fixesEvery(30, 30, 400, (s) => s * 20)) await app.deliver([fix]);
  const notices = require("expo-notifications").scheduleNotificationAsync.mock.calls.map(
    ([{ content }]) => content,
  );
  expect(notices.filter(({ title }) => title === "Your break is still running")).toMatchObject([
    { sound: true },
  ]);
});
