import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

import type { DialogKeyOptions } from "./dialogTypes";

/** Calls `onDismiss` on Android's Back button, in place of navigating. */
export function useDialogKeys({ isEnabled, onDismiss }: DialogKeyOptions): void {
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, [isEnabled]);
}
