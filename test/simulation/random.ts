const PARK_MILLER_MULTIPLIER = 48_271;
const PARK_MILLER_MODULUS = 2 ** 31 - 1;

export interface Random {
  /** Returns an integer in [0, `limit`). */
  getInteger: (limit: number) => number;
  /** Returns undefined if `items` is empty. */
  pickItem: <Item>(items: readonly Item[]) => Item | undefined;
}

/** `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getInteger(limit: number): number {
    state = (state * PARK_MILLER_MULTIPLIER) % PARK_MILLER_MODULUS;
    return Math.floor((state / PARK_MILLER_MODULUS) * limit);
  }

  return { getInteger, pickItem: (items) => items[getInteger(items.length)] };
}
