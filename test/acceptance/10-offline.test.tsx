import { act, fireEvent, screen } from "@testing-library/react-native";

import { selectTasks } from "../../src/state/recordSelectors";
import { signIn } from "../../src/state/sync/signInThunks";
import { syncChanges } from "../../src/state/sync/syncThunks";
import { createTestStore } from "../createTestStore";
import { advanceTime } from "../jest/interactions";
import { renderApp } from "../renderApp";
import { createSignedInEnvironment, createSyncEnvironment, FAKE_CREDENTIALS } from "../syncEnvironment";

const TITLES = ["Book the room", "Call the supplier", "Draft the survey"];

const getBadge = () => screen.getByRole("button", { name: /^Sync status/ });

async function addTasksOffline() {
  const environment = createSignedInEnvironment();
  await renderApp({ ...environment.options, initialUrl: "/inbox" });
  await advanceTime(0);
  act(() => environment.setConnected(false));
  for (const title of TITLES) {
    fireEvent.changeText(screen.getByLabelText("Capture a thought"), title);
    fireEvent(screen.getByLabelText("Capture a thought"), "submitEditing");
    await advanceTime(2000);
  }
  return environment;
}

async function restoreConnection(environment) {
  act(() => environment.setConnected(true));
  await advanceTime(0);
}

describe("acceptance check 10: offline", () => {
  it("counts the badge down from 3 to 0 on reconnecting", async () => {
    const environment = await addTasksOffline();
    expect(getBadge()).toHaveTextContent("3");
    expect(getBadge()).toHaveAccessibleName("Sync status: Offline · 3 changes waiting");

    await restoreConnection(environment);

    expect(getBadge()).not.toHaveTextContent(/\d/);
    expect(getBadge()).toHaveAccessibleName("Sync status: Synced just now");
  });

  it("delivers the tasks to a second device", async () => {
    const environment = await addTasksOffline();
    const secondStore = await createTestStore(createSyncEnvironment(environment.server).options);
    await secondStore.dispatch(signIn(FAKE_CREDENTIALS));

    await restoreConnection(environment);
    await secondStore.dispatch(syncChanges());

    const titles = selectTasks(secondStore.getState()).map((task) => task.title);
    expect(titles.sort()).toEqual(TITLES);
  });
});
