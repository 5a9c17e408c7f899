export function onNetworkChange(listener: () => void): void {
  addEventListener("online", listener);
  addEventListener("offline", listener);
}
