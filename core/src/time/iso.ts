/** An instant as the API writes it. */
export function iso(at: number): string;
export function iso(at: number | null): string | null;
export function iso(at: number | null): string | null {
  return at === null ? null : new Date(at).toISOString();
}

/** The instant that the API wrote, where it may have written none. */
export function parseIso(time: string | null | undefined): number | null {
  return time ? Date.parse(time) : null;
}
