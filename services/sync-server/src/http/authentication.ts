import type { FastifyRequest } from "fastify";

import { computeSha256 } from "../accounts/secrets";
import { type AuthenticatedSession, findSession } from "../accounts/sessions";
import type { ServerContext } from "../context";
import { createInvalidTokenError } from "./apiError";

export const SESSION_DECORATOR_NAME = "session";

/** Returns the hash of the request's bearer token. Throws an `invalidToken` error if the request has none. */
export function getRequestTokenHash(request: FastifyRequest): Buffer {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (token === undefined) {
    throw createInvalidTokenError();
  }
  return computeSha256(token);
}

/** Returns an `onRequest` hook, so a request without a valid token is refused before its body is parsed. */
export function createAuthenticationHook({
  queryBatcher,
  getNow,
}: ServerContext): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    const session = await findSession(queryBatcher, getRequestTokenHash(request), getNow());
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
