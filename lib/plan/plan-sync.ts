import { accountAtom } from "@/lib/account/account";
import type { SessionScope } from "@/lib/account/session";
import { getData } from "@/lib/api/client";
import type { PurchaseProof } from "@/lib/services/billing";

import { mergeStoreEntitlement } from "./entitlement";
import {
  accountAnalysesUsedAtom,
  accountEntitlementAtom,
  analysesUsedAtom,
  entitlementCheckTimeMsAtom,
  storeEntitlementAtom,
} from "./plan-store";

/** Caches the store's entitlement and returns its proof. If the store is unavailable, the cache stands. */
export async function refreshStoreEntitlement({
  store,
  services,
}: SessionScope): Promise<PurchaseProof | undefined> {
  const reported = await services.billing
    .getEntitlement()
    .catch(() => undefined);
  if (reported === undefined) return undefined;
  store.set(storeEntitlementAtom, (cached) =>
    mergeStoreEntitlement(cached, reported),
  );
  return reported?.proof;
}

/**
 * Uploads each proof once per launch and account, and retries a failure on the next sync. It
 * never rejects: a purchase that another account owns still gives Pro on this device.
 */
function uploadProof(
  { api, queryClient }: SessionScope,
  proof: PurchaseProof,
): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: ["purchase-proof", proof],
    queryFn: () => getData(api.POST("/entitlement", { body: { proof } })),
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}

/** Refreshes the entitlement from the store and, when signed in, from the server. */
export async function syncEntitlement(scope: SessionScope): Promise<void> {
  const { store, api } = scope;
  try {
    const proof = await refreshStoreEntitlement(scope);
    if (!store.get(accountAtom)) return;
    if (proof) await uploadProof(scope, proof);
    const { entitlement } = await getData(api.GET("/entitlement"));
    store.set(accountEntitlementAtom, entitlement);
  } finally {
    // Advancing the time last lets a renewal arrive before the earlier expiry takes effect.
    store.set(entitlementCheckTimeMsAtom, Date.now());
  }
}

/** Merges the local counter and the server's by maximum. */
export async function syncCounter({ store, api }: SessionScope): Promise<void> {
  const body = { analysesUsed: store.get(analysesUsedAtom) };
  const { analysesUsed } = await getData(api.PUT("/counter", { body }));
  store.set(accountAnalysesUsedAtom, (localCount) =>
    Math.max(localCount ?? 0, analysesUsed),
  );
}
