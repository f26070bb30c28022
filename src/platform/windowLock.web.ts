import { claimStorage, isStorageOwner } from "./storageOwner.web";
import { requestWebLock } from "./webLock.web";
import { openWindowChannel, type WindowMessage } from "./windowChannel.web";
import type { WindowLock, WindowLockHandlers } from "./windowLockTypes";

/** False on a plain `http` origin. There, the absence of a reply stands in for the grant of the Web Lock. */
const HAS_WEB_LOCKS = "locks" in navigator;
/** Without Web Locks, every launch of a single window waits for this timeout. */
const OWNER_QUERY_TIMEOUT_MS = HAS_WEB_LOCKS ? 2000 : 300;
/** An owner that does not reply within this time is frozen, and loses the lock without a handover. */
const HANDOVER_TIMEOUT_MS = 5000;

function wasPageReloaded(): boolean {
  const [entry] = performance.getEntriesByType("navigation");
  return entry instanceof PerformanceNavigationTiming && entry.type === "reload";
}

/** Makes one window at a time the owner of the data. Whatever the timing, `claimStorage` leaves only one writer. */
export function requestWindowLock(handlers: WindowLockHandlers): WindowLock {
  const listenerController = new AbortController();
  const channel = openWindowChannel(handleMessage, listenerController.signal);
  const webLock = HAS_WEB_LOCKS ? requestWebLock(gainOwnership, loseOwnership) : null;
  let isOwner = false;
  let hasBeenOwner = false;
  let lastTask = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task, task);
  }

  async function openStorage(): Promise<void> {
    if (isOwner) {
      await claimStorage();
      channel.sendMessage("ownerPresent");
      await handlers.onAcquired();
    }
  }

  function gainOwnership(): void {
    if (!isOwner) {
      isOwner = true;
      hasBeenOwner = true;
      enqueueTask(openStorage);
    }
  }

  function loseOwnership(): void {
    if (isOwner) {
      isOwner = false;
      enqueueTask(handlers.onUnavailable);
    }
  }

  async function verifyOwnership(): Promise<void> {
    if (!(await isStorageOwner())) {
      loseOwnership();
    }
  }

  async function answerHandoverRequest(): Promise<void> {
    if (isOwner && (await handlers.onHandoverRequested())) {
      isOwner = false;
    }
    channel.sendMessage(isOwner ? "handoverRefused" : "handoverAccepted");
  }

  function handleMessage(message: WindowMessage): void {
    if (isOwner && message === "ownerQuery") {
      channel.sendMessage("ownerPresent");
    } else if (isOwner && message === "ownerPresent") {
      enqueueTask(verifyOwnership);
    } else if (isOwner && message === "handoverRequest") {
      enqueueTask(answerHandoverRequest);
    } else if (!webLock && message === "ownerClosed") {
      gainOwnership();
    }
  }

  async function acquireLock(): Promise<boolean> {
    if (isOwner) {
      enqueueTask(openStorage);
      return true;
    }
    const replies: WindowMessage[] = ["handoverAccepted", "handoverRefused"];
    if ((await channel.sendRequest("handoverRequest", replies, HANDOVER_TIMEOUT_MS)) === "handoverRefused") {
      return false;
    }
    if (!webLock) {
      gainOwnership();
    } else if (!isOwner) {
      webLock.stealLock();
    }
    return true;
  }

  async function queryOwner(): Promise<void> {
    const reply = await channel.sendRequest("ownerQuery", ["ownerPresent"], OWNER_QUERY_TIMEOUT_MS);
    if (!webLock && reply === null) {
      gainOwnership();
    }
    // While the owner reloads, a waiting window gains the lock, so a reloaded window takes it back.
    const isAcquired = hasBeenOwner || (wasPageReloaded() && (await acquireLock()));
    if (!isAcquired) {
      enqueueTask(handlers.onUnavailable);
    }
  }

  window.addEventListener("pagehide", () => isOwner && channel.sendMessage("ownerClosed"), {
    signal: listenerController.signal,
  });
  void queryOwner();

  return {
    acquireLock,
    releaseLock() {
      listenerController.abort();
      webLock?.releaseLock();
    },
  };
}
