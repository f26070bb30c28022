/** Does nothing: a phone app has no page to close or reload. */
export function useUnloadConfirmation(_isEnabled: boolean): void {}
