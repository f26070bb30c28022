import { usePreventRemove } from "expo-router/react-navigation";

import { useUnloadConfirmation } from "../../hooks/useUnloadConfirmation";
import { useBrowserBack } from "../overlay/useBrowserBack";
import { useToast } from "../overlay/useToast";

/** While `isEnabled`, keeps the current route open and answers each attempt to leave it with `message`. */
export function useDismissalGuard(isEnabled: boolean, message: string): void {
  const { showToast } = useToast();
  const showMessage = (): void => showToast({ message });
  usePreventRemove(isEnabled, showMessage);
  useBrowserBack(isEnabled, showMessage);
  useUnloadConfirmation(isEnabled);
}
