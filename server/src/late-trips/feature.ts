import { deliveryAccepted } from "../deliveries/conflicts";
import type { Feature } from "../http/feature";
import { loadingRefused } from "../loads/standing";
import { restoreTrip } from "./restore";
import { resumeCarriage } from "./resume";

export const lateTrips: Feature = {
  routes: [],
  hooks: [deliveryAccepted.register(restoreTrip), loadingRefused.register(resumeCarriage)],
};
