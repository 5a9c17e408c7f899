import type { AlertKind, KindAbout } from "@tjd/core/alerts/kinds";
import type { AlertDetail } from "@tjd/core/contracts/alerts";
import type { Db, Row, Schema } from "../db/schema";
import type { Scope } from "../http/context";
import type { AlertContent } from "./raise";

type Given<Value> = Value | Promise<Value>;
export type StoredAlert = Row<"alerts">;
export type Identified = { id: string };

export interface Watch<Column = string> {
  /** An update counts when it sets one of these. An insert or a delete always counts. */
  columns: readonly Column[];
  /** The subjects that these rows bear on. Default: the rows are the subjects. */
  bearsOn?: (db: Db, rowIds: string[]) => Promise<Identified[]>;
}

/** A kind of record that alerts are about. */
export interface Subject<Facts extends Identified = Identified> {
  /** Stored with its due times, so it never changes. */
  name: string;
  /** All that its causes read. A transaction that writes any of it checks them before it commits. */
  watches: { [Table in keyof Schema]?: Watch<keyof Schema[Table] & string> };
  load(db: Db, ids: string[]): Promise<Facts[]>;
  /** The column of an alert that names it. Default: `refId`. */
  namedBy?: "jobId";
  /** Tells its alerts from another subject's of the same kind, as a device may reuse an id. */
  owns?(detail: AlertDetail): boolean;
  /** Resolves the alerts of one that no longer exists. */
  whenDeleted?: string;
}

/** An alert whose cause is true. With no occasion, a record has one such alert at a time. */
export interface TrueAlert extends AlertContent {
  /** Default: the subject's id. */
  refId?: string;
}

export interface Finding {
  alerts: TrueAlert[];
  /** The resolution of any other alert of this kind and subject. Null leaves it unresolved. */
  otherwise: string | ((alert: StoredAlert) => Given<string | null>);
  /** When time alone may change the finding. */
  holdsUntil?: number | null;
  /** Causes that came and went before the server heard of them. Each is stored resolved. */
  missed?: (TrueAlert & { resolution: string })[];
}

/** When alerts of one kind, about a state, are true. */
export interface Cause<
  Kind extends KindAbout<"state"> = KindAbout<"state">,
  Facts extends Identified = Identified,
> {
  kind: Kind;
  /** Null when its feature works out the facts itself, and gives them to `matchAlerts`. */
  subject: Subject<Facts> | null;
  find(facts: Facts, scope: Scope): Given<Finding>;
  /** Its words follow the facts. By default an alert keeps those that it was raised with. */
  isReworded?: true;
  /** Puts a reworded alert before the office again, though it was acknowledged. */
  hasWorsened?(before: AlertDetail, after: AlertDetail): boolean;
}

/** What overtakes news, or answers an event, of one kind. */
export interface Ending<Facts extends Identified = Identified> {
  kind: Exclude<AlertKind, KindAbout<"state">>;
  subject: Subject<Facts>;
  /** Null while the alert still stands. */
  resolution(facts: Facts, alert: StoredAlert): string | null;
}

/** A kind about a state that has no cause fails the type check. */
export type EveryCause = { [Kind in KindAbout<"state">]: [Cause<Kind>, ...Cause<Kind>[]] };
