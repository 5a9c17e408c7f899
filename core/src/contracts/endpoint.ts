import type { z } from "zod";

/** One call of the API. The server mounts it, and the app calls it. */
export interface Endpoint {
  method: "GET" | "POST" | "PATCH" | "DELETE";
  /** Under `/api`. */
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** An allow-list: nothing else is sent. Left out, the answer is a file. */
  answer?: z.ZodType;
  /** The contract version that added it, if not the first. */
  since?: number;
  /** The same for a field of its query or body, by its dotted path. */
  fieldsSince?: Record<string, number>;
}

/** A feature's calls. The app's build keeps only an export whose name ends in `Api`. */
export type Endpoints = Record<string, Endpoint>;
