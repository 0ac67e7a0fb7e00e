import { create, get } from "react-native-passkeys";

import type { Passkeys } from "../passkeys";

/** The library marks a cancellation by its code on iOS, and by its message on Android. */
function ignoreCancellation(error: Error & { code?: string }): null {
  if (error.code === "ERR_USER_CANCELLED") return null;
  if (error.message === "UserCancelled") return null;
  throw error;
}

export const devicePasskeys: Passkeys = {
  createCredential: (options) => create(options).catch(ignoreCancellation),
  getCredential: (options) => get(options).catch(ignoreCancellation),
};
