import type { LocalNotifications } from "./types";

const PITCH_HZ = 880;
const BEEP_SECONDS = 0.6;

function beep(): void {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { frequency: PITCH_HZ });
  tone.connect(audio.destination);
  tone.onended = () => void audio.close();
  tone.start();
  tone.stop(BEEP_SECONDS);
}

/** A page cannot schedule anything for after it closes. It shows the words itself, and beeps. */
export const notifications: LocalNotifications = {
  permission: async () => "browser",
  allow: async () => {},
  openExactAlarmSetting: null,
  notifyNow: async () => beep(),
  reschedule: async () => {},
};
