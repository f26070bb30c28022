import { TEST_NOW } from "../builders";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export interface ServerClock {
  getNow: () => Date;
  advanceTime: (durationMs: number) => void;
}

export function createServerClock(): ServerClock {
  let nowMs = Date.parse(TEST_NOW);
  return {
    getNow: () => new Date(nowMs),
    advanceTime: (durationMs) => {
      nowMs += durationMs;
    },
  };
}
