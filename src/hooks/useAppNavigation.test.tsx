import { act, screen } from "@testing-library/react-native";
import { memo } from "react";

import { setWindowSize } from "../../test/jest/layout";
import { renderApp } from "../../test/renderApp";
import { useAppNavigation } from "./useAppNavigation";

async function renderNavigation(width: number, initialUrl = "/issues") {
  setWindowSize({ width });
  const recordRender = jest.fn();
  const Row = memo(function Row() {
    recordRender(useAppNavigation());
    return null;
  });
  const app = await renderApp({ initialUrl, routes: { "(tabs)/issues": () => <Row /> } });
  const navigation: ReturnType<typeof useAppNavigation> = recordRender.mock.lastCall[0];
  return { ...app, navigation, recordRender };
}

it("pushes Issue Detail below 1,200 pt", async () => {
  const { navigation, getUrl } = await renderNavigation(1199);

  act(() => navigation.openIssue("a"));

  expect(getUrl()).toBe("/issue/a");
});

it("opens the detail pane on a tab from 1,200 pt", async () => {
  const { navigation, getUrl } = await renderNavigation(1200);

  act(() => navigation.openIssue("a"));

  expect(getUrl()).toBe("/issues?issue=a");
  expect(screen.getByLabelText("Issue detail")).toBeVisible();
});

it("pushes Issue Detail from a screen that is not a tab, at any width", async () => {
  const { navigation, getUrl } = await renderNavigation(1200);
  act(() => navigation.openScreen("/search"));

  act(() => navigation.openIssue("a"));

  expect(getUrl()).toBe("/issue/a");
});

it("returns from a sub-issue to the issue that opened it", async () => {
  const { navigation, getUrl } = await renderNavigation(390);
  act(() => navigation.openIssue("parent"));
  act(() => navigation.openIssue("child"));

  act(() => navigation.goBack());

  expect(getUrl()).toBe("/issue/parent");
});

it("opens one Issue Detail for a double tap", async () => {
  const { navigation, getUrl } = await renderNavigation(390);
  act(() => navigation.openIssue("a"));
  act(() => navigation.openIssue("a"));

  act(() => navigation.goBack());

  expect(getUrl()).toBe("/issues");
});

it.each([390, 1200])("closes Issue Detail at %i pt", async (width) => {
  const { navigation, getUrl } = await renderNavigation(width);
  act(() => navigation.openIssue("a"));

  act(() => navigation.closeIssue());

  expect(getUrl()).toBe("/issues");
});

it("closes a detail pane that a deep link opened", async () => {
  const { navigation, getUrl } = await renderNavigation(1200, "/issues?issue=a");

  act(() => navigation.closeIssue());

  expect(getUrl()).toBe("/issues");
});

it("keeps the detail pane visible when the window narrows", async () => {
  await renderNavigation(1200, "/issues?issue=a");

  setWindowSize({ width: 1000 });

  expect(screen.getByLabelText("Issue detail")).toBeVisible();
});

it("does not re-render its caller on navigation or resize", async () => {
  const { navigation, recordRender } = await renderNavigation(1200);
  recordRender.mockClear();

  act(() => navigation.openIssue("a"));
  act(() => navigation.openTaskEditor());
  setWindowSize({ width: 390 });

  expect(recordRender).not.toHaveBeenCalled();
});
