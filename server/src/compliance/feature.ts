import type { Feature } from "../http/feature";

export const compliance: Feature = { routes: [] };
