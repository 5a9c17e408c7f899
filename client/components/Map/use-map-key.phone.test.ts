import { useMapKey } from "./use-map-key";

jest.mock("expo/config-plugins", () => ({
  withEntitlementsPlist: (config) => config,
  withGradleProperties: (config) => config,
}));
jest.mock("expo-constants", () => ({
  get expoConfig() {
    let config;
    jest.isolateModules(() => (config = jest.requireActual("@/app.config")));
    return config;
  },
}));

test("a phone draws streets only when it was built with a key", () => {
  process.env.GOOGLE_MAPS_KEY = "key";
  expect(useMapKey()).not.toBeNull();
  delete process.env.GOOGLE_MAPS_KEY;
  expect(useMapKey()).toBeNull();
});
