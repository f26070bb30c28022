import { describe, expect, it } from "vitest";

import { runSimulation } from "./simulation";

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);

describe("three simulated devices", () => {
  it.each(SEEDS)("converge without a revived record or lost text, seed=%i", async (seed) => {
    const { violations } = await runSimulation(seed);

    expect(violations).toEqual([]);
  });

  it("produce the same result for the same seed", async () => {
    expect(await runSimulation(1)).toEqual(await runSimulation(1));
  });
});
