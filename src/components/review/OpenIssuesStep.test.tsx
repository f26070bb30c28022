import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { buildIssue } from "../../../test/builders";
import { advanceTime, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { finishRemainingSteps, renderReviewStep } from "../../../test/jest/reviewSteps";
import { updateIssue } from "../../state/issueThunks";
import { selectIssue } from "../../state/recordSelectors";
import { OpenIssuesStep } from "./OpenIssuesStep";

const issue = buildIssue({ question: "First?", hypothesis: "Old guess" });
const otherIssue = buildIssue({ question: "Second?" });
const OVERLONG_TEXT = "x".repeat(1001);
const LENGTH_MESSAGE = "Not saved yet. Keep it within 1000 characters.";

const renderStep = (records = [issue, otherIssue]) => renderReviewStep(2, { records });
const getField = () => screen.getByLabelText("Hypothesis: First?");
const getScrollView = () => within(screen.UNSAFE_getByType(OpenIssuesStep)).UNSAFE_getByType(KeyboardAwareScrollView);

async function typeHypothesis(text) {
  fireEvent.changeText(getField(), text);
  await advanceTime(0);
}

async function scrollToOffset(y) {
  fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { x: 0, y } } });
  await finishAnimations();
}

describe("a hypothesis", () => {
  it("is saved while it is typed", async () => {
    const { store } = await renderStep();

    await typeHypothesis("New guess");

    expect(selectIssue(store.getState(), issue.id).hypothesis).toBe("New guess");
  });

  it("keeps its trailing white space in the field", async () => {
    await renderStep();

    await typeHypothesis("かいぎ　\n");

    expect(getField().props.value).toBe("かいぎ　\n");
  });

  it("is not rewritten by a change in the store until the field loses focus", async () => {
    const { store } = await renderStep();
    await typeHypothesis("Typed");

    await act(async () => store.dispatch(updateIssue(issue.id, { hypothesis: "Synced" })));
    expect(getField()).toHaveDisplayValue("Typed");

    fireEvent(getField(), "blur");
    expect(getField()).toHaveDisplayValue("Synced");
  });

  it("keeps a text that arrived between two keystrokes as a conflict copy", async () => {
    const { store } = await renderStep();
    await typeHypothesis("Typed");
    await act(async () => store.dispatch(updateIssue(issue.id, { hypothesis: "Synced" })));

    await typeHypothesis("Typed on");
    await typeHypothesis("Typed on and on");

    expect(store.getState().conflictCopies).toMatchObject([{ text: "Synced" }]);
  });

  it("is in a scroll view that keeps the caret above the keyboard", async () => {
    await renderStep();

    expect(getScrollView().props.bottomOffset).toBeGreaterThan(0);
  });

  it.each([
    ["within", "New guess"],
    ["over", OVERLONG_TEXT],
  ])("%s the length limit stays with its issue when the row is recycled", async (_length, text) => {
    await renderStep([issue, ...Array.from({ length: 200 }, () => buildIssue())]);
    await typeHypothesis(text);

    await scrollToOffset(6000);
    expect(screen.queryByDisplayValue(text)).toBeNull();

    await scrollToOffset(0);
    expect(getField()).toHaveDisplayValue(text);
  });
});

describe("a hypothesis over the length limit", () => {
  async function renderWithOverlongText() {
    const app = await renderStep();
    await typeHypothesis(OVERLONG_TEXT);
    return app;
  }

  it("is kept and flagged after a step change and a restart", async () => {
    const { restartApp } = await renderWithOverlongText();
    await pressControl("Next");

    await restartApp("/weekly-review");
    await pressControl("Back");

    expect(getField()).toHaveDisplayValue(OVERLONG_TEXT);
    expect(screen.getByText(LENGTH_MESSAGE)).toBeOnTheScreen();
  });

  it("is flagged on the Review tab", async () => {
    await renderWithOverlongText();

    await pressControl("Close");

    expect(screen.getByText("A hypothesis is too long to save")).toBeOnTheScreen();
  });

  it("is saved once it is shortened", async () => {
    const { store } = await renderWithOverlongText();

    await typeHypothesis(OVERLONG_TEXT.slice(1));

    expect(selectIssue(store.getState(), issue.id).hypothesis).toHaveLength(1000);
    expect(screen.queryByText(LENGTH_MESSAGE)).toBeNull();
  });

  it("disables Answered and Drop", async () => {
    await renderWithOverlongText();

    expect(screen.getByRole("button", { name: "Answered: First?" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Drop: First?" })).toBeDisabled();
  });

  it("can be shortened from the confirmation of Finish", async () => {
    await renderWithOverlongText();
    await finishRemainingSteps();

    await pressControl("Go back and shorten");

    expect(getField()).toHaveDisplayValue(OVERLONG_TEXT);
  });

  it("can be discarded from the confirmation of Finish", async () => {
    await renderWithOverlongText();
    await finishRemainingSteps();

    await pressControl("Discard and finish");

    expect(screen.getByRole("heading", { name: "Review complete" })).toBeOnTheScreen();
  });
});

describe("a leverage change", () => {
  it("is saved at once", async () => {
    const { store } = await renderStep();

    await pressControl("Raise leverage: Second?");

    expect(selectIssue(store.getState(), otherIssue.id).leverage).toBe(4);
  });

  it("does not move its card out of view", async () => {
    await renderStep([issue, ...Array.from({ length: 200 }, () => buildIssue())]);

    await pressControl("Lower leverage: First?");

    expect(getField()).toBeOnTheScreen();
  });
});

it("answers an issue with the edited hypothesis as its conclusion", async () => {
  const { store } = await renderStep();
  await typeHypothesis("New guess");

  await pressControl("Answered: First?");
  await pressControl("Confirm");

  expect(selectIssue(store.getState(), issue.id)).toMatchObject({ status: "answered", conclusion: "New guess" });
});

it("counts a dropped issue in the summary", async () => {
  await renderStep();

  await pressControl("Drop: First?");
  await finishRemainingSteps();

  expect(screen.getByText("0 linked, 1 dropped")).toBeOnTheScreen();
});

it("opens the task editor for an issue", async () => {
  const { getUrl } = await renderStep();

  await pressControl("Add a task: First?");

  expect(getUrl()).toBe(`/task-editor?issueId=${issue.id}`);
});
