import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import { saveChanges } from "../../src/state/persistenceThunks";
import { createSyncFixture, restartDevice, signInAndSync, syncDevices, type SyncFixture } from "../syncDevices";
import { FAKE_CREDENTIALS } from "../syncEnvironment";
import { createUserHistory, trackConflictCopies } from "./history";
import { findDivergence, findLostTexts, findRevivedRecords } from "./oracles";
import { createRandom, type Random } from "./random";
import { OFFLINE_STEPS, ONLINE_STEPS, setOnline, type SimulatedDevice, type StepContext } from "./steps";

const DEVICE_COUNT = 3;
const STEP_COUNT = 250;

/** Uploading edits, deleting orphaned drop log entries, uploading those deletions and pulling them take one each. */
const FINAL_ROUND_COUNT = 4;

interface SimulationResult {
  violations: string[];
  editCount: number;
  conflictCopyCount: number;
}

async function createDevices(fixture: SyncFixture): Promise<SimulatedDevice[]> {
  // Ids decide storage keys and version ties, so they must not depend on earlier simulations in this process.
  let idCount = 0;
  const generateId = (): string => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`;
  const devices: SimulatedDevice[] = [];
  while (devices.length < DEVICE_COUNT) {
    const clock = { offsetMs: 0 };
    const getNow = (): Date => new Date(fixture.getNow().getTime() + clock.offsetMs);
    const device = await signInAndSync(await fixture.createDevice({ getNow, generateId }));
    devices.push({ device, clock, isOnline: true });
  }
  return devices;
}

/** Usually 0 to 2 minutes, so that equal timestamps occur. One step in 80 takes 31 to 61 days. */
function pickStepDurationMs(random: Random): number {
  return random.getInteger(80) === 0
    ? (31 + random.getInteger(31)) * millisecondsInDay
    : random.getInteger(3) * millisecondsInMinute;
}

/** Runs three real stores against one fake server. The result depends only on `seed`, a positive integer. */
export async function runSimulation(seed: number): Promise<SimulationResult> {
  const random = createRandom(seed);
  const history = createUserHistory();
  let textCount = 0;
  const context: StepContext = { random, history, generateText: () => `Text ${++textCount}` };
  const fixture = createSyncFixture();
  const targets = await createDevices(fixture);

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const target = random.pickItem(targets);
    if (target) {
      await random.pickItem(target.isOnline ? ONLINE_STEPS : OFFLINE_STEPS)?.(target, context);
      await target.device.dispatch(saveChanges());
      trackConflictCopies(history, target.device.getState());
    }
    fixture.advanceClock(pickStepDurationMs(random));
  }

  // Only automatic runs follow: convergence must not depend on the user choosing "Sync now".
  for (let roundIndex = 0; roundIndex < FINAL_ROUND_COUNT; roundIndex++) {
    for (const target of targets) {
      setOnline(target, true);
      await syncDevices(target.device);
      trackConflictCopies(history, target.device.getState());
    }
  }

  // The oracles read restarted stores, so only durable data counts.
  const states = await Promise.all(targets.map(async ({ device }) => (await restartDevice(device)).getState()));
  const violations = [
    ...findDivergence(states, fixture.server.getRecords(FAKE_CREDENTIALS.username)),
    ...findRevivedRecords(states, history),
    ...findLostTexts(states, history),
  ];
  return { violations, editCount: history.editCount, conflictCopyCount: history.copiedTexts.size };
}
