import { describe, expect, it } from "vitest";

import {
  buildDropLogEntry,
  buildFocusWeek,
  buildIssue,
  buildTask,
  buildTombstone,
  buildWeeklyReview,
  generateTestId,
} from "../../test/builders";
import { syncRecordSchema } from "./recordSchemas";

describe("syncRecordSchema", () => {
  it.each([buildIssue(), buildTask(), buildFocusWeek(), buildWeeklyReview(), buildDropLogEntry()])(
    "accepts a record of type $type",
    (record) => {
      expect(syncRecordSchema.parse(record)).toEqual(record);
    },
  );

  it("removes text from a tombstone", () => {
    const tombstone = buildTombstone();

    expect(syncRecordSchema.parse({ ...tombstone, title: "Private" })).toEqual(tombstone);
  });

  it.each([
    ["leverage", buildIssue({ leverage: 6 })],
    ["question", buildIssue({ question: "a?" })],
    ["title", buildTask({ title: " " })],
    ["id", buildTask({ id: "ABCDEF00-0000-4000-8000-000000000000" })],
    ["createdAt", buildTask({ createdAt: "2027-01-04T09:00:00Z" })],
    ["id", buildFocusWeek({ id: "focusWeek:2020-01-06" })],
    ["issueIds", buildFocusWeek({ issueIds: [generateTestId(), generateTestId(), generateTestId()] })],
  ])("names the invalid field %s", (fieldName, record) => {
    expect(syncRecordSchema.safeParse(record).error.issues[0].path).toEqual([fieldName]);
  });
});
