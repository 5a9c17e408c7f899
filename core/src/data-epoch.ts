import { MINUTE } from "./time/units";

/** A device names the epoch that it is in step with. Each restore of a backup starts another. */
export const DATA_EPOCH_HEADER = "data-epoch";

/** A record's line in its outbox. Nothing else names a job that a restore has lost. */
export const RECORD_LABEL_HEADER = "record-label";
export const RECORD_LABEL_LENGTH = 100;

/** The epoch of data that has never been restored. */
export const FIRST_EPOCH = "first";

/** What a `server_restored` refusal gives as `current`. */
export interface DataEpoch {
  id: string;
  /** The backup that it began from. */
  backup?: { epoch: string; takenAt: number };
}

/** Covers writes that were under way during the backup, and machines whose clocks differ. */
const MARGIN = 10 * MINUTE;

/** What the server acknowledged before this time, to a device in `held`, it still has. */
export function lostFrom(held: string, { backup }: DataEpoch): number {
  return backup?.epoch === held ? backup.takenAt - MARGIN : 0;
}
