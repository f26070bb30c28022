/** Applies the theme to what the browser draws: the title bar, scrollbars, form controls and the page behind the app. */
export function applySystemAppearance(theme: "system" | "light" | "dark", backgroundColor: string): void {
  document.documentElement.dataset.theme = theme;
  document.querySelector('meta[name="theme-color"]')?.setAttribute("content", backgroundColor);
  try {
    // public/launch-theme.js reads this key.
    localStorage.setItem("theme", theme);
  } catch {
    // Storage is full or blocked. The next launch shows the system's theme until the settings load.
  }
}
