import { afterEach, describe, expect, it, vi } from "vitest";

import { formatCalendarDate, getNextWeekStart, getStartTimeOfDate, getWeekStart } from "./weeks";

afterEach(() => {
  vi.unstubAllEnvs();
});

describe("weeks", () => {
  it("does not parse weekStart as UTC in New York", () => {
    vi.stubEnv("TZ", "America/New_York");

    expect(getWeekStart("2024-12-30", 1)).toBe("2024-12-30");
  });

  it("starts the week at local midnight in Tokyo", () => {
    vi.stubEnv("TZ", "Asia/Tokyo");

    expect(getWeekStart(formatCalendarDate("2027-01-10T15:30:00.000Z"), 1)).toBe("2027-01-11");
  });

  it("counts calendar days across a daylight-saving change", () => {
    vi.stubEnv("TZ", "America/New_York");

    expect(getNextWeekStart("2026-11-03", 0)).toBe("2026-11-08");
  });

  it("converts a calendar date to the time of local midnight", () => {
    vi.stubEnv("TZ", "Asia/Tokyo");

    expect(getStartTimeOfDate("2027-01-11")).toBe("2027-01-10T15:00:00.000Z");
  });

  it.each([
    [0, "2027-01-10"],
    [2, "2027-01-12"],
    [3, "2027-01-06"],
  ])("starts at the most recent weekStartDay %i", (weekStartDay, expectedWeekStart) => {
    expect(getWeekStart("2027-01-12", weekStartDay)).toBe(expectedWeekStart);
  });
});
