import type { Feature } from "../http/feature";

export const deliveries: Feature = { routes: [] };
