import { act } from "@testing-library/react-native";

import type { SyncRecord } from "../../src/core/records";
import { entriesStored } from "../../src/state/sharedActions";
import type { AppStore } from "../../src/state/store";
import { advanceTime } from "./interactions";

/** Stores `records` as a pull does. */
export async function receiveRecords(store: AppStore, ...records: SyncRecord[]): Promise<void> {
  const entries = records.map((record) => ({ record, isPending: false, textEditTimes: {} }));
  act(() => void store.dispatch(entriesStored(entries, "sync")));
  await advanceTime(0);
}
