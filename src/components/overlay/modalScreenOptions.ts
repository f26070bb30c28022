import { Platform } from "react-native";

const isIphone = Platform.OS === "ios" && !Platform.isPad;

/**
 * The `Stack.Screen` options of a route that renders `ModalScreen`. iOS cannot change a presentation once it is shown,
 * so every device whose window can cross the dialog breakpoint uses a transparent one, and `ModalScreen` draws the frame.
 */
export const MODAL_SCREEN_OPTIONS = {
  headerShown: false,
  presentation: isIphone ? "modal" : "transparentModal",
  animation: isIphone ? "default" : Platform.select({ android: "fade_from_bottom", default: "fade" } as const),
  contentStyle: { backgroundColor: "transparent" },
} as const;
