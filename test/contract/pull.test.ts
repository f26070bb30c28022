import { millisecondsInDay } from "date-fns/constants";
import { expect, it } from "vitest";

import { buildTask, buildTombstone, TEST_NOW } from "../builders";
import { describeContract } from "./contractTargets";

const buildTasks = (length: number) => Array.from({ length }, () => buildTask());

describeContract("pull", (startContractServer) => {
  it("returns a null cursor for an empty account", async () => {
    const account = await (await startContractServer()).createAccount();

    expect(await account.pullPage()).toEqual({ records: [], cursor: null, hasMore: false, serverTime: TEST_NOW });
  });

  it("returns since, in UTC, as the cursor when nothing changed", async () => {
    const account = await (await startContractServer()).createAccount();

    const page = await account.pullPage("2027-01-01T09:00:00+09:00");

    expect(page.cursor).toBe("2027-01-01T00:00:00.000Z");
  });

  it("returns an edit that was made before the cursor and pushed after it", async () => {
    const account = await (await startContractServer()).createAccount();
    await account.pushChanges([buildTask()]);
    const { cursor } = await account.pullPage();
    const offlineEdit = buildTask({ updatedAt: "2020-01-01T00:00:00.000Z" });

    await account.pushChanges([offlineEdit]);

    expect((await account.pullPage(cursor)).records).toEqual([offlineEdit]);
  });

  it("returns a record that was pushed after the server's clock moved back", async () => {
    const server = await startContractServer();
    const account = await server.createAccount();
    await account.pushChanges([buildTask()]);
    const { cursor } = await account.pullPage();
    const task = buildTask();

    server.advanceTime(-millisecondsInDay);
    await account.pushChanges([task]);

    expect((await account.pullPage(cursor)).records).toEqual([task]);
  });

  it("returns exactly 1,000 records in one page", async () => {
    const account = await (await startContractServer()).createAccount();
    await account.pushChanges(buildTasks(500));
    await account.pushChanges(buildTasks(500));

    const { records, hasMore } = await account.pullPage();

    expect([records.length, hasMore]).toEqual([1000, false]);
  });

  it("continues from the cursor in the middle of a batch", async () => {
    const account = await (await startContractServer()).createAccount();
    const batches = [buildTasks(1), buildTasks(500), buildTasks(500)];
    for (const batch of batches) {
      await account.pushChanges(batch);
    }

    const firstPage = await account.pullPage();
    const secondPage = await account.pullPage(firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.records, ...secondPage.records]).toEqual(batches.flat());
  });

  it.each(["yesterday", "", "2027-02-30T00:00:00.000Z"])("refuses since=%j", async (since) => {
    const account = await (await startContractServer()).createAccount();

    const response = await account.sendRequest(`GET /sync/pull?since=${since}`);

    expect(response).toEqual({
      status: 400,
      body: { code: "invalidRequest", message: "since: Expected an ISO 8601 time" },
    });
  });
});

describeContract("tombstone purge", (startContractServer) => {
  async function purgeAfter(durationMs: number) {
    const server = await startContractServer();
    const account = await server.createAccount();
    const liveTask = buildTask();
    const tombstone = buildTombstone({ updatedAt: "2020-06-01T00:00:00.000Z" });
    await account.pushChanges([tombstone, liveTask]);
    server.advanceTime(durationMs);
    await server.purgeTombstones();
    return { server, account, liveTask, tombstone };
  }

  it("keeps a tombstone for 30 days after its push, whatever its updatedAt", async () => {
    const { account, liveTask, tombstone } = await purgeAfter(30 * millisecondsInDay - 1);

    expect(await account.pullAllRecords()).toEqual([tombstone, liveTask]);
  });

  it("removes only the tombstone from pulls after 30 days", async () => {
    const { account, liveTask } = await purgeAfter(30 * millisecondsInDay);

    expect(await account.pullAllRecords()).toEqual([liveTask]);
  });

  it("answers a stale push of a purged record with its tombstone", async () => {
    const { account, liveTask, tombstone } = await purgeAfter(31 * millisecondsInDay);

    const response = await account.pushChanges([
      buildTask({ id: tombstone.id, updatedAt: "2020-01-01T00:00:00.000Z" }),
    ]);

    expect(response.conflicts).toEqual([tombstone]);
    expect(await account.pullAllRecords()).toEqual([liveTask]);
  });

  it("accepts an edit that is newer than the purged tombstone", async () => {
    const { account, liveTask, tombstone } = await purgeAfter(31 * millisecondsInDay);
    const newerEdit = buildTask({ id: tombstone.id });

    await account.pushChanges([newerEdit]);

    expect(await account.pullAllRecords()).toEqual([liveTask, newerEdit]);
  });

  it("keeps the latest tombstone of a record that is purged twice", async () => {
    const { server, account, tombstone } = await purgeAfter(31 * millisecondsInDay);
    const secondTombstone = buildTombstone({ id: tombstone.id, updatedAt: TEST_NOW });
    await account.pushChanges([secondTombstone]);

    server.advanceTime(31 * millisecondsInDay);
    await server.purgeTombstones();

    expect((await account.pushChanges([buildTask({ id: tombstone.id })])).conflicts).toEqual([secondTombstone]);
  });
});
