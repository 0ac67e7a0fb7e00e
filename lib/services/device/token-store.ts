import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "../token-store";

const TOKEN_KEY = "session-token";

// The app keeps running behind the lock screen during playback, and a backup must not carry a session.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createDeviceTokenStore(): TokenStore {
  // Each keychain read blocks the JavaScript thread, and every request needs the token.
  let cachedToken: string | null | undefined;
  return {
    getToken() {
      if (cachedToken === undefined) {
        cachedToken = SecureStore.getItem(TOKEN_KEY, OPTIONS);
      }
      return cachedToken;
    },
    setToken(token) {
      SecureStore.setItem(TOKEN_KEY, token, OPTIONS);
      cachedToken = token;
    },
    clearToken() {
      cachedToken = null;
      return SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
    },
  };
}
