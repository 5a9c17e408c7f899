export interface LocalNotice {
  /** A second notice with the same key replaces the first. */
  key?: string;
  title: string;
  body: string;
}

interface TimedNotice extends LocalNotice {
  key: string;
  inMs: number;
}

/** "browser" can show notices only while the app stays open. */
export type NoticePermission = "granted" | "unasked" | "denied" | "browser";

/** Notices raised by the device itself, with sound and vibration. They need no signal. */
export interface LocalNotifications {
  permission(): Promise<NoticePermission>;
  /** Asks for permission, or opens the settings once it has been refused. */
  allow(): Promise<void>;
  /** Opens the setting that lets notices fire on the minute. Null where there is no such setting. */
  openExactAlarmSetting: (() => Promise<unknown>) | null;
  /** Does nothing when a notice with this key has been scheduled, unless that was cancelled. */
  notifyNow(notice: LocalNotice): Promise<void>;
  /** Replaces every notice that is waiting to fire. */
  reschedule(notices: TimedNotice[]): Promise<void>;
}
