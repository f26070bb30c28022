/** Empty because iOS and Android activate every focused control with the Space key. */
export const SPACE_KEY_PROPS = {};
