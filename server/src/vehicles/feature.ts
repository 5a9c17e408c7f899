import type { Feature } from "../http/feature";

export const vehicles: Feature = { routes: [] };
