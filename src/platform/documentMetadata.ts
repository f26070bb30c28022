// iOS and Android have no document. The desktop implementation is in documentMetadata.web.ts.

export function setDocumentTitle(_title: string): void {}

export function setDocumentLanguage(_language: string): void {}
