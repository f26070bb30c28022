import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createDateFormats } from "./dateFormats";

const english = createDateFormats("en");
const japanese = createDateFormats("ja");
const NOW = "2027-01-12T12:00:00.000Z";

// West of UTC, a calendar date that is parsed as UTC falls on the previous day.
beforeEach(() => vi.stubEnv("TZ", "America/New_York"));
afterEach(() => vi.unstubAllEnvs());

it.each([
  ["formatDayHeading", ["2027-01-12"], "Tuesday, 12 January", "1月12日 火曜日"],
  ["formatDate", ["2027-01-08"], "8 Jan 2027", "2027年1月8日"],
  ["formatDateTime", ["2027-01-09T02:05:00.000Z"], "8 Jan 2027, 21:05", "2027年1月8日 21:05"],
  ["formatWeekRange", ["2027-01-18"], "18–24 January", "1月18日〜24日"],
  ["formatWeekRange", ["2024-12-30"], "30 December – 5 January", "12月30日〜1月5日"],
  ["formatWeekday", [0], "Sunday", "日曜日"],
  ["formatWeekday", [6], "Saturday", "土曜日"],
  ["formatRelativeTime", ["2027-01-12T11:59:01.000Z", NOW], "just now", "たった今"],
  ["formatRelativeTime", ["2027-01-12T11:55:00.000Z", NOW], "5 minutes ago", "5分前"],
  ["formatRelativeTime", ["2027-01-13T12:00:00.000Z", NOW], "just now", "たった今"],
])("%s formats %j as %s and %s", (functionName, parameters, expectedEnglish, expectedJapanese) => {
  expect(english[functionName](...parameters)).toBe(expectedEnglish);
  expect(japanese[functionName](...parameters)).toBe(expectedJapanese);
});
