import type { TokenStore } from "../src/core/tokenStore";

export function createMemoryTokenStore(initialToken: string | null = null): TokenStore {
  let storedToken = initialToken;

  function setToken(token: string | null): Promise<void> {
    storedToken = token;
    return Promise.resolve();
  }

  return { readToken: () => Promise.resolve(storedToken), writeToken: setToken, deleteToken: () => setToken(null) };
}
