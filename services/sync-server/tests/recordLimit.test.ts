import { describe, expect, it } from "vitest";
import { MAX_LIVE_RECORD_COUNT } from "../../../src/core/syncProtocol";
import { buildTask, buildTombstone, TEST_NOW } from "../../../test/builders";
import { setUpTestDatabase, startTestServer } from "../../../test/server/testServer";

const database = setUpTestDatabase();

describe("an account at the record limit", () => {
  async function createFullAccount() {
    const server = await startTestServer({ DATABASE_URL: database.url });
    const account = await server.createAccount();
    await server.context.pool.query("UPDATE users SET live_record_count = $1", [MAX_LIVE_RECORD_COUNT - 1]);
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
