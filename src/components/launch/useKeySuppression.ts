/** Does nothing: a phone app has no global key listeners. */
export function useKeySuppression(_isEnabled: boolean): void {}
