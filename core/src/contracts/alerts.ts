import { z } from "zod";
import { ALERT_KINDS } from "../alerts/kinds";
import { Id, IdParams, IsoTime, pageOf, PageQuery, Scalar } from "./common";
import type { Endpoints } from "./endpoint";

const Kind = z.enum(ALERT_KINDS);

export const AlertDetail = z.record(z.string(), Scalar);
export type AlertDetail = z.infer<typeof AlertDetail>;

export const Alert = z.object({
  id: z.string(),
  orgId: z.string(),
  kind: Kind,
  refId: z.string(),
  message: z.string(),
  driverId: z.string().nullable(),
  jobId: z.string().nullable(),
  shiftId: z.string().nullable(),
  /** Facts particular to the kind, such as a fatigue alert's `basis` and `state`. */
  detail: AlertDetail,
  /** When it happened; `createdAt` is when the server learnt of it. */
  occurredAt: IsoTime,
  createdAt: IsoTime,
  acknowledgedBy: z.string().nullable(),
  acknowledgedByName: z.string().nullable(),
  acknowledgedAt: IsoTime.nullable(),
  /** Set when the cause has gone, such as "Was on time". */
  resolution: z.string().nullable(),
  resolvedAt: IsoTime.nullable(),
});
export type Alert = z.infer<typeof Alert>;

export const AlertQuery = PageQuery.extend({
  /** Neither acknowledged nor resolved. */
  open: z.stringbool().optional(),
  /** One kind, or several with commas between. */
  kind: z
    .string()
    .transform((kinds) => kinds.split(","))
    .pipe(z.array(Kind))
    .optional(),
  refId: Id.optional(),
  driverId: Id.optional(),
  jobId: Id.optional(),
  shiftId: Id.optional(),
});

export const alertsOwnWork = { alerts: z.array(Alert) };

export const alertsApi = {
  list: {
    method: "GET",
    path: "/alerts",
    summary: "The alert feed, newest first: the office's, or a driver's own",
    query: AlertQuery,
    answer: pageOf(Alert),
  },
  get: {
    method: "GET",
    path: "/alerts/:id",
    summary: "One of the office's alerts",
    params: IdParams,
    answer: Alert,
  },
  acknowledge: {
    method: "PATCH",
    path: "/alerts/:id",
    summary: "Acknowledge an alert, which does not clear its cause",
    params: IdParams,
    answer: Alert,
  },
} as const satisfies Endpoints;
