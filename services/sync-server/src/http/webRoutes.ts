import path from "node:path";

import staticFiles from "@fastify/static";
import type { FastifyPluginAsync } from "fastify";

/** Every file in these directories has a content hash in its name. */
const HASHED_DIRECTORIES = ["_expo/static/", "assets/"];

/** Serves the desktop app from `webDirectory`, an absolute path. */
export const webRoutes: FastifyPluginAsync<{ webDirectory: string }> = async (app, { webDirectory }) => {
  const hashedDirectories = HASHED_DIRECTORIES.map((directory) => path.join(webDirectory, directory));

  await app.register(staticFiles, {
    root: webDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, filePath) => {
      const isHashed = hashedDirectories.some((directory) => filePath.startsWith(directory));
      response.setHeader("cache-control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
      response.setHeader("vary", "accept-encoding");
    },
  });

  // Only a navigation to a route of the app gets index.html, so that a missing script is a 404.
  app.get<{ Params: { "*": string } }>("/*", (request, reply) => {
    const filePath = request.params["*"];
    const isNavigation = request.headers.accept?.includes("text/html") && path.extname(filePath) === "";
    return reply.sendFile(isNavigation || filePath === "" ? "index.html" : filePath);
  });
};
