export function setDocumentTitle(title: string): void {
  document.title = title;
}

export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
