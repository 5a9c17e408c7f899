const { withEntitlementsPlist, withGradleProperties } = require("expo/config-plugins");
const { version } = require("../package.json");

const APP_ID = process.env.APP_ID ?? "au.transportjobdispatch.app";
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_KEY;

const LOCATION_REASON =
  "Your position is logged while your shift is open, so that your office can follow its jobs.";

// Notifications are all local. The push entitlement would stop a free Apple account from signing.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

// Android's default of 6 MB is less than two weeks of unsent records.
const withRoomForOutbox = (config) =>
  withGradleProperties(config, (mod) => {
    const key = "AsyncStorage_db_size_in_MB";
    const others = mod.modResults.filter((line) => line.key !== key);
    mod.modResults = [...others, { type: "property", key, value: "64" }];
    return mod;
  });

/** @type {import("expo/config").ExpoConfig} */
const config = {
  name: "Transport Job Dispatch",
  slug: "transport-job-dispatch",
  scheme: "tjd",
  version,
  icon: "./assets/icon.png",
  userInterfaceStyle: "light",
  extra: { apiUrl: process.env.API_URL, hasMapsKey: Boolean(GOOGLE_MAPS_KEY) },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/icon-foreground.png", backgroundColor: "#3FE9DB" },
    // A restored outbox would send its items again from another phone.
    allowBackup: false,
    // Without exact alarms, Android may hold a break warning back for minutes.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  web: { output: "single", lang: "en-AU", favicon: "./assets/icon.png" },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: `${LOCATION_REASON} Choose Always to keep logging with the screen off.`,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Take photos of loads, defects, deliveries and documents.",
        photosPermission: "Attach photos of loads, defects, deliveries and documents.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    // Android draws only an icon's outline, here and in the GPS notice: the app's own is a blank square.
    ["expo-notifications", { icon: "./assets/icon-notification.png" }],
    ["expo-splash-screen", { image: "./assets/icon-foreground.png", imageWidth: 200 }],
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_KEY },
    ],
  ],
};

module.exports = withRoomForOutbox(withoutPush(config));
