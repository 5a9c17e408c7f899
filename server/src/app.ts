import helmet from "@fastify/helmet";
import Fastify, { type FastifyInstance, type FastifyServerOptions } from "fastify";
import { ROUTES } from "./features";
import { serveApi } from "./http/api";
import type { Server } from "./http/context";
import { answerError } from "./http/errors";
import { securityHeaders } from "./http/security-headers";
import { serveWebApp } from "./http/web-app";

interface AppOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  logger: FastifyServerOptions["logger"];
}

export async function buildApp(
  server: Server,
  { webRoot, logger }: AppOptions,
): Promise<FastifyInstance> {
  const app = Fastify({ logger, bodyLimit: 2 * 1024 * 1024, frameworkErrors: answerError });
  app.setErrorHandler(answerError);
  await app.register(helmet, securityHeaders(server.env.settings.GOOGLE_MAPS_KEY !== undefined));
  await app.register((api) => serveApi(api, server, ROUTES), { prefix: "/api" });
  if (webRoot) await app.register((web) => serveWebApp(web, webRoot));
  await app.ready();
  return app;
}
