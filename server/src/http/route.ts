import type { Right } from "@tjd/core/access/roles";
import type { Endpoint } from "@tjd/core/contracts/endpoint";
import type { Refusal } from "@tjd/core/refusals";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";
import type { Read, Scope, Write } from "./context";

type Parsed<Of extends Endpoint, Part extends keyof Endpoint> = z.output<Of[Part]>;

export interface Input<Of extends Endpoint = Endpoint> {
  params: Parsed<Of, "params">;
  query: Parsed<Of, "query">;
  body: Parsed<Of, "body">;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A file is sent by returning `reply.send()`. */
type Outcome<Of extends Endpoint> = Promise<
  | (Of extends { answer: infer Answer } ? z.input<Answer> : never)
  | Refusal
  | FastifyReply
  | undefined
>;

/** Anyone signed in, or the holder of any one of these rights. */
type Access = "signedIn" | readonly [Right, ...Right[]];

/** What a driver's write records, for keeping it as "recorded, not applied" after a 409. */
export interface Evidence {
  kind: string;
  /** When the device made it. Default: now. */
  at: number | undefined;
  jobId?: string | null;
  shiftId?: string | null;
  fileKeys?: string[];
}

interface PublicHandling<Of extends Endpoint> {
  handle(scope: Scope, input: Input<Of>): Outcome<Of>;
}

interface SignedInHandling<Of extends Endpoint> {
  access: Access;
  /** Opens the route to a deactivated driver, whose device may still have work to send. */
  takesOutbox?: true;
  handle(read: Read, input: Input<Of>): Outcome<Of>;
}

interface WriteHandling<Of extends Endpoint> {
  access: Access;
  /**
   * Also opens the route to a deactivated driver. Their request is held, and once accepted is given
   * to `handle` with its `params` and `body` alone.
   */
  evidence?(body: Parsed<Of, "body">, params: Parsed<Of, "params">): Evidence | null;
  /** Refusals after which the handler has stored the evidence itself. */
  keepsOwnEvidence?: Refusal["code"][];
  handle(write: Write, input: Input<Of>): Outcome<Of>;
}

export type AnyWriteRoute = Endpoint & WriteHandling<Endpoint> & { kind: "write" };
export type Route =
  | (Endpoint & PublicHandling<Endpoint> & { kind: "public" })
  | (Endpoint & SignedInHandling<Endpoint> & { kind: "plain" })
  | AnyWriteRoute;

/** Needs no token. */
export function publicRoute<Of extends Endpoint>(
  endpoint: Of,
  handling: PublicHandling<Of>,
): Route {
  return { ...endpoint, ...handling, kind: "public" } as Route;
}

/** Signed in, with no transaction or receipt: a read, or a write that calls `transact` itself. */
export function route<Of extends Endpoint>(endpoint: Of, handling: SignedInHandling<Of>): Route {
  return { ...endpoint, ...handling, kind: "plain" } as Route;
}

/** One transaction with a receipt. A returned refusal commits too, so check before writing. */
export function writeRoute<Of extends Endpoint>(endpoint: Of, handling: WriteHandling<Of>): Route {
  return { ...endpoint, ...handling, kind: "write" } as Route;
}
