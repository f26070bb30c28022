import createFastify, { type FastifyInstance, LogController } from "fastify";
import * as z from "zod/mini";

import type { ServerConfig } from "./config";
import type { ServerContext } from "./context";
import { migrateDatabase } from "./database/migrate";
import { createDatabasePool } from "./database/pool";
import { createQueryBatcher } from "./database/queryBatcher";
import { ApiError } from "./http/apiError";
import { apiRoutes } from "./http/apiRoutes";
import { sendErrorResponse } from "./http/errorHandler";
import { setSecurityHeaders } from "./http/securityHeaders";
import { webRoutes } from "./http/webRoutes";
import { scheduleMaintenance } from "./maintenance";

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

// Without a locale, every default message of zod/mini is "Invalid input".
z.config(z.locales.en());

interface SyncServerOptions {
  config: ServerConfig;
  /** The absolute path of the desktop app's build. Without it, only the API is served. */
  webDirectory?: string;
  getNow?: () => Date;
  logLevel?: "info" | "warn" | "silent";
}

export interface RunningSyncServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests in progress, then closes the database connections. */
  close: () => Promise<void>;
}

function createHttpApp(config: ServerConfig, logLevel: string): FastifyInstance {
  const app = createFastify({
    logger: {
      level: logLevel,
      // Other properties of a PostgreSQL error, such as `detail`, can contain row values.
      serializers: { err: ({ name, code, message, stack = "" }) => ({ type: name, code, message, stack }) },
    },
    // Fastify's request log contains the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // With the default, "error", one record with such a key would fail the whole push.
    onProtoPoisoning: "remove",
    onConstructorPoisoning: "remove",
    frameworkErrors: sendErrorResponse,
  });
  app.removeContentTypeParser("text/plain");
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((request, reply) =>
    sendErrorResponse(new ApiError("notFound", "No such route"), request, reply),
  );
  return app;
}

/** Migrates the database and starts listening. */
export async function startSyncServer({
  config,
  webDirectory,
  getNow = () => new Date(),
  logLevel = "info",
}: SyncServerOptions): Promise<RunningSyncServer> {
  const app = createHttpApp(config, logLevel);
  const appliedMigrations = await migrateDatabase(config.DATABASE_URL);
  app.log.info({ appliedMigrations }, "The database schema is current");

  const pool = createDatabasePool(config.DATABASE_URL, (err) => app.log.warn({ err }, "Database connection lost"));
  const context = { config, pool, queryBatcher: createQueryBatcher(pool), getNow };
  app.addHook("onRequest", setSecurityHeaders);
  await app.register(apiRoutes, { context });
  if (webDirectory !== undefined) {
    await app.register(webRoutes, { webDirectory });
  }
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const stopMaintenance = scheduleMaintenance(context, (err) => app.log.error({ err }, "Maintenance failed"));

  return {
    url,
    context,
    close: async () => {
      app.log.info("Shutting down");
      // `close` ends only the connections that are idle now. This ends the others after their response.
      app.server.keepAliveTimeout = 1;
      await Promise.all([app.close(), stopMaintenance()]);
      await pool.end();
    },
  };
}
