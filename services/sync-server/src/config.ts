import * as z from "zod/mini";
import { formatValidationError } from "./errorMessage";

function createIntegerSchema(min: number, max: number): z.ZodMiniType<number> {
  const message = `Expected an integer from ${min} to ${max}`;
  return z.pipe(z.coerce.number(message), z.int(message).check(z.gte(min, message), z.lte(max, message)));
}

function createListSchema(itemSchema: z.ZodMiniType<string, string>): z.ZodMiniType<string[]> {
  const splitList = z.transform((text: string) => text.split(/[\s,]+/).filter(Boolean));
  return z.pipe(z.pipe(z.string(), splitList), z.array(itemSchema));
}

const originSchema = z.pipe(
  z.url({ protocol: /^https?$/, error: "Expected an origin such as https://toido.example.com" }),
  z.transform((url) => new URL(url).origin),
);

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])]);

const configSchema = z.object({
  DATABASE_URL: z
    .string("Required, for example postgres://user:password@host:5432/toido")
    .check(z.regex(/^postgres(ql)?:\/\//, "Expected a URL that starts with postgres://")),
  HOST: z._default(z.string(), "127.0.0.1"),
  PORT: z._default(createIntegerSchema(0, 65_535), 3000),
  TRUST_PROXY: z._default(
    z.union([z.stringbool(), createListSchema(proxySchema)], "Expected true, false, or IP addresses and CIDR ranges"),
    false,
  ),
  CORS_ORIGINS: z._default(createListSchema(originSchema), []),
  ALLOW_SIGN_UP: z._default(z.stringbool("Expected true or false"), true),
  AUTH_RATE_LIMIT_PER_MINUTE: z._default(createIntegerSchema(1, Number.MAX_SAFE_INTEGER), 30),
  SYNC_RATE_LIMIT_PER_MINUTE: z._default(createIntegerSchema(1, Number.MAX_SAFE_INTEGER), 3000),
});

export interface ServerConfig extends Omit<z.infer<typeof configSchema>, "CORS_ORIGINS"> {
  CORS_ORIGINS: (string | RegExp)[];
}

/** Treats a blank variable as unset. Throws an error that names the invalid variable, and never its value. */
export function parseServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = configSchema.safeParse(Object.fromEntries(entries));
  if (!parsed.success) {
    throw new Error(formatValidationError(parsed.error, "environment"));
  }
  return parsed.data;
}
