import type { FastifyPluginCallback } from "fastify";

import {
  changePasswordRequestSchema,
  createAccountRequestSchema,
  deleteAccountRequestSchema,
  resetPasswordRequestSchema,
  signInRequestSchema,
} from "../../../../src/core/accountProtocol";
import type { ServerContext } from "../context";
import { ApiError, parseRequestInput } from "../http/apiError";
import { createAuthenticationHook, getRequestSession } from "../http/authentication";
import { changePassword, createAccount, deleteAccount, resetPassword, signIn } from "./accounts";
import { deleteSession } from "./sessions";

export const accountRoutes: FastifyPluginCallback<{ context: ServerContext }> = (app, { context }, done) => {
  const authenticatedRoute = { onRequest: createAuthenticationHook(context) };
  app.addHook("onRequest", app.rateLimit({ max: context.config.AUTH_RATE_LIMIT_PER_MINUTE }));

  app.post("/auth/account", async (request, reply) => {
    if (!context.config.ALLOW_SIGN_UP) {
      throw new ApiError("signUpDisabled", "This server does not accept new accounts");
    }
    const account = await createAccount(context, parseRequestInput(createAccountRequestSchema, request.body));
    return reply.code(201).send(account);
  });

  app.post("/auth/session", (request) => signIn(context, parseRequestInput(signInRequestSchema, request.body)));

  app.post("/auth/password-reset", (request) =>
    resetPassword(context, parseRequestInput(resetPasswordRequestSchema, request.body)),
  );

  app.delete("/auth/session", authenticatedRoute, async (request, reply) => {
    await deleteSession(context.pool, getRequestSession(request).tokenHash);
    return reply.code(204).send();
  });

  app.put("/auth/password", authenticatedRoute, async (request, reply) => {
    const passwords = parseRequestInput(changePasswordRequestSchema, request.body);
    await changePassword(context, getRequestSession(request), passwords);
    return reply.code(204).send();
  });

  app.delete("/auth/account", authenticatedRoute, async (request, reply) => {
    const { password } = parseRequestInput(deleteAccountRequestSchema, request.body);
    await deleteAccount(context, getRequestSession(request).userId, password);
    return reply.code(204).send();
  });

  done();
};
