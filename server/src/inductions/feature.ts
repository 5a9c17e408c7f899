import type { Feature } from "../http/feature";

export const inductions: Feature = { routes: [] };
