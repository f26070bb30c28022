import { screen } from "@testing-library/react-native";

import { enterText, pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { selectTasks } from "../../state/recordSelectors";
import { selectUnlinkedTasks } from "../../state/taskSelectors";

const FIELD_LABELS = { en: "One task per line", ja: "1行に1つのタスク" };
const LONG_LINE = "a".repeat(201);

async function renderPastedList(text, language = "en") {
  const app = await renderApp({ initialUrl: "/paste-list", settings: { language } });
  await enterText(FIELD_LABELS[language], text);
  return app;
}

it("disables Add while there are only blank lines", async () => {
  await renderPastedList("\n \n");

  expect(screen.getByRole("button", { name: "Add" })).toBeDisabled();
});

it("previews the tasks without creating them", async () => {
  const { store } = await renderPastedList("1. Call Mika\n- [X] Book the room");

  expect(screen.getByText("Call Mika")).toBeVisible();
  expect(screen.getByText("1 open · 1 done")).toBeVisible();
  expect(selectTasks(store.getState())).toEqual([]);
});

it("adds the open lines to Inbox in their pasted order", async () => {
  const { store, getUrl } = await renderPastedList("・Write\r\n・[x] Book\r\n・Call");

  await pressControl("Add");

  expect(selectUnlinkedTasks(store.getState()).map((task) => task.title)).toEqual(["Write", "Call"]);
  expect(getUrl()).toBe("/inbox");
});

it.each([
  ["en", "Add", "Line 3 is over 200 characters. Shorten or split it."],
  ["ja", "追加", "3行目が200文字を超えています。短くするか、行を分けてください。"],
])("reports an over-long line by its number in %s", async (language, addLabel, message) => {
  await renderPastedList(`One\n\n${LONG_LINE}`, language);

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByRole("button", { name: addLabel })).toBeDisabled();
});

it("lists the first ten of many over-long lines", async () => {
  await renderPastedList(`${LONG_LINE}\n`.repeat(11));

  expect(screen.getByText(/^Lines 1, 2, .*, 10, … are over/)).toBeVisible();
});

it("refuses 5,001 lines", async () => {
  await renderPastedList("Task\n".repeat(5001));

  expect(screen.getByText("That’s more than 5,000 lines. Paste it in parts.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Add" })).toBeDisabled();
});

it("renders only the first preview rows of 5,000 lines", async () => {
  await renderPastedList("Task\n".repeat(5000));

  expect(screen.getAllByText("Task").length).toBeLessThan(50);
});

it("saves 5,000 lines in one write", async () => {
  const { store, keyValueStore } = await renderPastedList("Task\n".repeat(5000));
  keyValueStore.writeLog.splice(0);

  await pressControl("Add");

  expect(selectTasks(store.getState())).toHaveLength(5000);
  expect(keyValueStore.writeLog).toHaveLength(1);
});

it("creates nothing on Cancel", async () => {
  const { store } = await renderPastedList("Call Mika");

  await pressControl("Cancel");

  expect(screen.queryByLabelText(FIELD_LABELS.en)).toBeNull();
  expect(selectTasks(store.getState())).toEqual([]);
});
