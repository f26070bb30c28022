// Blocks the first paint to apply the theme that src/platform/appearance.web.ts stored. The settings themselves are in
// IndexedDB, which cannot be read synchronously, and the Content Security Policy forbids an inline script.
document.documentElement.dataset.theme = localStorage.getItem("theme") ?? "system";
document.querySelector('meta[name="theme-color"]').content = getComputedStyle(document.documentElement).backgroundColor;
