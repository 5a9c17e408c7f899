import type { Feature } from "../http/feature";

export const gps: Feature = { routes: [] };
