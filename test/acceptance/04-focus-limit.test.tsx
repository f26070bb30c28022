import { screen } from "@testing-library/react-native";

import { buildIssue } from "../builders";
import { pressControl } from "../jest/interactions";
import { renderReviewStep } from "../jest/reviewSteps";

describe("acceptance check 4: focus limit", () => {
  it("refuses a third selection in Review step 3 with a notice", async () => {
    const records = ["First?", "Second?", "Third?"].map((question) => buildIssue({ question }));
    await renderReviewStep(3, { records });
    await pressControl("First?", "checkbox");
    await pressControl("Second?", "checkbox");

    await pressControl("Third?", "checkbox");

    expect(screen.getByRole("checkbox", { name: "Third?" })).not.toBeChecked();
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
    expect(screen.getByText("Two questions a week at most. Unstar one first.")).toBeOnTheScreen();
  });
});
