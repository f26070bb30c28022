import { cpSync, rmSync } from "node:fs";

import { buildSync } from "esbuild";

import { MIGRATIONS_DIRECTORY } from "../services/sync-server/src/database/migrate";

const OUTPUT_DIRECTORY = "dist/server";

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync({
  entryPoints: ["services/sync-server/src/main.ts"],
  outfile: `${OUTPUT_DIRECTORY}/main.mjs`,
  bundle: true,
  packages: "external",
  platform: "node",
  format: "esm",
  target: "node20",
  logLevel: "info",
});
cpSync(MIGRATIONS_DIRECTORY, `${OUTPUT_DIRECTORY}/migrations`, { recursive: true });
