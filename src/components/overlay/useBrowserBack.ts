/** Does nothing: a phone has no browser history. `useDialogKeys` handles Android's Back button. */
export function useBrowserBack(_isEnabled: boolean, _onBack: (isCanceled: boolean) => void): void {}
