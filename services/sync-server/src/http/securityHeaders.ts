import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

const setContentSecurityPolicy = helmet.contentSecurityPolicy({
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
});

export async function registerSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    // The plugin would parse the policy's directives again for each request.
    contentSecurityPolicy: false,
    // Other services may run on subdomains of the operator's host.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  app.addHook("onRequest", (request, reply, done) => setContentSecurityPolicy(request.raw, reply.raw, done));
}
