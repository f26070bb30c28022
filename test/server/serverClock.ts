import { TEST_NOW } from "../builders";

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
