import type { FastifyInstance } from "fastify";

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
export type Headers = Record<string, string>;

export interface Reply<Body = unknown> {
  status: number;
  headers: Headers;
  bytes: Buffer;
  /** Parsed when the answer is JSON. */
  body: Body;
}

/** Carries one call to the API. `path` is under `/api`. */
export type Transport = (
  method: Method,
  path: string,
  body: unknown,
  headers: Headers,
) => Promise<Reply>;

function encode(body: unknown, headers: Headers): { body?: string | FormData; headers: Headers } {
  if (body === undefined || body instanceof FormData) return { body, headers };
  return {
    body: JSON.stringify(body),
    headers: { "content-type": "application/json", ...headers },
  };
}

function replyOf(status: number, headers: Headers, bytes: Buffer): Reply {
  const isJson = bytes.length > 0 && headers["content-type"]?.startsWith("application/json");
  return { status, headers, bytes, body: isJson ? JSON.parse(bytes.toString()) : undefined };
}

export function injectedTransport(app: FastifyInstance): Transport {
  return async (method, path, body, headers) => {
    const encoded = encode(body, headers);
    const answer = await app.inject({
      method,
      url: `/api${path}`,
      headers: encoded.headers,
      payload: encoded.body,
    });
    return replyOf(answer.statusCode, answer.headers as Headers, answer.rawPayload);
  };
}

export function httpTransport(origin: string): Transport {
  return async (method, path, body, headers) => {
    const answer = await fetch(`${origin}/api${path}`, { method, ...encode(body, headers) });
    return replyOf(
      answer.status,
      Object.fromEntries(answer.headers),
      Buffer.from(await answer.arrayBuffer()),
    );
  };
}
