import * as IntentLauncher from "expo-intent-launcher";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { FIX_EVERY_MS, toPoint, type DeviceLocation, type LocationPermission } from "./types";

// The system remembers this name across updates of the app.
const TASK = "shift-location";

async function readPermission(): Promise<LocationPermission> {
  const [foreground, background, servicesOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const approximate =
    foreground.ios?.accuracy === "reduced" || foreground.android?.accuracy === "coarse";
  const facts = { approximate: foreground.granted && approximate, servicesOff: !servicesOn };
  if (!servicesOn) return { ...facts, level: "denied", canAsk: false };
  if (!foreground.granted) {
    const unasked = foreground.status === Location.PermissionStatus.UNDETERMINED;
    return { ...facts, level: unasked ? "not_asked" : "denied", canAsk: foreground.canAskAgain };
  }
  if (background.granted) return { ...facts, level: "always", canAsk: false };
  return { ...facts, level: "while_using", canAsk: background.canAskAgain };
}

export const location: DeviceLocation = {
  readPermission,

  async askPermission() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
    else await Location.requestForegroundPermissionsAsync();
  },

  async openSettings() {
    // Android's device-wide switch is not on the app's own page. iOS has no link to its switch.
    if (Platform.OS === "android" && !(await Location.hasServicesEnabledAsync())) {
      await IntentLauncher.startActivityAsync(
        IntentLauncher.ActivityAction.LOCATION_SOURCE_SETTINGS,
      );
    } else {
      await Linking.openSettings();
    }
  },

  onFixes(handle) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      TASK,
      async ({ data, error }) => {
        // An error is a spell with no position, which shows by itself as a gap.
        if (!error) await handle(data.locations.map(toPoint));
      },
    );
  },

  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: FIX_EVERY_MS,
      // Android would otherwise wait for 50 m, and a parked truck would log nothing.
      distanceInterval: 0,
      // iOS ignores the interval above, and would wake the app every second.
      deferredUpdatesInterval: Platform.OS === "ios" ? FIX_EVERY_MS : 0,
      // The native default is true, whatever the types say.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stop() {
    if (await TaskManager.isTaskRegisteredAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};
