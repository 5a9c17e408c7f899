import type { Feature } from "../http/feature";

export const shifts: Feature = { routes: [] };
