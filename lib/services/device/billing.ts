import { Linking, Platform } from "react-native";

import {
  productIdSchema,
  selectLatestEntitlement,
  selectProEntitlement,
  type ProductId,
} from "@/lib/plan/entitlement";
import {
  StoreBilling,
  type ApplePurchase,
  type GooglePurchase,
  type NativePurchase,
} from "@/modules/store-billing";

import type { Billing, StoreEntitlement } from "../billing";

const STORE_ID_PREFIX = "app.conteo.pro.";
const STORE_IDS = productIdSchema.options.map(getStoreId);

const APPLE_SUBSCRIPTIONS_URL = "https://apps.apple.com/account/subscriptions";
const GOOGLE_SUBSCRIPTIONS_URL =
  "https://play.google.com/store/account/subscriptions";

function getStoreId(product: ProductId): string {
  return STORE_ID_PREFIX + product;
}

function parseStoreId(storeId: string): ProductId {
  return productIdSchema.parse(storeId.slice(STORE_ID_PREFIX.length));
}

function convertApplePurchase(
  purchase: ApplePurchase,
  nowMs: number,
): StoreEntitlement | null {
  const { signedTransaction, signedRenewalInfo, isRevoked } = purchase;
  const { expiresAtMs = 0, graceExpiresAtMs = 0 } = purchase;
  const createEntitlement = (
    state: StoreEntitlement["state"],
    endMs: number,
  ): StoreEntitlement => ({
    product: parseStoreId(purchase.storeId),
    state,
    expiresAt: new Date(endMs).toISOString(),
    proof: { store: "apple", signedTransaction, signedRenewalInfo },
  });
  if (isRevoked) return createEntitlement("expired", expiresAtMs);
  if (nowMs < expiresAtMs) return createEntitlement("active", expiresAtMs);
  if (nowMs < graceExpiresAtMs) {
    return createEntitlement("grace", graceExpiresAtMs);
  }
  // Without renewal info, a grace period cannot be ruled out, so the cached entitlement stands.
  return signedRenewalInfo ? createEntitlement("expired", expiresAtMs) : null;
}

function convertGooglePurchase(
  purchase: GooglePurchase,
): StoreEntitlement | null {
  if (!purchase.isPaid) return null;
  return {
    product: parseStoreId(purchase.storeId),
    state: "active",
    expiresAt: null,
    proof: { store: "google", purchaseToken: purchase.purchaseToken },
  };
}

function selectEntitlement(
  purchases: NativePurchase[],
): StoreEntitlement | null {
  const nowMs = Date.now();
  const entitlements = purchases.flatMap(
    (purchase) =>
      (purchase.store === "apple"
        ? convertApplePurchase(purchase, nowMs)
        : convertGooglePurchase(purchase)) ?? [],
  );
  return (
    selectProEntitlement(entitlements, nowMs) ??
    selectLatestEntitlement(entitlements)
  );
}

function getUnfinishedIds(purchase: NativePurchase): string[] {
  if (purchase.store === "apple") return purchase.unfinishedTransactionIds;
  const needsAcknowledgement = purchase.isPaid && !purchase.isAcknowledged;
  return needsAcknowledgement ? [purchase.purchaseToken] : [];
}

function isAwaitingPayment(purchase: NativePurchase): boolean {
  return purchase.store === "google" && !purchase.isPaid;
}

/** Loads the purchases and finishes each paid one; Google refunds any left for 3 days. */
async function loadPurchases(): Promise<NativePurchase[]> {
  const purchases = await StoreBilling.getPurchases(STORE_IDS);
  // A failure must not withhold Pro. The store lists the ID again, so the next load retries it.
  await Promise.allSettled(
    purchases
      .flatMap(getUnfinishedIds)
      .map((id) => StoreBilling.finishTransaction(id)),
  );
  return purchases;
}

export const deviceBilling: Billing = {
  async getProducts() {
    const products = await StoreBilling.getProducts(STORE_IDS);
    if (products.length === 0) {
      throw new Error(`the store has none of storeIds=${STORE_IDS.join()}`);
    }
    return products.map(({ storeId, ...pricing }) => ({
      id: parseStoreId(storeId),
      ...pricing,
    }));
  },

  async purchase(product) {
    const result = await StoreBilling.purchase(getStoreId(product));
    if (result === "cancelled") return "cancelled";
    if (result === "deferred") return "pending";
    const purchases = await loadPurchases();
    return purchases.some(isAwaitingPayment) ? "pending" : "purchased";
  },

  restore: () => StoreBilling.syncPurchases(),

  getEntitlement: async () => selectEntitlement(await loadPurchases()),

  openSubscriptions: () =>
    Linking.openURL(
      Platform.OS === "ios"
        ? APPLE_SUBSCRIPTIONS_URL
        : GOOGLE_SUBSCRIPTIONS_URL,
    ),

  addChangeListener(listener) {
    const subscription = StoreBilling.addListener(
      "onPurchasesChanged",
      listener,
    );
    return () => subscription.remove();
  },
};
