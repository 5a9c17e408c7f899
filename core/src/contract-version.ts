import type { Endpoint } from "./contracts/endpoint";

/** Rises in each release whose requests gain an endpoint or a field. */
export const CONTRACT_VERSION = 2;

/** What a server that states no version speaks. */
export const FIRST_CONTRACT_VERSION = 1;

export const CONTRACT_VERSION_HEADER = "contract-version";

function holds(value: unknown, path: string[]): boolean {
  if (value === undefined || value === null) return false;
  const [field, ...rest] = path;
  if (field === undefined) return true;
  return [value].flat().some((each) => holds((each as Record<string, unknown>)[field], rest));
}

/** The oldest contract under which a server would drop no part of this request. */
export function versionNeededBy(
  { since = FIRST_CONTRACT_VERSION, fieldsSince = {} }: Endpoint,
  { query, body }: { query?: unknown; body?: unknown },
): number {
  const used = Object.entries(fieldsSince).filter(([path]) =>
    holds([query ?? {}, body ?? {}], path.split(".")),
  );
  return Math.max(since, ...used.map(([, version]) => version));
}
