import { expect, it } from "vitest";

import { liveRecordSchema } from "../src/core/recordSchemas";
import { TEST_NOW } from "../test/builders";
import { buildSampleRecords } from "./sampleData";

it.each(["en", "ja"] as const)("builds valid records in language %s", (language) => {
  const records = buildSampleRecords(language, TEST_NOW);

  expect(records.map((record) => liveRecordSchema.parse(record))).toEqual(records);
});

it("gives each record a unique id", () => {
  const ids = buildSampleRecords("en", TEST_NOW).map(({ id }) => id);

  expect(new Set(ids).size).toBe(ids.length);
});

it("puts the first issue in focus for the week of now", () => {
  const records = buildSampleRecords("en", TEST_NOW);

  const focusWeek = records.find(({ type }) => type === "focusWeek");

  expect(focusWeek).toMatchObject({ weekStart: "2027-01-11", issueIds: [records[0].id] });
});
