import type { Pool } from "pg";

import type { ServerConfig } from "./config";

export interface ServerContext {
  config: ServerConfig;
  pool: Pool;
  getNow: () => Date;
}
