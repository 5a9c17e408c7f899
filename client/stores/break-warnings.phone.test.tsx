import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { clock, now } from "@/device/clock";
import { pulls, renderAsDriver } from "@/testing/render-app";
import { allowBreakWarnings, checkBreakWarnings, startBreakWarnings } from "./break-warnings";

type Request = Notifications.NotificationRequestInput & { trigger: { seconds?: number } };

const ALLOWED = { granted: true, status: "granted", importance: 7 };
const mockSystem = { waiting: [] as Request[], shown: [] as Request[], ...ALLOWED };

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, MAX: 7 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ ...mockSystem, canAskAgain: false }),
  getNotificationChannelAsync: async () => mockSystem,
  getAllScheduledNotificationsAsync: async () => mockSystem.waiting,
  cancelAllScheduledNotificationsAsync: async () => (mockSystem.waiting = []),
  scheduleNotificationAsync: async (request: Request) =>
    (request.trigger.seconds ? mockSystem.waiting : mockSystem.shown).push(request),
}));

const waiting = () =>
  mockSystem.waiting.map(({ content, trigger }) => [
    content.title,
    Math.round(trigger.seconds! / 60),
  ]);

async function workingFor(minutes: number) {
  const { fatigue } = pulls.newDriver.own;
  const shifts = [
    { id: "shift", workStartAt: iso(now() - minutes * MINUTE), endAt: null, lightVehicle: false },
  ];
  await renderAsDriver("/rest-log", { fatigue: { ...fatigue, shifts } });
  await act(checkBreakWarnings);
}

beforeAll(startBreakWarnings);
beforeEach(() => Object.assign(mockSystem, { waiting: [], shown: [], ...ALLOWED }));
afterEach(() => act(checkBreakWarnings));

test("warnings are scheduled with sound and no signal, and cancelled when work stops", async () => {
  await workingFor(60);
  expect(waiting()).toEqual([
    ["Break due in 30 min", 225],
    ["Break due in 10 min", 245],
    ["Work limit reached", 255],
  ]);
  expect(mockSystem.waiting[0]).toMatchObject({
    content: { sound: true },
    trigger: { channelId: "break-warnings" },
  });
  const channels = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls;
  expect(channels[0]?.[0]).toBe(Platform.OS === "android" ? "break-warnings" : undefined);

  fireEvent.press(screen.getByRole("button", { name: "Stop work" }));
  await waitFor(() => expect(waiting()).toEqual([]));
});

test("of the warnings already due, only the most urgent sounds, and only once", async () => {
  await workingFor(308);
  await act(checkBreakWarnings);
  expect(mockSystem.shown.map(({ content }) => content.title)).toEqual(["Break due in 10 min"]);
  expect(waiting()).toEqual([["Work limit reached", 7]]);
  expect(screen.getByText(/10 min warning/)).toBeOnTheScreen();
});

test.each([60, -60])(
  "a clock changed by %i min has the system's warnings set afresh, as it times them by that clock",
  async (minutes) => {
    await workingFor(60);
    const before = waiting();
    for (const { trigger } of mockSystem.waiting) trigger.seconds! -= minutes * 60;
    const wall = Date.now.bind(Date);
    const changed = jest.spyOn(Date, "now").mockImplementation(() => wall() + minutes * MINUTE);
    await act(async () => clock.startExchange()(wall()));
    await waitFor(() => expect(waiting()).toEqual(before));
    changed.mockRestore();
    await act(async () => clock.startExchange()(wall()));
  },
);

const WAYS_OFF = {
  refused: { granted: false, status: "denied" },
  ...(Platform.OS === "android" && {
    "turned off for the app": { status: "denied" },
    "turned off for break warnings alone": { importance: 2 },
  }),
};

test.each(Object.keys(WAYS_OFF))(
  "with notifications %s, the gauge says so and opens the settings",
  async (way) => {
    await workingFor(60);
    Object.assign(mockSystem, WAYS_OFF[way]);
    await act(allowBreakWarnings);
    jest.mocked(openSettings).mockClear();
    expect(screen.getByText("Break warnings are off")).toBeOnTheScreen();
    fireEvent.press(screen.getByRole("button", { name: "Allow notifications" }));
    await waitFor(() => expect(openSettings).toHaveBeenCalled());
  },
);
