import type { FastifyRequest } from "fastify";

import { type AuthenticatedSession, verifyToken } from "../accounts/sessions";
import type { ServerContext } from "../context";
import { createInvalidTokenError } from "./apiError";

export const SESSION_DECORATOR_NAME = "session";

/** Returns an `onRequest` hook, so a request without a valid token is refused before its body is parsed. */
export function createAuthenticationHook({ pool, getNow }: ServerContext): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const session = token === undefined ? null : await verifyToken(pool, token, getNow());
    if (!session) {
      throw createInvalidTokenError();
    }
    request.setDecorator(SESSION_DECORATOR_NAME, session);
  };
}

/** Valid only in a route that has the authentication hook. */
export function getRequestSession(request: FastifyRequest): AuthenticatedSession {
  return request.getDecorator<AuthenticatedSession>(SESSION_DECORATOR_NAME);
}
