import { getTextFields } from "../../src/core/entries";
import type { SyncRecord } from "../../src/core/records";
import type { Change } from "../../src/core/rules";
import type { RootState } from "../../src/state/rootState";

/** What the user did. It is derived from the text that each device showed, never from version vectors or edit times. */
export interface UserHistory {
  /** The record id of each typed text that the user has not replaced, deleted or discarded on a device that showed it. */
  expectedTexts: Map<string, string>;
  /** Every text that a device has shown as a conflict copy since it was last typed or restored. */
  copiedTexts: Set<string>;
  tombstones: SyncRecord[];
  editCount: number;
}

export function createUserHistory(): UserHistory {
  return { expectedTexts: new Map(), copiedTexts: new Set(), tombstones: [], editCount: 0 };
}

function listTexts(record: SyncRecord | undefined): string[] {
  return [...getTextFields(record).values()].filter((text) => text !== "");
}

export function trackEdit(history: UserHistory, changes: readonly Change[], before: RootState, after: RootState): void {
  history.editCount += 1;
  for (const { type, id } of changes.map((change) => change.record)) {
    const record = after.entries[type].get(id)?.record;
    const previousTexts = listTexts(before.entries[type].get(id)?.record);
    const texts = listTexts(record);
    for (const text of previousTexts.filter((candidate) => !texts.includes(candidate))) {
      history.expectedTexts.delete(text);
    }
    for (const text of texts.filter((candidate) => !previousTexts.includes(candidate))) {
      history.expectedTexts.set(text, id);
      history.copiedTexts.delete(text);
    }
    if (record?.deleted) {
      history.tombstones.push(record);
    }
  }
}

export function trackConflictCopies(history: UserHistory, state: RootState): void {
  state.conflictCopies.forEach((copy) => history.copiedTexts.add(copy.text));
}
