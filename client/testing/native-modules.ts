// Stands in for what only a phone has. jest-expo does the same for Expo's own modules.
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google",
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(),
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));

// jest-expo has none of the modules that only Android has.
jest.mock("expo-intent-launcher/build/ExpoIntentLauncher", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

// Every call is a mock, and location starts out allowed.
jest.mock("expo-location", () => {
  const location = jest.createMockFromModule<Record<string, jest.Mock>>("expo-location");
  const granted = { status: "granted", granted: true, canAskAgain: true };
  location.getForegroundPermissionsAsync.mockResolvedValue(granted);
  location.getBackgroundPermissionsAsync.mockResolvedValue(granted);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  return location;
});

// Under Jest the library takes itself to be in Expo Go, and warns about push.
jest.mock("expo-notifications/build/DevicePushTokenAutoRegistration.fx", () => ({}));

// The phone has no signal.
jest.requireActual("axios").defaults.adapter = (request: object) =>
  Promise.reject(
    new (jest.requireActual("axios").AxiosError)("Network Error", "ERR_NETWORK", request),
  );
