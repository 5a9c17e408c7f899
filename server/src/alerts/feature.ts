import { Alert, AlertQuery } from "@tjd/core/contracts/alerts";
import { IdParams, pageOf } from "@tjd/core/contracts/common";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { audit } from "../audit/audit";
import type { Write } from "../http/context";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { findOfficeAlert, listAlerts, markAcknowledged, recentDriverAlerts } from "./queries";

async function acknowledge(write: Write, id: string): Promise<Alert | Refusal> {
  const alert = await findOfficeAlert(write, id);
  if (!alert) return refuse("not_found", "Alert");
  if (await markAcknowledged(write, id)) {
    await audit(write, {
      action: "acknowledged",
      subjectKind: "alert",
      subjectId: id,
      after: { message: alert.message },
    });
    write.changed.driver(alert.driverId);
  }
  return (await findOfficeAlert(write, id))!;
}

export const alerts: Feature = {
  routes: [
    route({
      method: "GET",
      url: "/alerts",
      summary: "The alert feed, newest first: the office's, or a driver's own",
      access: "signedIn",
      query: AlertQuery,
      answer: pageOf(Alert),
      handle: (read, { query }) => listAlerts(read, query),
    }),
    route({
      method: "GET",
      url: "/alerts/:id",
      summary: "One of the office's alerts",
      access: ["watch"],
      params: IdParams,
      answer: Alert,
      handle: (read, { params }) => findOfficeAlert(read, params.id),
    }),
    writeRoute({
      method: "PATCH",
      url: "/alerts/:id",
      summary: "Acknowledge an alert, which does not clear its cause",
      access: ["decide"],
      params: IdParams,
      answer: Alert,
      handle: (write, { params }) => acknowledge(write, params.id),
    }),
  ],
  ownWork: async (read) => ({ alerts: await recentDriverAlerts(read) }),
};
