/** Returns no props because iOS and Android move the focus themselves. */
export function usePaneFocus(_paneKey: string | null): object {
  return {};
}
