import type { onRequestHookHandler } from "fastify";
import helmet from "helmet";

// @fastify/helmet would build this middleware again for each request.
const runHelmet = helmet({
  contentSecurityPolicy: {
    // The defaults include upgrade-insecure-requests, which breaks plain http on a private network.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // react-native-web inserts style elements at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // Other services may run on subdomains of the operator's host.
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: "deny" },
});

export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) =>
  runHelmet(request.raw, reply.raw, (error) => done(error as Error | undefined));
