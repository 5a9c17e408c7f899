import type { Feature } from "../http/feature";

export const dashboard: Feature = { routes: [] };
