/** A handler is called only after the previous one has resolved. None may reject. */
export interface WindowLockHandlers {
  /** This window has become the only one that can write to storage. */
  onAcquired: () => Promise<void>;
  /** Another window holds the lock, or has taken it from this one after a timeout. */
  onUnavailable: () => Promise<void>;
  /** Resolves with true once this window has finished writing, or with false to keep the lock. */
  onHandoverRequested: () => Promise<boolean>;
}

export interface WindowLock {
  /** Takes the lock from its owner, which leads to `onAcquired`. Resolves with false if the owner refuses. */
  acquireLock: () => Promise<boolean>;
  /** Releases the lock, or stops waiting for it. */
  releaseLock: () => void;
}
