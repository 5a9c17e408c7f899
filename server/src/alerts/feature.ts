import { alertsApi, Alert } from "@tjd/core/contracts/alerts";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { audit } from "../audit/audit";
import type { Write } from "../http/context";
import type { Feature } from "../http/feature";
import { route, writeRoute } from "../http/route";
import { ownWorkSlice } from "../workset/slices";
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
  }
  return (await findOfficeAlert(write, id))!;
}

export const alerts: Feature = {
  routes: [
    route(alertsApi.list, {
      access: "signedIn",
      handle: (read, { query }) => listAlerts(read, query),
    }),
    route(alertsApi.get, {
      access: ["watch"],
      handle: (read, { params }) => findOfficeAlert(read, params.id),
    }),
    writeRoute(alertsApi.acknowledge, {
      access: ["decide"],
      handle: (write, { params }) => acknowledge(write, params.id),
    }),
  ],
  hooks: [ownWorkSlice.register(async (read) => ({ alerts: await recentDriverAlerts(read) }))],
};
