import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import type { ErrorResponse } from "../../../../src/core/syncProtocol";
import { ApiError } from "./apiError";

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError("payloadTooLarge", `body: Expected at most ${request.routeOptions.bodyLimit} bytes`);
  }
  if (error.statusCode === 415) {
    return new ApiError("invalidRequest", "Content-Type: Expected application/json");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalidRequest", error.message);
  }
  request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");
  return new ApiError("unavailable", "The server cannot complete the request now; retry later");
}

export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, retryAfterMs } = convertToApiError(error, request);
  if (retryAfterMs !== undefined) {
    reply.header("retry-after", Math.ceil(retryAfterMs / 1000));
  }
  reply.code(statusCode).send({ code, message } satisfies ErrorResponse);
}
