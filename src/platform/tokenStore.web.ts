import { get } from "idb-keyval";
import type { TokenStore } from "../core/tokenStore";
import { objectStore, writeAsOwner } from "./storageOwner.web";

const TOKEN_KEY = "syncToken";

export function createTokenStore(): TokenStore {
  return {
    readToken: async () => (await get<string>(TOKEN_KEY, objectStore)) ?? null,
    writeToken: (token) => writeAsOwner((store) => store.put(token, TOKEN_KEY)),
    deleteToken: () => writeAsOwner((store) => store.delete(TOKEN_KEY)),
  };
}
