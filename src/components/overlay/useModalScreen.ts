import { router, useIsFocused, useNavigation, type Href } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useContext, useMemo, useRef } from "react";

import { goBack } from "../../hooks/goBack";
import { useUnloadConfirmation } from "../../hooks/useUnloadConfirmation";
import { OverlayStateContext } from "./overlayContexts";
import { getOpenOverlays, getTopHostId } from "./overlayState";
import { useBrowserBack } from "./useBrowserBack";
import { useDiscardConfirmation } from "./useConfirmation";

interface ModalScreenActions {
  /** Returns to the previous screen without asking. */
  closeScreen: () => void;
  /** Returns to `href` without asking, or replaces the modal screen with it if it is not in the stack. */
  closeScreenTo: (href: Href) => void;
}

/** While `isDirty`, asks before the current route is removed by anything other than the returned functions. */
export function useModalScreen({ isDirty = false }: { isDirty?: boolean } = {}): ModalScreenActions {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isFocused = useIsFocused();
  const overlayState = useContext(OverlayStateContext);
  const hasOpenOverlay = getOpenOverlays(overlayState, getTopHostId(overlayState)).length > 0;
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isClosingRef.current) {
      navigation.dispatch(action);
    } else {
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
    }
  });

  // expo-router applies browser history by resetting its root navigator, which `usePreventRemove` does not observe.
  useBrowserBack(isDirty && isFocused && !hasOpenOverlay, (isCanceled) => isCanceled && goBack());
  useUnloadConfirmation(isDirty);

  return useMemo(() => {
    function navigateOnce(navigate: () => void): void {
      if (!isClosingRef.current) {
        isClosingRef.current = true;
        navigate();
      }
    }
    return {
      closeScreen: () => navigateOnce(goBack),
      closeScreenTo: (href) => navigateOnce(() => router.dismissTo(href)),
    };
  }, []);
}
