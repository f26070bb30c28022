import { screen } from "@testing-library/react-native";

import { buildIssue } from "../builders";
import { pressControl } from "../jest/interactions";
import { renderApp } from "../renderApp";

it("acceptance check 7: empty conclusion", async () => {
  const issue = buildIssue({ hypothesis: "They never import their data." });
  const { user } = await renderApp({ records: [issue], initialUrl: `/issue/${issue.id}` });
  await pressControl("Answered");
  expect(screen.getByRole("button", { name: "Confirm" })).toBeEnabled();

  await user.clear(screen.getByLabelText("Conclusion"));

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});
