import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "../core/tokenStore";

const TOKEN_KEY = "syncToken";

export function createTokenStore(): TokenStore {
  // A backup does not restore a `THIS_DEVICE_ONLY` item on another device.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
    writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
