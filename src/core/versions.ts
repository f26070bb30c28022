import { compareStrings } from "./collections";
import type { RecordVersion } from "./records";

type ComparableVersion = Pick<RecordVersion, "updatedAt" | "deviceId">;

/** Returns a positive number if `left` is the newer version: by `updatedAt`, then by `deviceId`. */
export function compareVersions(left: ComparableVersion, right: ComparableVersion): number {
  return compareStrings(left.updatedAt, right.updatedAt) || compareStrings(left.deviceId, right.deviceId);
}

/**
 * Returns the version that replaces `previous`. Its `updatedAt` is `max(time, previous.updatedAt + 1 ms)`, so it is
 * newer than `previous` even if this device's clock is behind.
 */
export function createNextVersion(previous: RecordVersion | undefined, time: string, deviceId: string): RecordVersion {
  const updatedAt =
    previous && previous.updatedAt >= time ? new Date(Date.parse(previous.updatedAt) + 1).toISOString() : time;
  return { updatedAt, deviceId, versionVector: { ...previous?.versionVector, [deviceId]: updatedAt } };
}
