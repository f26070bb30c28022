import type { WindowLock, WindowLockHandlers } from "./windowLockTypes";

/** A phone runs one instance of the app, so the lock is always available. */
export function requestWindowLock({ onAcquired }: WindowLockHandlers): WindowLock {
  void onAcquired();
  return { acquireLock: () => onAcquired().then(() => true), releaseLock: () => {} };
}
