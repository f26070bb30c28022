import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { buildIssue, buildTombstone } from "../../../test/builders";
import { advanceTime, finishAnimations, pressControl } from "../../../test/jest/interactions";
import { renderApp } from "../../../test/renderApp";
import { createSignedInEnvironment, FAKE_CREDENTIALS } from "../../../test/syncEnvironment";
import { updateIssue } from "../../state/issueThunks";
import { selectIssue } from "../../state/recordSelectors";
import { EDIT_SYNC_DELAY_MS } from "../../state/sync/scheduler";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const NOTICE_TITLE = "Some of your text was replaced";
const LOCAL_TEXT = "They never import their own data";
const LATER_TIME = "2027-02-01T00:00:00.000Z";
const issue = buildIssue({ hypothesis: "The price is too high" });

/** Rewrites the hypothesis while the server holds `remoteRecord`, a newer version that is based on the old text. */
async function createConflict(remoteRecord = { ...issue, leverage: 5, updatedAt: LATER_TIME }) {
  const { options, server } = createSignedInEnvironment({ records: [issue] });
  const app = await renderApp(options);
  await finishAnimations();
  server.addRecords(FAKE_CREDENTIALS.username, [remoteRecord]);
  act(() => void app.store.dispatch(updateIssue(issue.id, { hypothesis: LOCAL_TEXT })));
  await advanceTime(EDIT_SYNC_DELAY_MS);
  return app;
}

describe("the notice of replaced text", () => {
  it("survives a restart", async () => {
    const { restartApp } = await createConflict();

    await restartApp();

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  it("is gone once the text has been seen", async () => {
    await createConflict();

    await pressControl("Compare");
    await pressControl("Back to GO");

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  it("leaves the text in Settings after Later", async () => {
    await createConflict();

    await pressControl("Later");
    await pressControl("Settings");
    await pressControl("Replaced text: 1");

    expect(screen.getByText(LOCAL_TEXT)).toBeOnTheScreen();
  });
});

describe("Replaced text", () => {
  it("shows the replaced text and the current one", async () => {
    await createConflict();

    await pressControl("Compare");

    expect(screen.getByText(LOCAL_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(issue.hypothesis)).toBeOnTheScreen();
  });

  it("restores the text and keeps the other device's change", async () => {
    const { store } = await createConflict();
    await pressControl("Compare");

    await pressControl(`Restore: ${LOCAL_TEXT}`);

    expect(selectIssue(store.getState(), issue.id)).toMatchObject({ hypothesis: LOCAL_TEXT, leverage: 5 });
    expect(screen.getByText("No replaced text")).toBeOnTheScreen();
  });

  it("shows both texts again after Undo", async () => {
    await createConflict();
    await pressControl("Compare");
    await pressControl(`Restore: ${LOCAL_TEXT}`);

    await pressControl("Undo");

    expect(screen.getByText(LOCAL_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(issue.hypothesis)).toBeOnTheScreen();
  });

  it("refuses Undo if the field has changed since the restore", async () => {
    const { store } = await createConflict();
    await pressControl("Compare");
    await pressControl(`Restore: ${LOCAL_TEXT}`);
    act(() => void store.dispatch(updateIssue(issue.id, { hypothesis: "A third guess" })));

    await pressControl("Undo");

    expect(selectIssue(store.getState(), issue.id).hypothesis).toBe("A third guess");
  });

  it("states that another device deleted the issue", async () => {
    await createConflict(buildTombstone({ type: "issue", id: issue.id, updatedAt: LATER_TIME }));

    await pressControl("Compare");

    expect(screen.getByText(/^Deleted on another device/)).toBeOnTheScreen();
  });

  it("restores an issue that another device deleted", async () => {
    const { store } = await createConflict(buildTombstone({ type: "issue", id: issue.id, updatedAt: LATER_TIME }));
    await pressControl("Compare");

    await pressControl(`Restore: ${LOCAL_TEXT}`);

    expect(selectIssue(store.getState(), issue.id)).toMatchObject({ question: issue.question, hypothesis: LOCAL_TEXT });
  });

  it("copies the text", async () => {
    await createConflict();
    await pressControl("Compare");

    await pressControl(`Copy: ${LOCAL_TEXT}`);

    expect(setStringAsync).toHaveBeenLastCalledWith(LOCAL_TEXT);
  });

  it.each([
    ["Discard", "No replaced text"],
    ["Cancel", LOCAL_TEXT],
  ])("asks before discarding, and follows the answer %s", async (answer, expectedText) => {
    await createConflict();
    await pressControl("Compare");

    await pressControl(`Discard: ${LOCAL_TEXT}`);
    await pressControl(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
