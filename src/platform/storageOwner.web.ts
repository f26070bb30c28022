import { createStore, get, promisifyRequest, update } from "idb-keyval";

import { generateId } from "./ids";
import { DATABASE_NAME, OBJECT_STORE_NAME } from "./indexedDbNames";

/** Holds the id of the latest claim, which is the fencing token of every write. */
const CLAIM_KEY = "ownerClaim";

export const objectStore = createStore(DATABASE_NAME, OBJECT_STORE_NAME);

/** The values of `CLAIM_KEY` that show that no window has claimed the storage after this one. */
let validClaimIds: unknown[] = [];

/** Revokes the write access of every other window. */
export async function claimStorage(): Promise<void> {
  const claimId = generateId();
  const claimIds: unknown[] = [claimId];
  function replaceClaim(previousClaimId: unknown): string {
    claimIds.push(previousClaimId);
    return claimId;
  }
  // On a full disk the data must still open. The previous id then stays, and the first successful write replaces it.
  await update(CLAIM_KEY, replaceClaim, objectStore).catch(() => undefined);
  validClaimIds = claimIds;
}

export async function isStorageOwner(): Promise<boolean> {
  return validClaimIds.includes(await get(CLAIM_KEY, objectStore));
}

/** Checks this window's claim and runs `write` in one transaction. Rejects if another window has claimed the storage. */
export function writeAsOwner(write: (store: IDBObjectStore) => void): Promise<void> {
  // A write that was requested under an earlier claim must not pass under a later one.
  const claimIds = validClaimIds;
  return objectStore("readwrite", async (store) => {
    if (!claimIds.includes(await promisifyRequest(store.get(CLAIM_KEY)))) {
      throw new Error(`The write was refused because key "${CLAIM_KEY}" holds the claim of another window.`);
    }
    store.put(claimIds[0], CLAIM_KEY);
    write(store);
    store.transaction.commit();
    await promisifyRequest(store.transaction);
  });
}
