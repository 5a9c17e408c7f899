import type { FastifyError, FastifyRequest, FastifyServerOptions } from "fastify";
import type { Settings } from "../settings";

/** JSON lines on standard output, with nothing that a caller sent. */
export function openLog(level: Settings["LOG_LEVEL"]): FastifyServerOptions["logger"] {
  // A line that meets a full disk is dropped. The logger's own stream would hang the server on it.
  const stream = process.stdout.on("error", () => undefined);
  return {
    level,
    stream,
    serializers: {
      // The route's pattern, never its address, which can hold an invite code or a search.
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
      // Other fields can quote a database row, or the raw bytes of a request.
      err: ({ name, message, stack = "" }: FastifyError) => ({ type: name, message, stack }),
    },
  };
}
