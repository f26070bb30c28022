import { AppState } from "react-native";

/** Calls `listener` when the app enters or leaves the foreground; on desktop, when its window is shown or hidden. */
export function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (status) => listener(status === "active"));
  return () => subscription.remove();
}
