import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

export async function serveWebApp(web: FastifyInstance, root: string): Promise<void> {
  await web.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        "cache-control",
        HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      ),
  });
  // The app routes its own addresses, so any page request gets the one page.
  web.setNotFoundHandler((request, reply) => {
    const isPage = request.method === "GET" && !/\.\w+$/.test(request.url.split("?")[0]!);
    return isPage ? reply.sendFile("index.html") : reply.code(404).send();
  });
}
