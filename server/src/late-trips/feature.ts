import { deliveryAccepted } from "../deliveries/conflicts";
import type { Feature } from "../http/feature";
import { restoreTrip } from "./restore";

export const lateTrips: Feature = { routes: [], hooks: [deliveryAccepted.register(restoreTrip)] };
