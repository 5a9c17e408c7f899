import { HELD_PIECES_HEADER, IN_PIECES } from "@tjd/core/pieces";
import { isRefusal, refuse } from "@tjd/core/refusals";
import type { FastifyReply } from "fastify";
import { hash } from "node:crypto";
import type { z } from "zod";
import { compiled } from "./compiled-schemas";
import { inPieces } from "./pieces";

export interface Answer {
  status: number;
  json: string;
}

export function answerFor(outcome: unknown, allowed?: z.ZodType): Answer {
  if (outcome === undefined && allowed) return answerFor(refuse("not_found", "Record"));
  if (!isRefusal(outcome)) {
    const body = allowed ? compiled(allowed).parse(outcome) : { ok: true };
    return { status: 200, json: JSON.stringify(body) };
  }
  const { status, code, reason, field, current, kept } = outcome;
  return { status, json: JSON.stringify({ code, reason, field, current, kept }) };
}

/** Sets the ETag, and says whether the caller already holds that version. */
export function callerHolds(reply: FastifyReply, version: string | Buffer): boolean {
  const etag = `W/"${hash("sha1", version, "base64url")}"`;
  reply.header("etag", etag);
  return reply.request.headers["if-none-match"] === etag;
}

export function sendAnswer(reply: FastifyReply, { status, json }: Answer): FastifyReply {
  const wantsEtag = status === 200 && reply.request.method === "GET";
  // Encoded once, where the hash, the length and the socket would each do so again.
  const body = wantsEtag ? Buffer.from(json) : json;
  if (wantsEtag && callerHolds(reply, body)) return reply.code(304).send();
  reply.type("application/json; charset=utf-8");
  const held = reply.request.headers[HELD_PIECES_HEADER];
  if (!wantsEtag || !held) return reply.code(status).send(body);
  // Pieces mean something only to the request that they answer.
  reply.code(IN_PIECES).header("cache-control", "no-store");
  return reply.send(JSON.stringify(inPieces(json, String(held))));
}
