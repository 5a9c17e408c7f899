import assert from "node:assert/strict";
import { expo } from "../lib/run.js";

// Libraries' own manifests add the camera, notifications and boot permissions as Android builds.
const ANDROID_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "SCHEDULE_EXACT_ALARM",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

const IOS_PERMISSIONS = [
  "NSCameraUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationAlwaysUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

async function nativeProjects() {
  let json = "";
  await expo(["config", "--type", "introspect", "--json"], {
    stdio: ["ignore", "pipe", "inherit"],
    onOutput: (text) => (json += text),
  });
  return JSON.parse(json)._internal.modResults;
}

/** Fails unless the phone apps ask for exactly what they need. */
export async function checkPermissions() {
  const { ios, android } = await nativeProjects();
  const { manifest } = android.manifest;
  const asked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(asked.sort(), ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");

  const explained = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(explained.sort(), IOS_PERMISSIONS);
  assert.ok(ios.infoPlist.UIBackgroundModes.includes("location"));
  assert.deepEqual(ios.entitlements, {});
}
