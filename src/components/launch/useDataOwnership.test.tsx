import { renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { createTestDependencies } from "../../../test/createTestStore";
import { advanceTime } from "../../../test/jest/interactions";
import { createMemoryKeyValueStore } from "../../../test/memoryKeyValueStore";
import { selectTasks } from "../../state/recordSelectors";
import { createAppStore } from "../../state/store";
import { createTask } from "../../state/taskThunks";
import { useDataOwnership } from "./useDataOwnership";

async function mountApp(store) {
  const view = renderHook(useDataOwnership, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await advanceTime(0);
  return view;
}

it("keeps an unsaved change when Android recreates the activity", async () => {
  const keyValueStore = {
    ...createMemoryKeyValueStore(),
    writeValues: () => Promise.reject(new Error("Disk is full")),
  };
  const store = createAppStore(createTestDependencies({ keyValueStore }));
  const { unmount } = await mountApp(store);
  store.dispatch(createTask({ title: "Unsaved" }));
  unmount();

  await mountApp(store);

  expect(selectTasks(store.getState())).toMatchObject([{ title: "Unsaved" }]);
});
