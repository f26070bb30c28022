import { screen } from "@testing-library/react-native";

import { selectIssues, selectTasks } from "../../src/state/recordSelectors";
import { pressControl } from "../jest/interactions";
import { createMemoryKeyValueStore } from "../memoryKeyValueStore";
import { renderApp } from "../renderApp";

async function startWithExample() {
  const app = await renderApp({ keyValueStore: createMemoryKeyValueStore() });
  await pressControl("Try an example");
  return app;
}

async function deleteExampleInSettings() {
  await pressControl("Settings");
  await pressControl("Delete example data");
  await pressControl("Delete");
}

describe("acceptance check 2: example data", () => {
  it("lists the example's two tasks in GO", async () => {
    await startWithExample();

    expect(screen.getAllByRole("checkbox", { name: /for question Are meetings really/ })).toHaveLength(2);
  });

  it("deletes every example record", async () => {
    const { store } = await startWithExample();

    await deleteExampleInSettings();

    expect([...selectIssues(store.getState()), ...selectTasks(store.getState())]).toEqual([]);
  });

  it.each([
    ["GO", "No open moves — add a task to a question"],
    ["Issues", "What’s your real question?"],
  ])("leaves %s empty after the deletion", async (tabName, expectedText) => {
    await startWithExample();
    await deleteExampleInSettings();
    await pressControl("Back to GO");

    await pressControl(tabName, "tab");

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
