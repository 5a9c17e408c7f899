import type { Feature } from "../http/feature";

export const partners: Feature = { routes: [] };
