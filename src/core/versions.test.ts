import { describe, expect, it } from "vitest";

import { compareVersions, createNextVersion } from "./versions";

const EARLIER = "2027-01-01T00:00:00.000Z";
const LATER = "2027-01-02T00:00:00.000Z";

describe("compareVersions", () => {
  it("orders by updatedAt first", () => {
    expect(compareVersions({ updatedAt: LATER, deviceId: "a" }, { updatedAt: EARLIER, deviceId: "b" })).toBe(1);
  });

  it("prefers the higher deviceId when updatedAt is equal", () => {
    expect(compareVersions({ updatedAt: LATER, deviceId: "b" }, { updatedAt: LATER, deviceId: "a" })).toBe(1);
  });
});

describe("createNextVersion", () => {
  it("is 1 ms newer than the previous version when the clock is behind", () => {
    const previous = createNextVersion(undefined, LATER, "a");

    expect(createNextVersion(previous, EARLIER, "b").updatedAt).toBe("2027-01-02T00:00:00.001Z");
  });

  it("keeps the version vector entries of other devices", () => {
    const previous = createNextVersion(undefined, EARLIER, "a");

    expect(createNextVersion(previous, LATER, "b").versionVector).toEqual({ a: EARLIER, b: LATER });
  });
});
