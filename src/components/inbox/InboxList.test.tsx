import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, TextInput } from "react-native";

import { buildIssue, buildTask } from "../../../test/builders";
import { advanceTime, pressControl } from "../../../test/jest/interactions";
import { captureText, listTaskTitles, toggleTask } from "../../../test/jest/taskRows";
import { renderApp } from "../../../test/renderApp";
import { selectTask } from "../../state/recordSelectors";

const task = buildTask({ title: "Tidy the wiki" });
const renderInbox = (records = []) => renderApp({ records, initialUrl: "/inbox" });
const getCaptureField = () => screen.getByLabelText("Capture a thought");

describe("capture", () => {
  it("puts the new task above 30 others", async () => {
    await renderInbox(Array.from({ length: 30 }, () => buildTask()));

    await captureText("  Call supplier ");

    expect(listTaskTitles()[0]).toBe("Call supplier");
  });

  it("clears the field without blurring it", async () => {
    await renderInbox();

    await captureText("Call supplier");

    expect(getCaptureField().props).toMatchObject({ value: "", submitBehavior: "submit" });
  });

  it("hides the keyboard on Enter in an empty field", async () => {
    const dismissSpy = jest.spyOn(Keyboard, "dismiss");
    await renderInbox();

    await captureText("");

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  it("ignores an entry of only spaces", async () => {
    await renderInbox();

    await captureText(" \u3000");

    expect(screen.getByText("Inbox clear")).toBeOnTheScreen();
  });

  it("saves 199 letters and an emoji intact", async () => {
    const title = `${"a".repeat(199)}😀`;
    await renderInbox();

    await captureText(title);

    expect(listTaskTitles()).toEqual([title]);
  });

  it("keeps an over-long entry in the field, with the reason", async () => {
    const text = "a".repeat(201);
    await renderInbox();

    await captureText(text);

    expect(getCaptureField()).toHaveDisplayValue(text);
    expect(screen.getByText("Keep it within 200 characters.")).toBeOnTheScreen();
    expect(listTaskTitles()).toEqual([]);
  });

  it("has the task after an immediate restart", async () => {
    const { restartApp } = await renderInbox();
    fireEvent.changeText(getCaptureField(), "Call supplier");

    fireEvent.press(screen.getByRole("button", { name: "Add to Inbox" }));
    await advanceTime(0);
    await restartApp();

    expect(listTaskTitles()).toEqual(["Call supplier"]);
  });

  it("saves a task captured on a full disk when the write is retried", async () => {
    const { keyValueStore, restartApp } = await renderInbox([task]);
    keyValueStore.isFull = true;
    await captureText("Call supplier");

    keyValueStore.isFull = false;
    await pressControl("Retry");
    await restartApp();

    expect(listTaskTitles()).toEqual(["Call supplier", "Tidy the wiki"]);
  });

  it("receives the focus from Quick Add", async () => {
    await renderInbox();
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

    await pressControl("New");

    expect(focusInput).toHaveBeenCalledTimes(1);
  });
});

describe("list", () => {
  it("links a task to the picked issue", async () => {
    const issue = buildIssue();
    const { store } = await renderInbox([issue, task]);

    await pressControl(/^What's the question\?/);
    await pressControl(issue.question);

    expect(selectTask(store.getState(), task.id).issueId).toBe(issue.id);
    expect(screen.getByText("Inbox clear")).toBeOnTheScreen();
  });

  it('drops a task on "Let go"', async () => {
    const { store } = await renderInbox([task]);

    await pressControl("Let go: Tidy the wiki");

    expect(selectTask(store.getState(), task.id).status).toBe("dropped");
    expect(screen.getByText("Let go of “Tidy the wiki”")).toBeOnTheScreen();
  });

  it("removes a done row after the delay", async () => {
    await renderInbox([task]);

    await toggleTask("Tidy the wiki");
    expect(listTaskTitles({ checked: true })).toEqual(["Tidy the wiki"]);

    await advanceTime(600);
    expect(screen.getByText("Inbox clear")).toBeOnTheScreen();
  });

  it("opens Paste a list", async () => {
    const { getUrl } = await renderInbox();

    await pressControl("Paste a list");

    expect(getUrl()).toBe("/paste-list");
  });
});
