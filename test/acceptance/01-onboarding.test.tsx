import { screen } from "@testing-library/react-native";

import { pressControl } from "../jest/interactions";
import { createMemoryKeyValueStore } from "../memoryKeyValueStore";
import { renderApp } from "../renderApp";

describe("acceptance check 1: onboarding", () => {
  it("shows the empty state in GO after Start empty", async () => {
    await renderApp({ keyValueStore: createMemoryKeyValueStore() });

    await pressControl("Start empty");

    expect(screen.getByText("No open moves — add a task to a question")).toBeVisible();
  });

  it("has an empty Issues list after Start empty", async () => {
    await renderApp({ keyValueStore: createMemoryKeyValueStore() });
    await pressControl("Start empty");

    await pressControl("Issues", "tab");

    expect(screen.getByText("What’s your real question?")).toBeVisible();
  });
});
