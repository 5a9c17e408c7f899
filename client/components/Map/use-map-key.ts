import Constants from "expo-constants";

// The key itself is compiled into the native map when the app is built.
const BUILT_IN = "built-in";

export function useMapKey(): string | null {
  return Constants.expoConfig?.extra?.hasMapsKey ? BUILT_IN : null;
}
