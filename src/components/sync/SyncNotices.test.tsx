import { AccessibilityInfo, Platform } from "react-native";

import { advanceTime, pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { createSignedInEnvironment } from "../../../test/syncEnvironment";
import { PERIODIC_SYNC_INTERVAL_MS } from "../../state/sync/scheduler";

it("announces a notice once on iOS, however many tabs show it", async () => {
  const { options, server } = createSignedInEnvironment();
  await renderApp(options);
  await pressControl("Inbox", "tab");
  server.revokeTokens("mika");
  await advanceTime(PERIODIC_SYNC_INTERVAL_MS + 5000);

  await pressControl("GO", "tab");
  await pressControl("Issues", "tab");

  const messages = AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
  expect(messages.filter((message) => message.startsWith("Sync is paused"))).toHaveLength(
    Platform.OS === "ios" ? 1 : 0,
  );
});
