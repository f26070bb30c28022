import { fireEvent, screen } from "@testing-library/react-native";

import { buildIssue, buildTask } from "../../../test/builders";
import { pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { selectIssues, selectTask } from "../../state/recordSelectors";

const CREATE_LABEL = "Add as a new question";
const issue = buildIssue({ question: "Why do they leave?" });
const task = buildTask({ title: "Book flights" });

function enterQuery(text) {
  fireEvent.changeText(screen.getByLabelText("Filter questions"), text);
}

async function openLinkPicker() {
  const app = await renderApp({ records: [issue, task], initialUrl: "/inbox" });
  await pressControl(/^What's the question\?/);
  return app;
}

it("has the focus as its title when it picks the focus", async () => {
  await renderApp({ records: [issue, task] });

  await pressControl(/^Choose a question to own/);

  expect(screen.getByRole("heading", { name: "Focus this week" })).toBeOnTheScreen();
});

describe("a typed question", () => {
  it("becomes the issue of an Inbox task", async () => {
    const { store } = await openLinkPicker();
    enterQuery(" Where do we spend August? ");

    await pressControl(CREATE_LABEL);

    const expectedIssue = { id: selectTask(store.getState(), task.id).issueId, question: "Where do we spend August?" };
    expect(selectIssues(store.getState())).toMatchObject([issue, expectedIssue]);
  });

  it("becomes the first issue from the task editor", async () => {
    await renderApp({ initialUrl: "/task-editor" });
    await pressControl(/^Issue:/);
    enterQuery("Where do we spend August?");

    await pressControl(CREATE_LABEL);

    expect(screen.getByRole("button", { name: "Issue: Where do we spend August?" })).toBeOnTheScreen();
  });

  it("hides the advice to try other words", async () => {
    await openLinkPicker();

    enterQuery("Where do we spend August?");

    expect(screen.getByText("No question matches")).toBeOnTheScreen();
    expect(screen.queryByText("Try fewer or different words.")).toBeNull();
  });

  it.each([
    ["matches an issue", "they leave"],
    ["is too short", "zq"],
    ["is too long", "z".repeat(201)],
  ])("is not offered if it %s", async (_description, query) => {
    await openLinkPicker();

    enterQuery(query);

    expect(screen.queryByRole("button", { name: CREATE_LABEL })).toBeNull();
  });

  it("is not offered as a parent", async () => {
    await renderApp({ records: [issue], initialUrl: "/issue-editor" });
    await pressControl("Parent issue: None");

    enterQuery("Where do we spend August?");

    expect(screen.queryByRole("button", { name: CREATE_LABEL })).toBeNull();
  });
});
