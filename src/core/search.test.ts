import { describe, expect, it } from "vitest";

import { buildIssue, buildTask } from "../../test/builders";
import { getTextFields } from "./entries";
import { compareForSearch, foldRecord, searchRecords } from "./search";

describe("searchRecords", () => {
  it.each([
    ["question", buildIssue({ question: "Is pricing clear?" })],
    ["hypothesis", buildIssue({ hypothesis: "Pricing is hidden" })],
    ["conclusion", buildIssue({ status: "answered", conclusion: "Pricing was hidden" })],
    ["title", buildTask({ status: "dropped", title: "Compare pricing" })],
    ["note", buildTask({ status: "done", note: "Nobody saw the pricing" })],
  ])("matches the %s", (_fieldName, record) => {
    expect(searchRecords([buildTask(), record], ["pricing"])).toEqual([record]);
  });

  it("matches terms that are in different fields", () => {
    const task = buildTask({ title: "Call Mika", note: "About invoices" });

    expect(searchRecords([task], ["invoice", "mika"])).toEqual([task]);
  });

  it("does not match one term across two fields", () => {
    expect(searchRecords([buildTask({ title: "Pass", note: "port" })], ["passport"])).toEqual([]);
  });

  it("returns nothing for no terms", () => {
    expect(searchRecords([buildTask()], [])).toEqual([]);
  });

  it("lists a match in the title before a match in the note", () => {
    const noteMatch = buildTask({ note: "Pricing" });
    const titleMatch = buildTask({ title: "Pricing" });

    expect(searchRecords([noteMatch, titleMatch], ["pricing"])).toEqual([titleMatch, noteMatch]);
  });

  it("matches the new text of an edited record", () => {
    const task = buildTask({ title: "Call Mika" });
    const editedTask = { ...task, title: "Call Ren" };
    searchRecords([task], ["ren"]);

    expect(searchRecords([editedTask], ["ren"])).toEqual([editedTask]);
  });

  it("matches new terms in an array that was searched before", () => {
    const tasks = [buildTask({ title: "Call Mika" }), buildTask({ title: "Call Ren" })];
    searchRecords(tasks, ["mika"]);

    expect(searchRecords(tasks, ["ren"])).toEqual([tasks[1]]);
  });
});

it.each([buildTask(), buildIssue()])("searches every text field of a record of type $type", (record) => {
  const fieldNames = [...getTextFields(record).keys()];
  const filledRecord = { ...record, ...Object.fromEntries(fieldNames.map((name) => [name, name])) };

  expect(searchRecords([filledRecord], fieldNames)).toEqual([filledRecord]);
});

it("folds a record object once", () => {
  const task = buildTask();

  expect(foldRecord(task)).toBe(foldRecord(task));
});

it("sorts open, then done, then dropped records, each newest first", () => {
  const dropped = buildTask({ status: "dropped" });
  const done = buildTask({ status: "done" });
  const older = buildTask({ createdAt: "2026-01-01T00:00:00.000Z" });
  const newer = buildTask({ createdAt: "2026-02-01T00:00:00.000Z" });

  expect([dropped, done, older, newer].sort(compareForSearch)).toEqual([newer, older, done, dropped]);
});
