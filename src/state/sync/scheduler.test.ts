import { millisecondsInMinute } from "date-fns/constants";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createTestStore } from "../../../test/createTestStore";
import { createMemoryKeyValueStore } from "../../../test/memoryKeyValueStore";
import { listRequestPaths, listServerTaskTitles } from "../../../test/syncDevices";
import { createSignedInEnvironment, createSyncEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { startBackgroundJobs } from "../backgroundJobs";
import { createTask } from "../taskThunks";
import { selectPendingCount } from "./queueSelectors";
import { EDIT_SYNC_DELAY_MS, PERIODIC_SYNC_INTERVAL_MS } from "./scheduler";
import { signOut } from "./sessionThunks";
import { signIn } from "./signInThunks";
import { selectSyncStatus } from "./syncSelectors";
import { setSyncEnabled, syncNow } from "./syncThunks";

/** Starts the background jobs, lets the first run finish and clears the request log. */
async function launchApp(environment = createSignedInEnvironment()) {
  const store = await createTestStore(environment.options);
  const stopJobs = store.dispatch(startBackgroundJobs());
  await vi.advanceTimersByTimeAsync(0);
  const launchRequests = environment.connection.requests.splice(0);
  return { ...environment, ...store, stopJobs, launchRequests };
}

/** Returns the elapsed fake time in milliseconds. */
async function advanceToNextRequest({ connection }) {
  const startTime = Date.now();
  const requestCount = connection.requests.length;
  while (connection.requests.length === requestCount) {
    await vi.advanceTimersToNextTimerAsync();
  }
  return Date.now() - startTime;
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

describe("a run starts", () => {
  it("at launch", async () => {
    const app = await launchApp();

    expect(selectSyncStatus(app.getState())).toBe("synced");
  });

  it("once for the edits of one second", async () => {
    const app = await launchApp();

    for (const title of ["First", "Second"]) {
      app.dispatch(createTask({ title }));
      await vi.advanceTimersByTimeAsync(EDIT_SYNC_DELAY_MS / 2);
    }

    expect(listRequestPaths(app)).toEqual(["/sync/push", "/sync/pull"]);
    expect(listServerTaskTitles(app.server)).toEqual(["First", "Second"]);
  });

  it("one second after a run during which an edit was made", async () => {
    const app = await launchApp();
    const response = app.connection.holdNextResponse();
    await vi.advanceTimersByTimeAsync(PERIODIC_SYNC_INTERVAL_MS);
    app.dispatch(createTask({ title: "Call supplier" }));
    await vi.advanceTimersByTimeAsync(5 * EDIT_SYNC_DELAY_MS);

    response.release();
    await vi.advanceTimersByTimeAsync(EDIT_SYNC_DELAY_MS);

    expect(listServerTaskTitles(app.server)).toEqual(["Call supplier"]);
  });

  it("every 15 seconds in the foreground", async () => {
    const app = await launchApp();

    await vi.advanceTimersByTimeAsync(millisecondsInMinute);

    expect(listRequestPaths(app)).toEqual(Array(4).fill("/sync/pull"));
  });

  it("on return to the foreground", async () => {
    const app = await launchApp();
    app.setForeground(false);
    await vi.advanceTimersByTimeAsync(millisecondsInMinute);

    app.setForeground(true);
    await vi.advanceTimersByTimeAsync(0);

    expect(listRequestPaths(app)).toEqual(["/sync/pull"]);
  });

  it("at once when the app leaves the foreground with a queued change", async () => {
    const app = await launchApp();
    app.dispatch(createTask({ title: "Call supplier" }));

    app.setForeground(false);
    await vi.advanceTimersByTimeAsync(0);

    expect(listServerTaskTitles(app.server)).toEqual(["Call supplier"]);
  });
});

describe.each([
  ["offline", (app, isOn) => app.setConnected(isOn)],
  ["switchedOff", (app, isOn) => app.dispatch(setSyncEnabled(isOn))],
])("while the status is %s", (status, setSyncPossible) => {
  async function addThreeTasks() {
    const app = await launchApp();
    setSyncPossible(app, false);
    ["A", "B", "C"].forEach((title) => app.dispatch(createTask({ title })));
    await vi.advanceTimersByTimeAsync(2 * millisecondsInMinute);
    return app;
  }

  it("changes are queued without a request", async () => {
    const app = await addThreeTasks();

    expect(selectSyncStatus(app.getState())).toBe(status);
    expect(selectPendingCount(app.getState())).toBe(3);
    expect(listRequestPaths(app)).toEqual([]);
  });

  it("the queue is pushed as soon as that ends", async () => {
    const app = await addThreeTasks();

    setSyncPossible(app, true);
    await vi.advanceTimersByTimeAsync(0);

    expect(listServerTaskTitles(app.server)).toEqual(["A", "B", "C"]);
  });
});

describe("after a failure", () => {
  it.each([
    [0, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
    [0.9, [1900, 3800, 7600, 15_200, 30_400, 57_000, 57_000]],
  ])("the delay doubles up to a cap, with randomNumber=%d as jitter", async (randomNumber, expectedDelays) => {
    const app = await launchApp(createSignedInEnvironment({ getRandomNumber: () => randomNumber }));
    app.connection.setFault("serverError");
    await app.dispatch(syncNow());

    const delays = [];
    while (delays.length < expectedDelays.length) {
      delays.push(await advanceToNextRequest(app));
    }

    expect(delays).toEqual(expectedDelays);
  });

  it("a successful retry clears the status", async () => {
    const app = await launchApp();
    app.connection.failNextRequest("serverError");
    await app.dispatch(syncNow());

    await advanceToNextRequest(app);

    expect(selectSyncStatus(app.getState())).toBe("synced");
  });

  it("no trigger shortens the Retry-After of a 429", async () => {
    const app = await launchApp();
    app.connection.failNextRequest("rateLimited");
    await app.dispatch(syncNow());

    app.dispatch(createTask({ title: "Call supplier" }));
    app.setForeground(true);
    await vi.advanceTimersByTimeAsync(millisecondsInMinute - 1);
    const requestCount = app.connection.requests.length;
    await vi.advanceTimersByTimeAsync(1);

    expect(requestCount).toBe(1);
    expect(listServerTaskTitles(app.server)).toEqual(["Call supplier"]);
  });

  it("the Retry-After of a 429 does not delay the next session", async () => {
    const app = await launchApp();
    app.connection.failNextRequest("rateLimited");
    await app.dispatch(syncNow());
    await app.dispatch(signOut());

    await app.dispatch(signIn(FAKE_CREDENTIALS));
    await vi.advanceTimersByTimeAsync(0);

    expect(selectSyncStatus(app.getState())).toBe("synced");
  });
});

describe("no request is made", () => {
  it("in two minutes of use while signed out", async () => {
    const app = await launchApp(createSyncEnvironment());

    app.dispatch(createTask({ title: "Call supplier" }));
    app.setForeground(true);
    await app.dispatch(syncNow());
    await vi.advanceTimersByTimeAsync(2 * millisecondsInMinute);

    expect([...app.launchRequests, ...app.connection.requests]).toEqual([]);
  });

  it("after a reinstallation, which erases the token left in the keychain", async () => {
    const environment = createSignedInEnvironment({ keyValueStore: createMemoryKeyValueStore() });

    const app = await launchApp(environment);

    expect(app.launchRequests).toEqual([]);
    expect(selectSyncStatus(app.getState())).toBe("signedOut");
    expect(await environment.options.tokenStore.readToken()).toBeNull();
  });

  it("in the background with an empty queue", async () => {
    const app = await launchApp();

    app.setForeground(false);
    await vi.advanceTimersByTimeAsync(2 * millisecondsInMinute);

    expect(listRequestPaths(app)).toEqual([]);
  });

  it("after a 401", async () => {
    const app = await launchApp();
    app.server.revokeTokens(FAKE_CREDENTIALS.username);

    await vi.advanceTimersByTimeAsync(2 * millisecondsInMinute);

    expect(app.connection.requests).toHaveLength(1);
  });

  it("after the background jobs are stopped", async () => {
    const app = await launchApp();
    app.dispatch(createTask({ title: "Call supplier" }));

    app.stopJobs();
    await vi.advanceTimersByTimeAsync(2 * millisecondsInMinute);

    expect(listRequestPaths(app)).toEqual([]);
  });
});
