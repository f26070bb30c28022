import type { FastifyPluginCallback } from "fastify";

import { MAX_PUSH_BYTE_COUNT, pullQuerySchema, pushRequestSchema } from "../../../../src/core/syncProtocol";
import type { ServerContext } from "../context";
import { createInvalidRequestError, parseRequestInput } from "../http/apiError";
import { createAuthenticationHook, getRequestSession, getRequestTokenHash } from "../http/authentication";
import { readPullPageJson } from "./pull";
import { pushChanges } from "./push";

export const syncRoutes: FastifyPluginCallback<{ context: ServerContext }> = (app, { context }, done) => {
  const authenticateRequest = createAuthenticationHook(context);
  app.addHook("onRequest", app.rateLimit({ max: context.config.SYNC_RATE_LIMIT_PER_MINUTE }));

  app.post("/sync/push", { onRequest: authenticateRequest, bodyLimit: MAX_PUSH_BYTE_COUNT }, (request) => {
    const { changes } = parseRequestInput(pushRequestSchema, request.body);
    return pushChanges(context, getRequestSession(request).userId, changes);
  });

  // This route has no authentication hook, because the statement that reads the page also verifies the token.
  app.get("/sync/pull", async (request, reply) => {
    const query = pullQuerySchema.safeParse(request.query);
    if (!query.success) {
      // 401 takes precedence over 400.
      await authenticateRequest(request);
      throw createInvalidRequestError(query.error);
    }
    const pageJson = await readPullPageJson(context, getRequestTokenHash(request), query.data.since);
    return reply.type("application/json").send(pageJson);
  });

  done();
};
