import { act, screen } from "@testing-library/react-native";

import { renderApp } from "../../../test/renderApp";
import { requestWindowLock } from "../../platform/windowLock";
import type { WindowLockHandlers } from "../../platform/windowLockTypes";

jest.mock("../../platform/windowLock");

const NOTICE_TITLE = "Toido is open in another window";

const getLockHandlers = () => jest.mocked(requestWindowLock).mock.lastCall![0];

function mockWindowLock({ isAvailable = false, isHandoverAccepted = true }) {
  jest.mocked(requestWindowLock).mockImplementation((handlers: WindowLockHandlers) => {
    void (isAvailable ? handlers.onAcquired() : handlers.onUnavailable());
    return {
      acquireLock: async () => isHandoverAccepted && handlers.onAcquired().then(() => true),
      releaseLock: () => {},
    };
  });
}

it("explains that another window owns the data, and writes nothing", async () => {
  mockWindowLock({});

  const { keyValueStore } = await renderApp();

  expect(screen.getByRole("heading", { name: NOTICE_TITLE })).toBeVisible();
  expect(keyValueStore.writeLog).toEqual([]);
});

it("uses the stored language", async () => {
  mockWindowLock({});

  await renderApp({ settings: { language: "ja" } });

  expect(screen.getByRole("button", { name: "ここで使う" })).toBeVisible();
});

it("opens GO after Use here", async () => {
  mockWindowLock({});
  const { user } = await renderApp();

  await user.press(screen.getByRole("button", { name: "Use here" }));

  expect(await screen.findByRole("heading", { name: "GO" })).toBeVisible();
});

it("reports a refused handover", async () => {
  mockWindowLock({ isHandoverAccepted: false });
  const { user } = await renderApp();

  await user.press(screen.getByRole("button", { name: "Use here" }));

  expect(screen.getByRole("alert")).toHaveTextContent(/aren’t saved yet/);
});

it("hides the app after a handover", async () => {
  mockWindowLock({ isAvailable: true });
  await renderApp();

  await act(getLockHandlers().onHandoverRequested);

  expect(screen.getByRole("heading", { name: NOTICE_TITLE })).toBeVisible();
  expect(screen.queryByRole("heading", { name: "GO" })).toBeNull();
});

it("stops the sync scheduler for a handover", async () => {
  mockWindowLock({ isAvailable: true });
  const unsubscribe = jest.fn();
  await renderApp({ subscribeToConnectivity: () => unsubscribe });

  await act(getLockHandlers().onHandoverRequested);

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

it("keeps typed text while another window owns the data", async () => {
  mockWindowLock({ isAvailable: true });
  const { user } = await renderApp({ initialUrl: "/inbox" });
  await user.type(screen.getByLabelText("Capture a thought"), "Half");
  await act(getLockHandlers().onHandoverRequested);

  await user.press(screen.getByRole("button", { name: "Use here" }));

  expect(await screen.findByLabelText("Capture a thought")).toHaveDisplayValue("Half");
});
