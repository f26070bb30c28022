import { screen } from "@testing-library/react-native";

import { finishAnimations } from "../../../test/jest/interactions";
import { setWindowSize } from "../../../test/jest/layout";
import { renderApp } from "../../../test/renderApp";
import { ModalScreen } from "../overlay/ModalScreen";
import { Sheet } from "../overlay/Sheet";
import { useOverlay } from "../overlay/useOverlay";
import { Button } from "../ui/Button";
import { TabScreen } from "./TabScreen";
import { useQuickAdd, useRegisterCaptureFocus } from "./useQuickAdd";

it.each([
  ["/", "/task-editor?today=true"],
  ["/issues", "/issue-editor"],
  ["/issue/a", "/task-editor?issueId=a"],
  ["/issues?issue=a", "/task-editor?issueId=a"],
  ["/review", "/task-editor"],
  ["/settings", "/task-editor"],
])("New in the sidebar leads from %s to %s", async (initialUrl, expectedUrl) => {
  setWindowSize({ width: 1280 });
  const { user, getUrl } = await renderApp({ initialUrl });

  await user.press(screen.getByRole("button", { name: "New" }));

  expect(getUrl()).toBe(expectedUrl);
});

it("the round button focuses the capture field on Inbox", async () => {
  const focusCaptureField = jest.fn();
  function InboxRoute() {
    useRegisterCaptureFocus(focusCaptureField);
    return <TabScreen title="Inbox" />;
  }
  const { user } = await renderApp({ routes: { "(tabs)/inbox": InboxRoute }, initialUrl: "/inbox" });

  await user.press(screen.getByRole("button", { name: "New" }));

  expect(focusCaptureField).toHaveBeenCalledTimes(1);
});

describe("is ignored", () => {
  function QuickAddTrigger() {
    return <Button label="Quick Add" onPress={useQuickAdd()} />;
  }

  it.each([
    [
      "in an editor",
      "/issue-editor",
      {
        "(modals)/issue-editor": () => (
          <ModalScreen title="Editor">
            <QuickAddTrigger />
          </ModalScreen>
        ),
      },
    ],
    ["during onboarding", "/onboarding", { onboarding: QuickAddTrigger }],
  ])("%s", async (_description, initialUrl, routes) => {
    const { user, getUrl } = await renderApp({ routes, initialUrl });

    await user.press(screen.getByRole("button", { name: "Quick Add" }));

    expect(getUrl()).toBe(initialUrl);
  });

  it("in a sheet", async () => {
    function GoRoute() {
      const { openOverlay } = useOverlay();
      const sheet = (
        <Sheet title="Sheet">
          <QuickAddTrigger />
        </Sheet>
      );
      return <Button label="Open" onPress={() => openOverlay(sheet)} />;
    }
    const { user, getUrl } = await renderApp({ routes: { "(tabs)/index": GoRoute } });
    await user.press(screen.getByRole("button", { name: "Open" }));
    await finishAnimations();

    await user.press(screen.getByRole("button", { name: "Quick Add" }));

    expect(getUrl()).toBe("/");
  });
});
