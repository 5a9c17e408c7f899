import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as IntentLauncher from "expo-intent-launcher";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";
import { renderSignedOut } from "@/testing/render-app";

jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-intent-launcher", () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const DENIED = { status: "denied", granted: false, canAskAgain: false };
const UNASKED = { status: "undetermined", granted: false, canAskAgain: true };

function permit(foreground, background, servicesOn = true) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(foreground);
  jest.mocked(Location.getBackgroundPermissionsAsync).mockResolvedValue(background);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(servicesOn);
}

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
afterEach(() => jest.clearAllMocks());

test("acceptance 2: with location denied the prompt says so, and its button opens the settings", async () => {
  permit(DENIED, DENIED);
  await renderSignedOut("/launch");
  await screen.findByText("Location permission: denied");
  press("Open location settings");
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));

  press("Continue");
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("with location off for the whole device, Android opens that switch's own page", async () => {
  permit(GRANTED, GRANTED, false);
  await renderSignedOut("/launch");
  await screen.findByText(/switched off for this whole device/);
  press("Open location settings");
  const opener = Platform.OS === "android" ? IntentLauncher.startActivityAsync : openSettings;
  await waitFor(() => expect(opener).toHaveBeenCalledTimes(1));
});

test("permission is asked a level at a time, with a warning until it is always and precise", async () => {
  permit(UNASKED, UNASKED);
  await renderSignedOut("/launch");
  await screen.findByText("Location permission: not asked yet");

  const rough = { ...GRANTED, ios: { accuracy: "reduced" }, android: { accuracy: "coarse" } };
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockImplementation(async () => permit(rough, UNASKED));
  press("Allow location");
  await screen.findByText("Location permission: while using");
  expect(screen.getAllByText(/Logging may be incomplete/)).toHaveLength(2);

  jest
    .mocked(Location.requestBackgroundPermissionsAsync)
    .mockImplementation(async () => permit(GRANTED, GRANTED));
  press("Allow all the time");
  await screen.findByText("Location permission: always");
  expect(screen.queryByText(/Logging may be incomplete/)).toBeNull();
});
