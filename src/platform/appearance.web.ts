/** Applies the theme to what the browser draws: scrollbars, form controls and the page behind the app. */
export function applySystemAppearance(theme: "system" | "light" | "dark", backgroundColor: string): void {
  const { style } = document.documentElement;
  style.colorScheme = theme === "system" ? "light dark" : theme;
  style.backgroundColor = backgroundColor;
}
