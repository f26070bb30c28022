import type { Pool } from "pg";

import type { ServerConfig } from "./config";
import type { QueryRunner } from "./database/queryBatcher";

export interface ServerContext {
  config: ServerConfig;
  pool: Pool;
  /** For the short reads that every sync request makes. Once a day, one also writes its session's `last_used_at`. */
  queryBatcher: QueryRunner;
  getNow: () => Date;
}
