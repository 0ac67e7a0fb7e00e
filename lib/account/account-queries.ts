import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { ApiError } from "@/lib/api/api-error";
import { getData } from "@/lib/api/client";
import { removeDraftsAtom } from "@/lib/crew/drafts";
import { i18n } from "@/lib/i18n/i18n";

import { accountAtom } from "./account";
import { discardSession, startSession, useSessionScope } from "./session";
import { parseEmail, parseHandle } from "./sign-in-input";

/** Takes the address as typed, and resolves to its normalized form. */
export function useRequestCode(): UseMutationResult<string, Error, string> {
  const { api } = useSessionScope();
  return useMutation({
    async mutationFn(text) {
      const email = parseEmail(text);
      if (!email) throw new ApiError("invalid_request", "email is malformed");
      await api.POST("/auth/code", { body: { email, locale: i18n.language } });
      return email;
    },
  });
}

export function useVerifyCode(
  email: string,
): UseMutationResult<void, Error, string> {
  const scope = useSessionScope();
  return useMutation({
    async mutationFn(code) {
      const body = { email, code, locale: i18n.language };
      startSession(
        scope,
        await getData(scope.api.POST("/auth/verify", { body })),
      );
    },
  });
}

/** Takes the handle as typed. */
export function useUpdateHandle(): UseMutationResult<void, Error, string> {
  const { api, store } = useSessionScope();
  return useMutation({
    async mutationFn(text) {
      const handle = parseHandle(text);
      if (!handle) throw new ApiError("invalid_request", "handle is malformed");
      const body = { handle };
      store.set(accountAtom, await getData(api.PATCH("/account", { body })));
    },
  });
}

export function useDeleteAccount(
  onSuccess: () => void,
): UseMutationResult<void, Error, void> {
  const scope = useSessionScope();
  return useMutation({
    async mutationFn() {
      await scope.api.DELETE("/account");
      scope.store.set(removeDraftsAtom);
      discardSession(scope);
    },
    onSuccess,
  });
}
