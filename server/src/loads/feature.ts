import type { Feature } from "../http/feature";

export const loads: Feature = { routes: [] };
