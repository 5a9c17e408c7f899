import type { Feature } from "../http/feature";

export const media: Feature = { routes: [] };
