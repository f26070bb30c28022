import { fireEvent, screen } from "@testing-library/react-native";
import { finishAnimations, pressControl } from "./interactions";
import type { TestElement } from "./layout";

const CHECKBOX_LABEL = /^Mark done: (.*?)(?:, for question .*)?$/;

/** Returns the titles of the mounted task rows from top to bottom. */
export function listTaskTitles(filter: { checked?: boolean } = {}): string[] {
  return screen
    .queryAllByRole("checkbox", filter)
    .sort((left, right) => getRowIndex(left) - getRowIndex(right))
    .map((checkbox) => String(checkbox.props.accessibilityLabel).replace(CHECKBOX_LABEL, "$1"));
}

/** FlashList recycles its cells, so their order in the tree differs from their order on the screen. */
function getRowIndex(element: TestElement | null): number {
  if (element === null) {
    throw new Error("The element has no ancestor with an index prop.");
  }
  const { index } = element.props as { index?: number };
  return index ?? getRowIndex(element.parent);
}

export function getTaskCheckbox(title: string): TestElement {
  return screen.getByRole("checkbox", { name: new RegExp(`^Mark done: ${title}(,|$)`) });
}

/** Presses the task's checkbox and advances the timers by 600 ms. */
export async function toggleTask(title: string): Promise<void> {
  fireEvent.press(getTaskCheckbox(title));
  await finishAnimations();
}

export async function openTaskMenu(title: string): Promise<void> {
  fireEvent(screen.getByText(title), "longPress", { nativeEvent: {} });
  await finishAnimations();
}

export async function selectTaskMenuItem(title: string, itemName: string): Promise<void> {
  await openTaskMenu(title);
  await pressControl(itemName, "menuitem");
}

/** Types `text` into the Inbox capture field and presses Enter. */
export async function captureText(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Capture a thought"), text);
  fireEvent(screen.getByLabelText("Capture a thought"), "submitEditing");
  await finishAnimations();
}
