import { describe, expect, it, vi } from "vitest";

import { buildFocusWeek, buildTask, buildTombstone, TEST_NOW } from "../../test/builders";
import fixture from "../../test/fixtures/backupFormat1.json";
import { findBackupError, MAX_BACKUP_BYTE_COUNT, parseBackup, serializeBackup } from "./backupFormat";

const FIXTURE_TEXT = JSON.stringify(fixture);
const FIXTURE_RESULT = { ok: true, backup: { exportedAt: fixture.exportedAt, records: fixture.records } };
const task = buildTask();

function parseBackupText(text) {
  return parseBackup(Buffer.from(text));
}

function buildBackupText(overrides) {
  return JSON.stringify({ ...fixture, ...overrides });
}

describe("parseBackup", () => {
  it("reads every field of every record of a format 1 backup", async () => {
    expect(await parseBackupText(FIXTURE_TEXT)).toEqual(FIXTURE_RESULT);
  });

  it.each([
    ["a byte order mark", `\ufeff${FIXTURE_TEXT}`],
    ["tab indentation", JSON.stringify(fixture, null, "\t")],
    ["CRLF line endings", `${JSON.stringify(fixture, null, 4)}\n`.replaceAll("\n", "\r\n")],
  ])("gives the same result with %s", async (_description, text) => {
    expect(await parseBackupText(text)).toEqual(FIXTURE_RESULT);
  });

  it.each([
    ["an empty file", "", "notJson"],
    ["a truncated file", FIXTURE_TEXT.slice(0, -10), "notJson"],
    ["null", "null", "notBackup"],
    ["the JSON of another app", '{"formatVersion":1,"records":[]}', "notBackup"],
    ["a later format, whatever its content", buildBackupText({ formatVersion: 2, records: null }), "newerFormat"],
  ])("refuses %s", async (_description, text, kind) => {
    expect(await parseBackupText(text)).toEqual({ ok: false, error: { kind } });
  });

  it.each(["latin1", "utf16le"])("refuses a file that was saved again as %s", async (encoding) => {
    const bytes = Buffer.from(buildBackupText({ records: [buildTask({ title: "Café" })] }), encoding);

    expect((await parseBackup(bytes)).error).toEqual({ kind: "notUtf8" });
  });

  it("names an invalid top-level field", async () => {
    expect((await parseBackupText(buildBackupText({ records: {} }))).error).toEqual({
      kind: "invalidField",
      fieldName: "records",
    });
  });

  it.each([
    ["title", buildTask({ title: "a".repeat(201) })],
    ["updatedAt", buildTask({ updatedAt: "yesterday" })],
    ["updatedAt", buildTask({ updatedAt: "9999-12-31T23:59:59.999Z" })],
    ["doneAt", buildTask({ status: "done", doneAt: "9999-12-31T23:59:59.999Z" })],
    ["weekStart", buildFocusWeek({ weekStart: "9999-12-31" })],
    ["sortOrder", buildTask({ sortOrder: 1e300 })],
    ["deleted", buildTombstone()],
    ["type", { ...task, type: "project" }],
    ["type", null],
  ])("names the record and its invalid %s", async (fieldName, record) => {
    const { error } = await parseBackupText(buildBackupText({ records: [task, record] }));

    expect(error).toEqual({ kind: "invalidRecord", recordNumber: 2, fieldName });
  });

  it("accepts a title that starts like a date in the year 9999", async () => {
    const result = await parseBackupText(buildBackupText({ records: [buildTask({ title: "9999-12-31" })] }));

    expect(result.ok).toBe(true);
  });

  it("names the record that repeats an id", async () => {
    const { error } = await parseBackupText(buildBackupText({ records: [task, task] }));

    expect(error).toEqual({ kind: "duplicateId", recordNumber: 2 });
  });

  describe("with more records than one validation batch", () => {
    const records = Array.from({ length: 2500 }, () => buildTask());

    it("reads every record", async () => {
      const { backup } = await parseBackupText(buildBackupText({ records }));

      expect(backup.records).toEqual(records);
    });

    it("names a record that repeats an id of an earlier batch", async () => {
      const { error } = await parseBackupText(buildBackupText({ records: [...records, records[0]] }));

      expect(error).toEqual({ kind: "duplicateId", recordNumber: 2501 });
    });

    it("lets the event loop run before it resolves", async () => {
      const callback = vi.fn();
      setTimeout(callback);

      await parseBackupText(buildBackupText({ records }));

      expect(callback).toHaveBeenCalled();
    });
  });
});

describe("findBackupError", () => {
  it("accepts the output of serializeBackup", async () => {
    expect(await findBackupError(serializeBackup({ exportedAt: TEST_NOW, records: [task] }))).toBeNull();
  });

  it("measures the size in UTF-8 bytes", async () => {
    expect(await findBackupError("あ".repeat(MAX_BACKUP_BYTE_COUNT / 3 + 1))).toEqual({ kind: "tooLarge" });
  });
});
