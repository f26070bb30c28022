const CHANNEL_NAME = "toido-windows";

export type WindowMessage =
  "ownerQuery" | "ownerPresent" | "ownerClosed" | "handoverRequest" | "handoverAccepted" | "handoverRefused";

interface WindowChannel {
  sendMessage: (message: WindowMessage) => void;
  /** Resolves with the first of `replies` that arrives, or with null after `timeoutMs`. */
  sendRequest: (message: WindowMessage, replies: WindowMessage[], timeoutMs: number) => Promise<WindowMessage | null>;
}

/** Connects to the app's other windows. `onMessage` is called until `signal` aborts. */
export function openWindowChannel(onMessage: (message: WindowMessage) => void, signal: AbortSignal): WindowChannel {
  const channel = new BroadcastChannel(CHANNEL_NAME);
  channel.addEventListener("message", ({ data }: MessageEvent<WindowMessage>) => onMessage(data), { signal });

  return {
    sendMessage: (message) => channel.postMessage(message),
    sendRequest: (message, replies, timeoutMs) =>
      new Promise((resolve) => {
        const timeoutSignal = AbortSignal.timeout(timeoutMs);
        timeoutSignal.addEventListener("abort", () => resolve(null));
        channel.addEventListener(
          "message",
          ({ data }: MessageEvent<WindowMessage>) => replies.includes(data) && resolve(data),
          { signal: timeoutSignal },
        );
        channel.postMessage(message);
      }),
  };
}
