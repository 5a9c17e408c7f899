import { CONTRACT_VERSION } from "@tjd/core/contract-version";
import { serverApi } from "@tjd/core/contracts/server";
import compress from "@fastify/compress";
import cookie from "@fastify/cookie";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import { LIMITS } from "@tjd/core/limits";
import { refuse } from "@tjd/core/refusals";
import type { FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import type { z } from "zod";
import { readServerFact } from "../db/server-facts";
import { answerFor, sendAnswer } from "./answer";
import { compiled } from "./compiled-schemas";
import type { Server } from "./context";
import { mountRoute } from "./mount-route";
import { limitRequests } from "./rate-limit";
import { publicRoute, type Route } from "./route";

export async function serveApi(
  api: FastifyInstance,
  server: Server,
  routes: Route[],
): Promise<void> {
  api.setValidatorCompiler<z.ZodType>(
    (part) => (input) => validatorCompiler({ ...part, schema: compiled(part.schema) })(input),
  );
  api.setSerializerCompiler(serializerCompiler);
  api.decorateRequest("caller", null);
  await api.register(compress, {
    encodings: ["gzip"],
    globalDecompression: false,
    zlibOptions: { level: 4 },
    // Under a millisecond's work, which would otherwise queue for a thread behind photos.
    syncThreshold: 64 * 1024,
  });
  await api.register(cookie, { hook: false });
  await api.register(multipart, {
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 20, fieldSize: 2_000 },
  });
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Transport Job Dispatch", version: String(CONTRACT_VERSION) },
      components: { securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });

  const countRequest = await limitRequests(api, server.env.settings.REQUESTS_PER_MINUTE);
  const ownRoutes = [
    publicRoute(serverApi.health, {
      async handle({ db, env }) {
        await readServerFact(db, "secret");
        return { ok: true as const, sweep: env.sweeps.healthAt(env.clock()) };
      },
    }),
    publicRoute(serverApi.describe, {
      handle: async (_scope, { reply }) => reply.send(api.swagger()),
    }),
  ];
  for (const route of [...ownRoutes, ...routes]) {
    mountRoute(api, server, route, countRequest);
  }
  // Unclaimed, these would fall to the web app's route for every address.
  for (const url of ["/", "/*"]) {
    api.get(url, { schema: { hide: true } }, (_request, reply) => reply.callNotFound());
  }
  api.setNotFoundHandler((_request, reply) =>
    sendAnswer(reply, answerFor(refuse("not_found", "Route"))),
  );
}
