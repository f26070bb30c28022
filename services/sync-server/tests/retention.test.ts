import { millisecondsInDay } from "date-fns/constants";
import { describe, expect, it } from "vitest";

import { buildTask, buildTombstone } from "../../../test/builders";
import { runMaintenance } from "../src/maintenance";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const TABLE_NAMES = ["users", "sessions", "password_attempts", "records", "purged_records"];

const database = setUpTestDatabase();

async function startWithOnlyAccount() {
  const server = await startTestServer({ DATABASE_URL: database.url });
  const { pool } = server.context;
  await pool.query("DELETE FROM users; DELETE FROM password_attempts");
  const selectRows = async (tableName: string) => (await pool.query(`TABLE ${tableName}`)).rows;
  return { server, pool, selectRows, account: await server.createAccount() };
}

describe("token expiry", () => {
  it("refuses a token after 180 days without use", async () => {
    const { server, account } = await startWithOnlyAccount();

    server.advanceTime(180 * millisecondsInDay);

    expect((await account.sendRequest("GET /sync/pull")).status).toBe(401);
  });

  it("restarts the 180 days when the token is used", async () => {
    const { server, account } = await startWithOnlyAccount();
    server.advanceTime(179 * millisecondsInDay);
    await account.pullPage();

    server.advanceTime(179 * millisecondsInDay);
    await runMaintenance(server.context);

    expect((await account.sendRequest("GET /sync/pull")).status).toBe(200);
  });
});

describe("maintenance", () => {
  it.each(["sessions", "password_attempts"])("deletes expired rows of %s", async (tableName) => {
    const { server, account, selectRows } = await startWithOnlyAccount();
    await server.sendRequest("POST /auth/session", { username: account.username, password: "wrong" });

    server.advanceTime(180 * millisecondsInDay);
    await runMaintenance(server.context);

    expect(await selectRows(tableName)).toEqual([]);
  });

  it("purges more tombstones than fit in one batch", async () => {
    const { server, account, selectRows } = await startWithOnlyAccount();
    for (const length of [500, 500, 1]) {
      await account.pushChanges(Array.from({ length }, () => buildTombstone()));
    }

    server.advanceTime(31 * millisecondsInDay);
    await runMaintenance(server.context);

    expect(await selectRows("purged_records")).toHaveLength(1001);
  });
});

describe("stored data", () => {
  it("has no password, token or recovery code in plain text", async () => {
    const { account, selectRows } = await startWithOnlyAccount();

    const rows = (await Promise.all(TABLE_NAMES.map(selectRows))).flat();

    const storedText = rows.flatMap(Object.values).join();
    const secrets = [account.password, account.token, account.recoveryCode, account.recoveryCode.replaceAll("-", "")];
    expect(storedText).toContain("$argon2id$");
    expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
  });

  it("has no row of a deleted account", async () => {
    const { server, account, selectRows } = await startWithOnlyAccount();
    await account.pushChanges([buildTask(), buildTombstone()]);
    server.advanceTime(31 * millisecondsInDay);
    await runMaintenance(server.context);
    await server.sendRequest("POST /auth/session", { username: account.username, password: "wrong" });

    await account.sendRequest("DELETE /auth/account", { password: account.password });

    expect((await Promise.all(TABLE_NAMES.map(selectRows))).flat()).toEqual([]);
  });
});
