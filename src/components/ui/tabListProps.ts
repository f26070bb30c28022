import { Platform, type ViewProps } from "react-native";

/** iOS has no trait for "tab" or "tablist". VoiceOver reads the children of a native "tabbar" view as tabs. */
export const TAB_LIST_PROPS: ViewProps = {
  ...(Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" }),
  collapsable: false,
};
