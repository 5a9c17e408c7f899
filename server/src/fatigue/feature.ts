import type { Feature } from "../http/feature";

export const fatigue: Feature = { routes: [] };
