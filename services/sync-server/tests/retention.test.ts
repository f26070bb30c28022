import { millisecondsInDay } from "date-fns/constants";
import { describe, expect, it } from "vitest";

import { MAX_LIVE_RECORD_COUNT } from "../../../src/core/syncProtocol";
import { buildTask, buildTombstone, TEST_NOW } from "../../../test/builders";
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

describe("an account at the record limit", () => {
  async function createFullAccount() {
    const { pool, account } = await startWithOnlyAccount();
    await pool.query("UPDATE users SET live_record_count = $1", [MAX_LIVE_RECORD_COUNT - 1]);
    const lastTask = buildTask();
    await account.pushChanges([lastTask]);
    return { account, lastTask };
  }

  it("rejects a new record and names the limit", async () => {
    const { account } = await createFullAccount();
    const task = buildTask();

    const { rejected } = await account.pushChanges([task]);

    expect(rejected).toEqual([{ id: task.id, message: expect.stringContaining("100000") }]);
  });

  it("accepts an edit", async () => {
    const { account, lastTask } = await createFullAccount();
    const editedTask = buildTask({ id: lastTask.id, updatedAt: TEST_NOW });

    await account.pushChanges([editedTask]);

    expect(await account.pullAllRecords()).toEqual([editedTask]);
  });

  it("accepts one new record after one delete", async () => {
    const { account, lastTask } = await createFullAccount();
    await account.pushChanges([buildTombstone({ id: lastTask.id, updatedAt: TEST_NOW })]);
    const tasks = [buildTask(), buildTask()];

    const { rejected } = await account.pushChanges(tasks);

    expect(rejected.map(({ id }) => id)).toEqual([tasks[1].id]);
  });
});
