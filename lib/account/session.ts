import type { QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";

import type { Schemas } from "@/lib/api/api-types";
import { createApiClient, getData, type ApiClient } from "@/lib/api/client";
import { clearQueryCache, createQueryClient } from "@/lib/api/query-client";
import { i18n } from "@/lib/i18n/i18n";
import {
  accountAnalysesUsedAtom,
  accountEntitlementAtom,
} from "@/lib/plan/plan-store";
import type { Services } from "@/lib/services/services";
import type { Store } from "@/lib/storage/record-atom";
import { toastAtom } from "@/lib/ui/toast";

import { accountAtom } from "./account";
import { isOnboardedAtom } from "./onboarding";

/** What a request and its effects need. One instance lasts across sign-ins. */
export type SessionScope = {
  store: Store;
  services: Pick<Services, "apiUrl" | "tokenStore" | "billing">;
  api: ApiClient;
  queryClient: QueryClient;
};

export const SessionScopeContext = createContext<SessionScope | null>(null);

export function useSessionScope(): SessionScope {
  const scope = use(SessionScopeContext);
  if (!scope) throw new Error("useSessionScope requires an AccountProvider");
  return scope;
}

export function createSessionScope(
  store: Store,
  services: SessionScope["services"],
): SessionScope {
  const scope: SessionScope = {
    store,
    services,
    queryClient: createQueryClient(),
    api: createApiClient({
      baseUrl: services.apiUrl,
      getToken: () => getSessionToken(scope),
      onUnauthorized: () => expireSession(scope),
    }),
  };
  return scope;
}

/** The bearer token, or null when signed out. */
export function getSessionToken({
  store,
  services,
}: SessionScope): string | null {
  return store.get(accountAtom) && services.tokenStore.getToken();
}

export function startSession(
  { store, services, queryClient }: SessionScope,
  { token, account }: Schemas["SignInResult"],
): void {
  services.tokenStore.setToken(token);
  clearQueryCache(queryClient);
  if (!account.isPro) store.set(accountEntitlementAtom, null);
  store.set(accountAnalysesUsedAtom, account.analysesUsed);
  store.set(accountAtom, account);
  store.set(isOnboardedAtom, true);
}

export async function syncProfile({ store, api }: SessionScope): Promise<void> {
  const cachedAccount = store.get(accountAtom);
  const account = await getData(api.GET("/account"));
  // An edit that was saved during the request is newer than this answer.
  if (store.get(accountAtom) === cachedAccount) store.set(accountAtom, account);
}

/** Signs out at once, also offline. The token stays only until `revokeEndedSession` succeeds. */
export function endSession({ store, queryClient }: SessionScope): void {
  clearQueryCache(queryClient);
  store.set(accountAnalysesUsedAtom, null);
  store.set(accountAtom, null);
}

/** Ends a session whose token the server no longer accepts. */
export function discardSession(scope: SessionScope): void {
  void scope.services.tokenStore.clearToken();
  endSession(scope);
}

function expireSession(scope: SessionScope): void {
  if (!scope.store.get(accountAtom)) return;
  discardSession(scope);
  scope.store.set(toastAtom, {
    message: i18n.t("account.errors.unauthorized"),
  });
}

/** Revokes a token that a sign-out left, or that the iOS keychain kept through a reinstall. */
export async function revokeEndedSession({
  store,
  services: { apiUrl, tokenStore },
}: SessionScope): Promise<void> {
  if (store.get(accountAtom) || !tokenStore.getToken()) return;
  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => tokenStore.getToken(),
    onUnauthorized: () => void tokenStore.clearToken(),
  });
  await api.POST("/auth/sign-out");
  await tokenStore.clearToken();
}
