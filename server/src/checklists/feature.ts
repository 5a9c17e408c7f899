import type { Feature } from "../http/feature";

export const checklists: Feature = { routes: [] };
