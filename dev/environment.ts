import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

const ENV_FILE = ".env";
const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/toido_dev";

export type DevEnvironment = Record<string, string | undefined> & { DATABASE_URL: string };

/** Returns the variables of `.env`, overridden by those of the process. `process.env` is not modified. */
export function loadDevEnvironment(): DevEnvironment {
  // TextDecoder removes a byte order mark.
  const fileText = existsSync(ENV_FILE) ? new TextDecoder().decode(readFileSync(ENV_FILE)) : "";
  const variables: Record<string, string | undefined> = { ...parseEnv(fileText), ...process.env };
  return { ...variables, DATABASE_URL: variables.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL };
}
