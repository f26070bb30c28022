import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Applies the theme to what the system draws: the keyboard, share sheets and the view behind the app. */
export function applySystemAppearance(theme: "system" | "light" | "dark", backgroundColor: string): void {
  Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  void setBackgroundColorAsync(backgroundColor);
}
