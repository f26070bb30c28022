import { expect, it } from "vitest";

import {
  buildDropLogEntry,
  buildFocusWeek,
  buildIssue,
  buildTask,
  buildTombstone,
  buildWeeklyReview,
  generateTestId,
} from "../builders";
import { describeContract } from "./contractTargets";

const LATER = "2027-01-05T09:00:00.000Z";
const ACCEPTED = { conflicts: [], rejected: [] };

function buildVersionPair() {
  const older = buildTask({ title: "Older" });
  return { older, newer: buildTask({ id: older.id, title: "Newer", updatedAt: LATER }) };
}

describeContract("push", (startContractServer) => {
  const createAccount = async () => (await startContractServer()).createAccount();

  it("stores every record type", async () => {
    const account = await createAccount();
    const records = [
      buildIssue(),
      buildTask(),
      buildFocusWeek(),
      buildWeeklyReview(),
      buildDropLogEntry(),
      buildTombstone(),
    ];

    expect(await account.pushChanges(records)).toEqual(ACCEPTED);
    expect(await account.pullAllRecords()).toEqual(records);
  });

  it("accepts an empty batch", async () => {
    expect(await (await createAccount()).pushChanges([])).toEqual(ACCEPTED);
  });

  it("replaces a record with a newer version", async () => {
    const account = await createAccount();
    const { older, newer } = buildVersionPair();
    await account.pushChanges([older]);

    expect(await account.pushChanges([newer])).toEqual(ACCEPTED);
    expect(await account.pullAllRecords()).toEqual([newer]);
  });

  it("answers an older version with the stored one", async () => {
    const account = await createAccount();
    const { older, newer } = buildVersionPair();
    await account.pushChanges([newer]);

    expect(await account.pushChanges([older])).toEqual({ conflicts: [newer], rejected: [] });
    expect(await account.pullAllRecords()).toEqual([newer]);
  });

  it("keeps the higher device id when updatedAt is equal", async () => {
    const account = await createAccount();
    const lower = buildTask({ deviceId: generateTestId() });
    const higher = buildTask({ id: lower.id, deviceId: generateTestId() });
    await account.pushChanges([lower]);
    await account.pushChanges([higher]);

    expect((await account.pushChanges([lower])).conflicts).toEqual([higher]);
  });

  it("changes nothing when a push is repeated", async () => {
    const account = await createAccount();
    const task = buildTask();
    await account.pushChanges([task]);
    const { cursor } = await account.pullPage();

    expect(await account.pushChanges([task])).toEqual(ACCEPTED);
    expect((await account.pullPage(cursor)).records).toEqual([]);
  });

  it("accepts an updatedAt in the future", async () => {
    const account = await createAccount();
    const task = buildTask({ updatedAt: "2099-01-01T00:00:00.000Z" });

    await account.pushChanges([task]);

    expect(await account.pullAllRecords()).toEqual([task]);
  });

  it("stores the newest version of an id that a batch repeats", async () => {
    const account = await createAccount();
    const { older, newer } = buildVersionPair();

    await account.pushChanges([older, newer, newer, older]);

    expect(await account.pullAllRecords()).toEqual([newer]);
  });

  it.each([
    ["NUL", "a\u0000b"],
    ["lone surrogates", "a\ud83d b\ude00"],
    ["199 letters and an emoji", `${"a".repeat(199)}😀`],
    ["SQL and array syntax", `'); DROP TABLE records; -- {"a",NULL} \\ $1`],
    ["line separators", "会議\n𠮷\u2028\tend"],
  ])("returns a title with %s unchanged", async (_name, title) => {
    const account = await createAccount();
    const task = buildTask({ title });

    await account.pushChanges([task]);

    expect(await account.pullAllRecords()).toEqual([task]);
  });

  it("stores no text with a tombstone", async () => {
    const account = await createAccount();
    const tombstone = buildTombstone();

    await account.pushChanges([{ ...tombstone, title: "Deleted text" }]);

    expect((await account.sendRequest("GET /sync/pull")).body.records).toEqual([tombstone]);
  });

  it.each([
    ["title", "a".repeat(201)],
    ["id", "not a UUID\u0000"],
    ["type", "project"],
    ["updatedAt", "2027-01-04T09:00:00Z"],
    ["versionVector", Object.fromEntries(Array.from({ length: 201 }, () => [generateTestId(), LATER]))],
  ])("rejects only the record with an invalid %s, and names the field", async (fieldName, value) => {
    const account = await createAccount();
    const invalidTask = buildTask({ [fieldName]: value });
    const validTask = buildTask();

    const { rejected } = await account.pushChanges([invalidTask, validTask]);

    expect(rejected).toEqual([{ id: invalidTask.id, message: expect.stringContaining(`${fieldName}: `) }]);
    expect(await account.pullAllRecords()).toEqual([validTask]);
  });

  it("names the index of a change that is not an object", async () => {
    const account = await createAccount();

    const { rejected } = await account.pushChanges([buildTask(), null]);

    expect(rejected).toEqual([{ id: "", message: expect.stringContaining("changes.1: ") }]);
  });

  it("refuses 501 records and names the limit", async () => {
    const account = await createAccount();
    const changes = Array.from({ length: 501 }, () => buildTask());

    const response = await account.sendRequest("POST /sync/push", { changes });

    expect(response).toEqual({
      status: 400,
      body: { code: "invalidRequest", message: "changes: Expected at most 500 records" },
    });
  });
});

describeContract("account isolation", (startContractServer) => {
  it("does not pull another account's records", async () => {
    const server = await startContractServer();
    const [owner, otherAccount] = [await server.createAccount(), await server.createAccount()];

    await owner.pushChanges([buildTask()]);

    expect(await otherAccount.pullAllRecords()).toEqual([]);
  });

  it("does not return another account's record as a conflict", async () => {
    const server = await startContractServer();
    const [owner, otherAccount] = [await server.createAccount(), await server.createAccount()];
    const { older, newer } = buildVersionPair();
    await owner.pushChanges([newer]);

    expect(await otherAccount.pushChanges([older])).toEqual(ACCEPTED);
  });

  it("does not change another account's record with the same id", async () => {
    const server = await startContractServer();
    const [owner, otherAccount] = [await server.createAccount(), await server.createAccount()];
    const task = buildTask();
    await owner.pushChanges([task]);

    await otherAccount.pushChanges([{ ...buildTombstone({ id: task.id, updatedAt: LATER }), userId: owner.userId }]);

    expect(await owner.pullAllRecords()).toEqual([task]);
  });
});
