import type { Feature } from "../http/feature";

export const scheduler: Feature = { routes: [] };
