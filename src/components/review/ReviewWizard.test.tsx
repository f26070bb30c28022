import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { buildFocusWeek, buildIssue, buildTask } from "../../../test/builders";
import { pressAndroidBack, pressControl } from "../../../test/jest/interactions";
import { finishRemainingSteps, renderReviewStep } from "../../../test/jest/reviewSteps";
import { selectFocusIssueIds, selectNextFocusIssueIds } from "../../state/focusSelectors";

const issue = buildIssue({ question: "Should we charge per seat?" });
const otherIssue = buildIssue({ question: "Is the importer hard to find?" });

describe("each step", () => {
  it.each([
    [1, "Nothing floating"],
    [2, "No open questions"],
    [3, "No questions to choose from"],
    [4, "Nothing dropped this week"],
  ])("has an empty state: step %i", async (stepNumber, expectedTitle) => {
    await renderReviewStep(stepNumber);

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each([
    [1, () => buildTask({ title: "Row" })],
    [2, () => buildIssue({ question: "Row" })],
    [3, () => buildIssue({ question: "Row" })],
    [4, () => buildTask({ title: "Row", status: "dropped" })],
  ])("mounts only the first of 500 rows: step %i", async (stepNumber, buildRecord) => {
    await renderReviewStep(stepNumber, { records: Array.from({ length: 500 }, buildRecord) });

    expect(screen.getAllByText("Row").length).toBeLessThan(40);
  });

  it("is the value of the progress bar", async () => {
    await renderReviewStep(3);

    expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 3, max: 4, text: "Step 3 of 4" });
  });

  it("moves the screen reader's focus to its title", async () => {
    await renderReviewStep(2);

    const [target, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
    expect([target.props.children, eventType]).toEqual(["Revisit questions", "focus"]);
  });
});

describe("an unfinished review", () => {
  const exits = [["Close", () => pressControl("Close")]];
  if (Platform.OS === "android") {
    exits.push(["Android Back", pressAndroidBack]);
  }

  it.each(exits)("resumes at its step after %s", async (_name, exitReview) => {
    await renderReviewStep(3);
    await exitReview();

    await pressControl("Resume review");

    expect(screen.getByRole("heading", { name: "Choose focus" })).toBeOnTheScreen();
  });

  it("keeps its step and selection after a restart", async () => {
    const { restartApp } = await renderReviewStep(3, { records: [issue] });
    await pressControl(issue.question, "checkbox");

    await restartApp();
    await pressControl("Resume review");

    expect(screen.getByRole("checkbox", { name: issue.question })).toBeChecked();
  });

  it("keeps its kept tasks after a restart", async () => {
    const { restartApp } = await renderReviewStep(1, { records: [buildTask({ title: "Renew passport" })] });
    await pressControl("Keep: Renew passport", "switch");

    await restartApp("/weekly-review");

    expect(screen.getByRole("switch", { name: "Keep: Renew passport" })).toBeChecked();
  });

  it("keeps its counts after a restart", async () => {
    const { restartApp } = await renderReviewStep(1, { records: [buildTask({ title: "Renew passport" })] });
    await pressControl("Drop: Renew passport");

    await restartApp("/weekly-review");
    await finishRemainingSteps();

    expect(screen.getByText("0 linked, 1 dropped")).toBeOnTheScreen();
  });

  it("shows its step and start date weeks later", async () => {
    const { restartApp } = await renderReviewStep(3);
    jest.setSystemTime(new Date(2027, 1, 5, 9));

    await restartApp();

    expect(screen.getByText("Step 3 of 4, started 12 Jan 2027")).toBeOnTheScreen();
  });

  it("can be started over weeks later", async () => {
    const { restartApp } = await renderReviewStep(3);
    jest.setSystemTime(new Date(2027, 1, 5, 9));
    await restartApp();

    await pressControl("Start over");
    await pressControl("Start over");

    expect(screen.getByRole("heading", { name: "Floating tasks" })).toBeOnTheScreen();
  });
});

describe("the summary", () => {
  async function finishWithFocus(options) {
    const app = await renderReviewStep(3, { records: [issue, otherIssue], ...options });
    await pressControl(issue.question, "checkbox");
    await finishRemainingSteps();
    return app;
  }

  it.each([
    ["last day", new Date(2027, 0, 17, 21), "Next week · 18–24 January"],
    ["first day", new Date(2027, 0, 18, 7), "Next week · 25–31 January"],
  ])("shows next week's focus on the week's %s", async (_day, now, expectedLabel) => {
    await finishWithFocus({ now });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText(issue.question)).toBeOnTheScreen();
  });

  it("accepts a review without a focus", async () => {
    await renderReviewStep(4, { records: [issue] });

    await pressControl("Finish");

    expect(screen.getByText(/^No focus chosen/)).toBeOnTheScreen();
  });

  it("copies the focus to a current week that has none", async () => {
    const { store } = await finishWithFocus();

    await pressControl("Use for this week too");

    expect(selectFocusIssueIds(store.getState())).toEqual([issue.id]);
  });

  it("does not offer to replace the current focus", async () => {
    await finishWithFocus({ records: [issue, otherIssue, buildFocusWeek({ issueIds: [otherIssue.id] })] });

    expect(screen.queryByRole("button", { name: "Use for this week too" })).toBeNull();
  });

  it("leads to a second review, which starts from the first selection and replaces it", async () => {
    const { store } = await finishWithFocus();
    for (const name of ["Done", "Review again", "Next", "Next"]) {
      await pressControl(name);
    }

    await pressControl(issue.question, "checkbox");
    await pressControl(otherIssue.question, "checkbox");
    await finishRemainingSteps();

    expect(selectNextFocusIssueIds(store.getState())).toEqual([otherIssue.id]);
  });
});
