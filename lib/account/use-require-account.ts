import { router } from "expo-router";
import { atom, useStore } from "jotai";
import { useCallback } from "react";

import { accountAtom } from "./account";

type SignInRequest = {
  /** An address to which a code has already been sent. */
  email?: string;
  proceed?: () => void;
};

export const signInRequestAtom = atom<SignInRequest | null>(null);

/**
 * Returns a function that calls `proceed` now if the user is signed in and has a handle.
 * Otherwise it asks for both, returns to the current screen and then calls `proceed`.
 */
export function useRequireAccount(): (proceed?: () => void) => void {
  const store = useStore();
  return useCallback(
    (proceed) => {
      if (store.get(accountAtom)?.handle) return proceed?.();
      store.set(signInRequestAtom, { proceed });
      router.navigate("/sign-in");
    },
    [store],
  );
}
