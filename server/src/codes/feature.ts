import type { Feature } from "../http/feature";

export const codes: Feature = { routes: [] };
