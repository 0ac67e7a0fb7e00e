import { devicePasskeys } from "@/lib/services/device/passkeys";
import type { AccountServices } from "@/lib/services/groups/account";

import { fakeBilling } from "../../fakeBilling";

const TOKEN_KEY = "session-token";

export const accountServices: AccountServices = {
  billing: fakeBilling,
  // react-native-passkeys calls the browser's WebAuthn API.
  passkeys: devicePasskeys,
  tokenStore: {
    getToken: () => localStorage.getItem(TOKEN_KEY),
    setToken: (token) => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
};
