import { act } from "@testing-library/react-native";

import { advanceTime } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { listServerTaskTitles } from "../../../test/syncDevices";
import { createSignedInEnvironment } from "../../../test/syncEnvironment";
import { createTask } from "../taskThunks";

it("pushes a task that was queued offline when the relaunched app reconnects", async () => {
  const { options, server, setConnected } = createSignedInEnvironment();
  setConnected(false);
  const { store, restartApp } = await renderApp(options);
  await act(async () => store.dispatch(createTask({ title: "Call supplier" })));
  await restartApp();

  act(() => setConnected(true));
  await advanceTime(0);

  expect(listServerTaskTitles(server)).toEqual(["Call supplier"]);
});
