import { describe } from "vitest";

import { runMaintenance } from "../../services/sync-server/src/maintenance";
import { setUpTestDatabase, startTestServer } from "../server/testServer";
import { createFakeSyncServer, FAKE_SERVER_URL } from "../fakeSyncServer";
import { createServerClock, type ServerClock } from "../server/serverClock";
import { createTestApi, type TestApi } from "../server/testApi";

interface ContractServer extends TestApi, ServerClock {
  purgeTombstones: () => Promise<void> | void;
}

type StartContractServer = (options?: { allowSignUp?: boolean }) => Promise<ContractServer>;

/** Defines the same tests for the in-memory fake and for the real server on PostgreSQL. */
export function describeContract(name: string, defineTests: (startContractServer: StartContractServer) => void): void {
  describe(`${name} (fake server)`, () => {
    defineTests(({ allowSignUp } = {}) => {
      const clock = createServerClock();
      const server = createFakeSyncServer({ getNow: () => clock.getNow().toISOString(), allowSignUp });
      const api = createTestApi(server.fetch, FAKE_SERVER_URL);
      return Promise.resolve({ ...api, ...clock, purgeTombstones: server.purgeTombstones });
    });
  });

  describe(`${name} (real server)`, () => {
    const database = setUpTestDatabase();
    defineTests(async ({ allowSignUp = true } = {}) => {
      const server = await startTestServer({ DATABASE_URL: database.url, ALLOW_SIGN_UP: String(allowSignUp) });
      return { ...server, purgeTombstones: () => runMaintenance(server.context) };
    });
  });
}
