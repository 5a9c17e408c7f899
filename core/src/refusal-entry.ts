interface RefusalEntry {
  status: 400 | 401 | 403 | 404 | 409 | 412 | 413 | 415 | 429;
  /** A sentence that the reader can act on. */
  reason: string | ((...details: never[]) => string);
}

export type RefusalEntries = Record<string, RefusalEntry>;
