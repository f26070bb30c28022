import { fireEvent, screen } from "@testing-library/react-native";

import { buildIssue } from "../builders";
import { pressControl } from "../jest/interactions";
import { renderApp } from "../renderApp";

it("acceptance check 6: answered", async () => {
  const issue = buildIssue({ question: "Do we need an agency?", hypothesis: "An agency would be faster." });
  await renderApp({ records: [issue], initialUrl: "/issues", now: new Date(2027, 0, 12, 9) });
  await pressControl(/^Do we need an agency\?/);

  await pressControl("Answered");
  fireEvent.changeText(screen.getByDisplayValue("An agency would be faster."), "No. Two freelancers cover it.");
  await pressControl("Confirm");
  await pressControl("Back to Issues");
  await pressControl("Answered", "tab");

  const card = screen.getByRole("button", { name: /^Do we need an agency\?/ });
  expect(card).toHaveTextContent(/No\. Two freelancers cover it\./);
  expect(card).toHaveTextContent(/12 Jan 2027/);
});
