import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import Constants from "expo-constants";

import type { Schemas } from "@/lib/api/api-types";
import { getData } from "@/lib/api/client";
import { useServices } from "@/lib/services/services";

import { startSession, useSessionScope } from "./session";

export type Passkey = Schemas["PasskeySummary"];

const PASSKEYS_KEY = ["passkeys"];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useSessionScope();
  return useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: () => getData(api.GET("/passkeys")),
  });
}

export function useAddPasskey(): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useSessionScope();
  const { passkeys } = useServices();
  return useMutation({
    async mutationFn() {
      const options = await getData(api.POST("/passkeys/options"));
      const credential = await passkeys.createCredential(options);
      if (!credential) return;
      const name = Constants.deviceName;
      await api.POST("/passkeys", { body: { credential, name } });
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY });
    },
  });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useSessionScope();
  return useMutation({
    async mutationFn(passkeyId) {
      const params = { path: { passkeyId } };
      await api.DELETE("/passkeys/{passkeyId}", { params });
      queryClient.setQueryData<Passkey[]>(PASSKEYS_KEY, (passkeys) =>
        passkeys?.filter(({ id }) => id !== passkeyId),
      );
    },
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const scope = useSessionScope();
  const { passkeys } = useServices();
  const { api } = scope;
  return useMutation({
    async mutationFn() {
      const options = await getData(api.POST("/auth/passkey/options"));
      const credential = await passkeys.getCredential(options);
      if (!credential) return;
      const body = { credential };
      startSession(
        scope,
        await getData(api.POST("/auth/passkey/verify", { body })),
      );
    },
  });
}
