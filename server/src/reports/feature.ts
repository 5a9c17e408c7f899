import type { Feature } from "../http/feature";

export const reports: Feature = { routes: [] };
