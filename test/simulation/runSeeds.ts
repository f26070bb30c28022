import { parseArgs } from "node:util";

import { runSimulation } from "./simulation";

function parsePositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`Expected a positive integer for --${name}, received "${text}"`);
  }
  return Number(text);
}

async function runSeeds(firstSeed: number, seedCount: number): Promise<void> {
  // Node exits without an error if a run awaits a promise that never settles.
  process.exitCode = 1;
  const totals = { seedCount, failedSeedCount: 0, editCount: 0, conflictCopyCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const { violations, editCount, conflictCopyCount } = await runSimulation(seed);
    violations.forEach((violation) => console.error(`seed=${seed} ${violation}`));
    totals.failedSeedCount += Number(violations.length > 0);
    totals.editCount += editCount;
    totals.conflictCopyCount += conflictCopyCount;
  }
  console.log(totals);
  process.exitCode = totals.failedSeedCount > 0 ? 1 : 0;
}

const { values } = parseArgs({
  options: { first: { type: "string", default: "1" }, count: { type: "string", default: "10000" } },
});
void runSeeds(parsePositiveInteger("first", values.first), parsePositiveInteger("count", values.count));
