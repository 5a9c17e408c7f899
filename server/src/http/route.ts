import type { Right } from "@tjd/core/access/roles";
import type { Refusal } from "@tjd/core/refusals";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";
import type { Read, Scope, Write } from "./context";

type Schema = z.ZodType | undefined;
type Parsed<Of extends Schema> = Of extends z.ZodType ? z.output<Of> : undefined;

export interface Input<Params extends Schema, Query extends Schema, Body extends Schema> {
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface Contract<
  Params extends Schema,
  Query extends Schema,
  Body extends Schema,
  Answer extends Schema,
> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Under `/api`. */
  url: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** An allow-list: nothing else is sent. Leave it out to send a file by returning `reply.send()`. */
  answer?: Answer;
}

type Outcome<Answer extends Schema> = Promise<
  (Answer extends z.ZodType ? z.input<Answer> : never) | Refusal | FastifyReply | undefined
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

interface PublicRoute<
  P extends Schema,
  Q extends Schema,
  B extends Schema,
  A extends Schema,
> extends Contract<P, Q, B, A> {
  handle(scope: Scope, input: Input<P, Q, B>): Outcome<A>;
}

interface SignedInRoute<
  P extends Schema,
  Q extends Schema,
  B extends Schema,
  A extends Schema,
> extends Contract<P, Q, B, A> {
  access: Access;
  /** When the device made it. A deactivated user may still send what they made before. */
  capturedAt?(body: Parsed<B>): number;
  handle(read: Read, input: Input<P, Q, B>): Outcome<A>;
}

interface WriteRoute<
  P extends Schema,
  Q extends Schema,
  B extends Schema,
  A extends Schema,
> extends Contract<P, Q, B, A> {
  access: Access;
  /** Also opens the route to a deactivated user, as `capturedAt` does. */
  evidence?(body: Parsed<B>, params: Parsed<P>): Evidence;
  /** Refusals after which the handler has stored the evidence itself. */
  keepsOwnEvidence?: Refusal["code"][];
  /** A driver's write marks their own work as changed, unless an `ownWorkStamp` covers it. */
  stamped?: boolean;
  handle(write: Write, input: Input<P, Q, B>): Outcome<A>;
}

type Any = z.ZodType;
export type AnyWriteRoute = WriteRoute<Any, Any, Any, Any> & { kind: "write" };
export type Route =
  | (PublicRoute<Any, Any, Any, Any> & { kind: "public" })
  | (SignedInRoute<Any, Any, Any, Any> & { kind: "plain" })
  | AnyWriteRoute;

/** Needs no token. */
export function publicRoute<
  P extends Schema = undefined,
  Q extends Schema = undefined,
  B extends Schema = undefined,
  A extends Schema = undefined,
>(definition: PublicRoute<P, Q, B, A>): Route {
  return { ...definition, kind: "public" } as Route;
}

/** Signed in, with no transaction or receipt: a read, or a write that calls `transact` itself. */
export function route<
  P extends Schema = undefined,
  Q extends Schema = undefined,
  B extends Schema = undefined,
  A extends Schema = undefined,
>(definition: SignedInRoute<P, Q, B, A>): Route {
  return { ...definition, kind: "plain" } as Route;
}

/** One transaction with a receipt. A returned refusal commits too, so check before writing. */
export function writeRoute<
  P extends Schema = undefined,
  Q extends Schema = undefined,
  B extends Schema = undefined,
  A extends Schema = undefined,
>(definition: WriteRoute<P, Q, B, A>): Route {
  return { ...definition, kind: "write" } as Route;
}
