import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import { millisecondsInMinute } from "date-fns/constants";
import type { FastifyPluginAsync } from "fastify";

import { accountRoutes } from "../accounts/accountRoutes";
import type { ServerContext } from "../context";
import { syncRoutes } from "../sync/syncRoutes";
import { ApiError } from "./apiError";
import { SESSION_DECORATOR_NAME } from "./authentication";

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export const apiRoutes: FastifyPluginAsync<{ context: ServerContext }> = async (app, { context }) => {
  app.decorateRequest(SESSION_DECORATOR_NAME, null);
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
  await app.register(cors, {
    origin: context.config.CORS_ORIGINS,
    methods: ["GET", "POST", "PUT", "DELETE"],
    exposedHeaders: ["retry-after"],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(rateLimit, {
    global: false,
    timeWindow: millisecondsInMinute,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError("rateLimited", `Exceeded the limit of ${max} requests per minute`),
  });

  app.get("/health", async () => {
    await context.pool.query("SELECT 1");
    return { status: "ok" };
  });
  await app.register(accountRoutes, { context });
  await app.register(syncRoutes, { context });
};
