import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";
import type { SyncRecord } from "../../src/core/records";
import { saveChanges } from "../../src/state/persistenceThunks";
import { conflictCopyDiscarded } from "../../src/state/sync/conflictCopiesSlice";
import { signOut } from "../../src/state/sync/sessionThunks";
import { signIn } from "../../src/state/sync/signInThunks";
import { setSyncEnabled, syncNow } from "../../src/state/sync/syncThunks";
import { interruptSync, restartDevice, syncDevices, type TestDevice } from "../syncDevices";
import { FAKE_CREDENTIALS } from "../syncEnvironment";
import { pickEdit } from "./edits";
import { trackEdit, type UserHistory } from "./history";
import type { Random } from "./random";

const CLOCK_OFFSETS_MS = [0, 10 * millisecondsInMinute, 40 * millisecondsInDay, 3 * 365 * millisecondsInDay].flatMap(
  (offset) => [offset, -offset],
);
const FAULTS = ["networkError", "lostResponse", "duplicatedRequest", "serverError", "htmlResponse"] as const;

export interface SimulatedDevice {
  /** A restart replaces it. */
  device: TestDevice;
  clock: { offsetMs: number };
  isOnline: boolean;
}

export interface StepContext {
  random: Random;
  history: UserHistory;
  generateText: () => string;
}

type Step = (target: SimulatedDevice, context: StepContext) => unknown;

async function editRecord({ device }: SimulatedDevice, { random, history, generateText }: StepContext): Promise<void> {
  const previousState = device.getState();
  const edit = pickEdit(random, previousState, generateText());
  const result = edit && device.dispatch(edit);
  if (result?.ok && result.changes.length > 0) {
    trackEdit(history, result.changes, previousState, device.getState());
  }
  await device.dispatch(saveChanges());
}

function discardConflictCopy({ device }: SimulatedDevice, { random, history }: StepContext): void {
  const copy = random.pickItem(device.getState().conflictCopies);
  if (copy) {
    device.dispatch(conflictCopyDiscarded(copy.id));
    history.expectedTexts.delete(copy.text);
  }
}

function changeClock({ clock }: SimulatedDevice, { random }: StepContext): void {
  clock.offsetMs = random.pickItem(CLOCK_OFFSETS_MS) ?? 0;
}

export function setOnline(target: SimulatedDevice, isOnline: boolean): void {
  target.isOnline = isOnline;
  target.device.setConnected(isOnline);
}

async function restartApp(target: SimulatedDevice): Promise<void> {
  target.device = await restartDevice(target.device);
}

async function syncWithFault({ device }: SimulatedDevice, { random }: StepContext): Promise<void> {
  device.connection.setFault(random.pickItem(FAULTS) ?? null);
  await syncDevices(device);
  device.connection.setFault(null);
}

/** Delivers a duplicate of any earlier push, however old. */
function replayPush({ device }: SimulatedDevice, { random }: StepContext): void {
  const request = random.pickItem(device.connection.requests.filter(({ path }) => path === "/sync/push"));
  if (request) {
    device.server.addRecords(FAKE_CREDENTIALS.username, (request.body as { changes: SyncRecord[] }).changes);
  }
}

/** Ends the process during a write of the run. Only some of that write's keys are stored, as iOS allows. */
async function crashDuringSync(target: SimulatedDevice, { random }: StepContext): Promise<void> {
  const { keyValueStore } = target.device;
  const crash = new Promise<void>((resolveCrash) => {
    keyValueStore.writeValues = (pairs) => {
      const isCrash = random.getInteger(2) === 0;
      const storedPairs = pairs.filter(() => !isCrash || random.getInteger(2) === 0);
      storedPairs.forEach(([key, value]) => keyValueStore.values.set(key, value));
      return isCrash ? new Promise(() => resolveCrash()) : Promise.resolve();
    };
  });
  await Promise.race([syncDevices(target.device), crash]);
  await restartApp(target);
}

async function switchOffDuringSync({ device }: SimulatedDevice): Promise<void> {
  await interruptSync(device, undefined, () => device.dispatch(setSyncEnabled(false)));
  device.dispatch(setSyncEnabled(true));
}

async function signOutDuringSync({ device }: SimulatedDevice): Promise<void> {
  await interruptSync(device, undefined, () => device.dispatch(signOut()));
  await device.dispatch(signIn(FAKE_CREDENTIALS));
}

async function signInAfterExpiry({ device }: SimulatedDevice): Promise<void> {
  device.connection.failNextRequest("unauthorized");
  await syncDevices(device);
  await device.dispatch(signIn(FAKE_CREDENTIALS));
}

/** Repeats each step by its weight, so that a uniform choice from the result is a weighted one. */
function expandWeights(weightedSteps: [weight: number, step: Step][]): Step[] {
  return weightedSteps.flatMap(([weight, step]) => Array<Step>(weight).fill(step));
}

export const OFFLINE_STEPS = expandWeights([
  [60, editRecord],
  [1, discardConflictCopy],
  [3, changeClock],
  [3, restartApp],
  [6, (target) => setOnline(target, !target.isOnline)],
]);

export const ONLINE_STEPS = OFFLINE_STEPS.concat(
  expandWeights([
    [20, ({ device }) => syncDevices(device)],
    [1, ({ device }) => device.dispatch(syncNow())],
    [6, (target, context) => interruptSync(target.device, undefined, () => editRecord(target, context))],
    [8, syncWithFault],
    [3, replayPush],
    [5, crashDuringSync],
    [1, switchOffDuringSync],
    [1, signOutDuringSync],
    [2, signInAfterExpiry],
  ]),
);
