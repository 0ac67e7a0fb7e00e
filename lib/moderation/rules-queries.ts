import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { accountAtom } from "@/lib/account/account";
import { useSessionScope } from "@/lib/account/session";
import { getData } from "@/lib/api/client";

export function useAcceptRules(): UseMutationResult<void, Error, void> {
  const { api, store } = useSessionScope();
  return useMutation({
    async mutationFn() {
      store.set(accountAtom, await getData(api.POST("/account/rules")));
    },
  });
}
