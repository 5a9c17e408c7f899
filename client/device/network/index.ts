import NetInfo from "@react-native-community/netinfo";

/** A hint to try the server now. Only the server's answer shows that the app is online. */
export function onNetworkChange(listener: () => void): void {
  // Left alone, the library would probe a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(listener);
}
