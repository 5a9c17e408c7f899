import type { FastifyRequest } from "fastify";
import { fileURLToPath } from "node:url";
import { buildApp } from "../app";
import type { Server } from "../http/context";
import { keepSweeping } from "../sweep/sweep";

/** Resolves once the server listens; it then runs until SIGINT or SIGTERM. */
export async function serve(server: Server): Promise<void> {
  // The bundle sits beside the built web app.
  const webRoot = fileURLToPath(new URL("web", import.meta.url));
  const logger = {
    level: server.env.settings.LOG_LEVEL,
    // The route's pattern, never its address, which can hold an invite code or a search.
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
    },
  };
  const app = await buildApp(server, { webRoot, logger });
  const { HOST: host, PORT: port } = server.env.settings;
  const address = await app.listen({ host, port });
  const stopSweeping = keepSweeping(server, (fault) =>
    app.log.error({ stack: fault.stack }, "sweep failed"),
  );
  const shutDown = async (): Promise<void> => {
    await Promise.all([app.close(), stopSweeping()]);
    await server.db.destroy();
  };
  process.once("SIGINT", shutDown).once("SIGTERM", shutDown);
  console.log(`Transport Job Dispatch is running at ${address}`);
}
