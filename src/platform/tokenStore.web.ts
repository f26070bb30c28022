import { createStore, del, get, set } from "idb-keyval";
import type { TokenStore } from "../core/tokenStore";
import { DATABASE_NAME, OBJECT_STORE_NAME } from "./indexedDbNames";

const TOKEN_KEY = "syncToken";

export function createTokenStore(): TokenStore {
  const objectStore = createStore(DATABASE_NAME, OBJECT_STORE_NAME);

  return {
    readToken: async () => (await get<string>(TOKEN_KEY, objectStore)) ?? null,
    writeToken: (token) => set(TOKEN_KEY, token, objectStore),
    deleteToken: () => del(TOKEN_KEY, objectStore),
  };
}
