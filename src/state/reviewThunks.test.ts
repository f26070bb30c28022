import { describe, expect, it } from "vitest";

import { buildIssue, buildWeeklyReview } from "../../test/builders";
import { createTestStore } from "../../test/createTestStore";
import { answerIssue, deleteIssue, dropIssue } from "./issueThunks";
import { readRawData, saveChanges } from "./persistenceThunks";
import { selectIssue, selectWeeklyReviews } from "./recordSelectors";
import {
  selectDraftFocusIssueIds,
  selectReviewStatus,
  selectRevisitIssueIds,
  selectUnsavedIssueIds,
} from "./reviewSelectors";
import { editHypothesis, finishReview, startNewReview, toggleDraftFocus } from "./reviewThunks";
import { entriesRemoved } from "./sharedActions";
import { undoLastChange } from "./undoThunks";

const [firstIssue, secondIssue, thirdIssue] = [5, 4, 3].map((leverage) => buildIssue({ leverage, hypothesis: "Old" }));
const OVERLONG_TEXT = "x".repeat(1001);

async function createStoreInReview() {
  const store = await createTestStore({ records: [firstIssue, secondIssue, thirdIssue] });
  store.dispatch(startNewReview());
  return store;
}

describe("a hypothesis over the length limit", () => {
  async function createStoreWithUnsavedText() {
    const store = await createStoreInReview();
    store.dispatch(editHypothesis(thirdIssue.id, OVERLONG_TEXT));
    return store;
  }

  it("leaves the issue unchanged", async () => {
    const store = await createStoreWithUnsavedText();

    expect(selectIssue(store.getState(), thirdIssue.id).hypothesis).toBe("Old");
  });

  it("carries over to a new review", async () => {
    const store = await createStoreWithUnsavedText();

    store.dispatch(startNewReview());

    expect(store.getState().reviewDraft.unsavedHypotheses).toEqual({ [thirdIssue.id]: OVERLONG_TEXT });
  });

  it("lists its issue first, even after the issue is answered", async () => {
    const store = await createStoreWithUnsavedText();

    store.dispatch(answerIssue(thirdIssue.id, "Yes"));

    expect(selectRevisitIssueIds(store.getState())).toEqual([thirdIssue.id, firstIssue.id, secondIssue.id]);
  });

  it("is erased from storage when its issue is deleted", async () => {
    const store = await createStoreWithUnsavedText();

    store.dispatch(deleteIssue(thirdIssue.id));
    await store.dispatch(saveChanges());

    expect(await store.dispatch(readRawData())).not.toContain(OVERLONG_TEXT);
  });

  it("is erased when its issue is removed from the device", async () => {
    const store = await createStoreWithUnsavedText();

    store.dispatch(entriesRemoved([thirdIssue]));

    expect(selectUnsavedIssueIds(store.getState())).toEqual([]);
  });
});

it("keeps the selection within the limit when the drop of a replaced issue is undone", async () => {
  const store = await createStoreInReview();
  store.dispatch(toggleDraftFocus(firstIssue.id));
  store.dispatch(toggleDraftFocus(secondIssue.id));
  store.dispatch(dropIssue(firstIssue.id));
  store.dispatch(toggleDraftFocus(thirdIssue.id));

  store.dispatch(undoLastChange());

  expect(selectDraftFocusIssueIds(store.getState())).toEqual([secondIssue.id, thirdIssue.id]);
});

it("saves one review when finishReview runs twice", async () => {
  const store = await createStoreInReview();

  store.dispatch(finishReview());
  store.dispatch(finishReview());

  expect(selectWeeklyReviews(store.getState())).toHaveLength(1);
});

it("does not count a review that was finished with the clock set a year ahead", async () => {
  const futureReview = buildWeeklyReview({ weekStart: "2028-01-10", completedAt: "2028-01-14T09:00:00.000Z" });

  const store = await createTestStore({ records: [futureReview] });

  expect(selectReviewStatus(store.getState())).toBe("notStarted");
});
