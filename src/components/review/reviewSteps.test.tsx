import { screen } from "@testing-library/react-native";

import { buildDropLogEntry, buildIssue, buildTask, buildWeeklyReview } from "../../../test/builders";
import { pressControl } from "../../../test/jest/interactions";
import { finishRemainingSteps, renderReviewStep } from "../../../test/jest/reviewSteps";

const issue = buildIssue({ question: "Should we charge per seat?" });
const records = [issue, buildTask({ title: "Call supplier" }), buildTask({ title: "Renew passport" })];

describe("step 1", () => {
  it("removes a linked task from the list", async () => {
    await renderReviewStep(1, { records });

    await pressControl("Link: Call supplier");
    await pressControl(/Should we charge per seat/);

    expect(screen.queryByText("Call supplier")).toBeNull();
  });

  it.each([
    ["a link to an existing issue", [/Should we charge per seat/], "1 linked, 0 dropped"],
    ["a link through New issue from this", ["New issue from this", "Save"], "1 linked, 0 dropped"],
    ["a canceled new issue", ["New issue from this", "Cancel"], "0 linked, 0 dropped"],
    ["an undone link", [/Should we charge per seat/, "Undo"], "0 linked, 0 dropped"],
  ])("counts the linked tasks after %s", async (_action, controlNames, expectedCounts) => {
    await renderReviewStep(1, { records });

    for (const name of ["Link: Call supplier", ...controlNames]) {
      await pressControl(name);
    }
    await finishRemainingSteps();

    expect(screen.getByText(expectedCounts)).toBeOnTheScreen();
  });

  it("subtracts a kept task from those to sort", async () => {
    await renderReviewStep(1, { records });

    await pressControl("Keep: Call supplier", "switch");

    expect(screen.getByText("1 to sort")).toBeOnTheScreen();
  });

  it("keeps every task with Keep all", async () => {
    await renderReviewStep(1, { records });

    await pressControl("Keep all", "switch");

    expect(screen.getAllByRole("switch", { name: /^Keep: /, checked: true })).toHaveLength(2);
  });

  it("lists the task of a dropped issue with that question", async () => {
    const droppedIssue = buildIssue({ question: "Start a podcast?", status: "dropped" });

    await renderReviewStep(1, { records: [droppedIssue, buildTask({ issueId: droppedIssue.id })] });

    expect(screen.getByText("Its question was dropped: Start a podcast?")).toBeOnTheScreen();
  });
});

describe("step 3", () => {
  it("shows next week's dates", async () => {
    await renderReviewStep(3, { records });

    expect(screen.getByText("Own one or two questions for 18–24 January.")).toBeOnTheScreen();
  });

  it.each([
    ["dropped", ["Drop: First?"]],
    ["answered", ["Answered: First?", "Confirm"]],
  ])("does not count a selected issue that was since %s", async (_status, controlNames) => {
    const issues = ["First?", "Second?", "Third?"].map((question) => buildIssue({ question, hypothesis: "Yes" }));
    await renderReviewStep(3, { records: issues });
    await pressControl("First?", "checkbox");
    await pressControl("Second?", "checkbox");
    for (const name of ["Back", ...controlNames, "Next"]) {
      await pressControl(name);
    }

    await pressControl("Third?", "checkbox");

    expect(screen.getByRole("checkbox", { name: "Third?" })).toBeChecked();
  });
});

describe("step 4", () => {
  function buildDropRecords(title, droppedAt) {
    const task = buildTask({ title, status: "dropped", statusBeforeDrop: "open" });
    return [task, buildDropLogEntry({ entityId: task.id, titleSnapshot: title, droppedAt })];
  }

  it("groups the drops of this week and those since the last review", async () => {
    await renderReviewStep(4, {
      records: [
        buildWeeklyReview({ completedAt: "2027-01-08T09:00:00.000Z" }),
        ...buildDropRecords("Task of 7 January", "2027-01-07T12:00:00.000Z"),
        ...buildDropRecords("Task of 9 January", "2027-01-09T12:00:00.000Z"),
        ...buildDropRecords("Task of 11 January", "2027-01-11T12:00:00.000Z"),
      ],
    });

    const texts = screen.getAllByText(/^(This week|Earlier|Task of)/).map((element) => element.props.children);

    expect(texts).toEqual(["This week", "Task of 11 January", "Earlier, since your last review", "Task of 9 January"]);
  });

  it("restores a drop of step 1, which then does not count", async () => {
    await renderReviewStep(1, { records });
    for (const name of ["Drop: Call supplier", "Next", "Next", "Next"]) {
      await pressControl(name);
    }

    await pressControl("Restore: Call supplier");
    await pressControl("Finish");

    expect(screen.getByText("0 linked, 0 dropped")).toBeOnTheScreen();
  });
});
