import { iso } from "@tjd/core/time/iso";
import { AppState } from "react-native";
import { createSteadyClock } from "@/sync/steady-clock";

let wasOffScreen = false;

AppState.addEventListener("change", () => {
  wasOffScreen = true;
});

export const clock = createSteadyClock({
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  mayHaveSlept() {
    const answer = wasOffScreen || AppState.currentState !== "active";
    wasOffScreen = false;
    return answer;
  },
});

/** Epoch milliseconds on the server's clock, once it has been heard. Every record is stamped with it. */
export const now = clock.now;

export function nowIso(): string {
  return iso(now());
}
