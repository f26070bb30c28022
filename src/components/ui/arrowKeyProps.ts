/** Returns no props because iOS and Android adjust a value through accessibility actions. */
export function createArrowKeyProps(_onStep: (step: 1 | -1) => void): object {
  return {};
}
