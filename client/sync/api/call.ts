import type { Endpoint } from "@tjd/core/contracts/endpoint";
import type { z } from "zod";

/** A query's numbers and booleans are given as such, though they travel as text. */
type QueryOf<Schema, Sent = z.input<Schema>, Read = z.output<Schema>> = {
  [Name in keyof Sent]: NonNullable<Read[Name & keyof Read]> extends boolean
    ? boolean
    : unknown extends Sent[Name]
      ? Read[Name & keyof Read]
      : Sent[Name];
};

type Part<Name extends string, Value> = object extends Value
  ? { [Key in Name]?: Value }
  : { [Key in Name]: Value };

export type RequestOf<Of> = (Of extends { params: infer Schema }
  ? { params: z.input<Schema> }
  : object) &
  (Of extends { query: infer Schema } ? Part<"query", QueryOf<Schema>> : object) &
  (Of extends { body: infer Schema } ? { body: z.input<Schema> } : object);

export type AnswerOf<Of> = Of extends { answer: infer Schema } ? z.output<Schema> : never;

type KeyOfAny<Union> = Union extends object ? keyof Union : never;
type FieldOfAny<Union, Key> = Union extends object ? Union[Key & keyof Union] : never;

type WithoutExtras<Given, Allowed> = unknown extends Allowed
  ? Given
  : Given extends readonly (infer Item)[]
    ? readonly WithoutExtras<Item, Extract<Allowed, readonly unknown[]>[number]>[]
    : Given extends object
      ? {
          [Key in keyof Given]: Key extends KeyOfAny<Allowed>
            ? WithoutExtras<Given[Key], FieldOfAny<Allowed, Key>>
            : undefined;
        }
      : Given;

/**
 * A request as the last argument, which may be left out when nothing in it is needed. TypeScript
 * lets a spread carry unknown fields, which the server would drop, so this refuses them.
 */
export type Exactly<Given, Allowed, Or = never> = object extends Allowed
  ? [request?: (Given & NoInfer<WithoutExtras<Given, Allowed>>) | Or]
  : [request: (Given & NoInfer<WithoutExtras<Given, Allowed>>) | Or];

/** An endpoint with what is to be sent to it. */
export interface Call<Of extends Endpoint = Endpoint> {
  endpoint: Of;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

export function callTo<Of extends Endpoint, const Given extends RequestOf<Of>>(
  endpoint: Of,
  ...[request]: Exactly<Given, RequestOf<Of>>
): Call<Of> {
  return { endpoint, ...(request as object) };
}

/** Under the API's base URL. */
export function pathOf({ endpoint, params = {} }: Call): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]!));
}

export function axiosRequestFor(call: Call): {
  method: string;
  url: string;
  params?: object;
  data?: unknown;
} {
  return { method: call.endpoint.method, url: pathOf(call), params: call.query, data: call.body };
}
