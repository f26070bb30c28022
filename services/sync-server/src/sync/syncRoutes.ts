import type { FastifyPluginCallback } from "fastify";

import { MAX_PUSH_BYTE_COUNT, pullQuerySchema, pushRequestSchema } from "../../../../src/core/syncProtocol";
import type { ServerContext } from "../context";
import { parseRequestInput } from "../http/apiError";
import { createAuthenticationHook, getRequestSession } from "../http/authentication";
import { readPullPageJson } from "./pull";
import { pushChanges } from "./push";

export const syncRoutes: FastifyPluginCallback<{ context: ServerContext }> = (app, { context }, done) => {
  app.addHook("onRequest", app.rateLimit({ max: context.config.SYNC_RATE_LIMIT_PER_MINUTE }));
  app.addHook("onRequest", createAuthenticationHook(context));

  app.post("/sync/push", { bodyLimit: MAX_PUSH_BYTE_COUNT }, (request) => {
    const { changes } = parseRequestInput(pushRequestSchema, request.body);
    return pushChanges(context, getRequestSession(request).userId, changes);
  });

  app.get("/sync/pull", async (request, reply) => {
    const { since } = parseRequestInput(pullQuerySchema, request.query);
    const pageJson = await readPullPageJson(context, getRequestSession(request).userId, since);
    return reply.type("application/json").send(pageJson);
  });

  done();
};
