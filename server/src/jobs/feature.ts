import type { Feature } from "../http/feature";

export const jobs: Feature = { routes: [] };
