import { screen } from "@testing-library/react-native";

import { renderApp } from "../renderApp";
import { pressControl } from "./interactions";

/** Starts a review from the Review tab and presses Next until step `stepNumber`. */
export async function renderReviewStep(
  stepNumber: number,
  options?: Parameters<typeof renderApp>[0],
): ReturnType<typeof renderApp> {
  const app = await renderApp({ ...options, initialUrl: "/review" });
  await pressControl("Start review");
  for (let currentNumber = 1; currentNumber < stepNumber; currentNumber += 1) {
    await pressControl("Next");
  }
  return app;
}

/** Presses Next on each remaining step, then Finish. */
export async function finishRemainingSteps(): Promise<void> {
  while (screen.queryByRole("button", { name: "Next" })) {
    await pressControl("Next");
  }
  await pressControl("Finish");
}
