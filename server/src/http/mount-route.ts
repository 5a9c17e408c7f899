import { CONTRACT_VERSION, CONTRACT_VERSION_HEADER } from "@tjd/core/contract-version";
import { RefusalAnswer } from "@tjd/core/contracts/common";
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from "fastify";
import { admit } from "./admit";
import { answerFor, sendAnswer } from "./answer";
import type { Caller, Server } from "./context";
import { deviceClockOf } from "./device-receipt";
import { admitEpoch } from "./epoch";
import { HELD } from "./hold";
import type { CountRequest } from "./rate-limit";
import type { Route } from "./route";
import { runWrite } from "./run-write";
import { API_HEADERS } from "./security-headers";

declare module "fastify" {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

function schemaOf(route: Route): FastifySchema {
  const callers = route.kind === "public" ? ["anyone"] : [route.access].flat();
  return {
    summary: route.summary,
    description: `Open to: ${callers.join(", ")}`,
    security: route.kind === "public" ? [] : [{ accessToken: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: {
      ...(route.answer && { 200: route.answer }),
      ...(route.kind === "write" && route.evidence && { [HELD.status]: RefusalAnswer }),
      "4xx": RefusalAnswer,
    },
  };
}

async function serve(
  server: Server,
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const scope = { ...server, now: server.env.clock() };
  if (!route.body) request.body = undefined;
  const input = {
    params: request.params,
    query: request.query,
    body: request.body,
    request,
    reply,
  };
  let pending: Promise<unknown>;
  if (route.kind === "public") {
    pending = route.handle(scope, input);
  } else {
    const read = {
      ...scope,
      caller: request.caller!,
      deviceClock: deviceClockOf(request, scope.now),
    };
    if (route.kind === "write") return sendAnswer(reply, await runWrite(route, read, input));
    pending = route.handle(read, input);
  }
  // A returned reply is a thenable: awaiting it waits until the handler's own answer has gone.
  const outcome = await pending;
  if (reply.sent || reply.raw.headersSent || reply.raw.destroyed) return reply;
  return sendAnswer(reply, answerFor(outcome, route.answer));
}

export function mountRoute(
  api: FastifyInstance,
  server: Server,
  route: Route,
  countRequest: CountRequest,
): void {
  if (route.kind !== "public" && !route.access?.length) {
    throw new Error(`${route.method} ${route.path} does not say who may call it`);
  }
  api.route({
    method: route.method,
    url: route.path,
    schema: schemaOf(route),
    helmet: false,
    onRequest: async (request, reply) => {
      reply.headers(API_HEADERS).header("server-time", server.env.clock());
      reply.header(CONTRACT_VERSION_HEADER, CONTRACT_VERSION);
      if (route.kind === "public") return;
      admitEpoch(server.env, request);
      request.caller = await admit(server, route, request);
      await countRequest(request, reply);
    },
    preValidation: (request, _reply, done) => {
      request.body ??= {};
      done();
    },
    handler: (request, reply) => serve(server, route, request, reply),
  });
}
