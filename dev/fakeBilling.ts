import { addDays } from "date-fns/addDays";
import { randomUUID } from "expo-crypto";
import { atom, getDefaultStore } from "jotai";
import { z } from "zod";

import { productIdSchema, type ProductId } from "@/lib/plan/entitlement";
import type {
  Billing,
  Product,
  StoreEntitlement,
} from "@/lib/services/billing";
import { createRecordAtom } from "@/lib/storage/record-atom";

const PRODUCTS: Product[] = [
  { id: "monthly", displayPrice: "€3.99", price: 3.99, currencyCode: "EUR" },
  { id: "annual", displayPrice: "€24.99", price: 24.99, currencyCode: "EUR" },
];
const PERIOD_DAYS: Record<ProductId, number> = { monthly: 30, annual: 365 };
const GRACE_DAYS = 16;
const SLOW_RESPONSE_DELAY_MS = 30_000;

const subscriptionSchema = z.object({
  purchaseId: z.string(),
  product: productIdSchema,
  state: z.enum(["pending", "active", "grace", "expired"]),
  changedAt: z.iso.datetime(),
});
type Subscription = z.infer<typeof subscriptionSchema>;

type FakeOutcome = "succeed" | "pending" | "cancel" | "fail";

export const fakeSubscriptionAtom = createRecordAtom(
  "fake-subscription",
  subscriptionSchema.nullable(),
  null,
);
export const fakeOutcomeAtom = atom<FakeOutcome>("succeed");
export const isFakeStoreAvailableAtom = createRecordAtom(
  "fake-store-available",
  z.boolean(),
  true,
);
export const isFakeStoreSlowAtom = createRecordAtom(
  "fake-store-slow",
  z.boolean(),
  false,
);
export const isFakeStoreOpenAtom = atom(false);

const store = getDefaultStore();

/** The switch that renews, expires or starts a grace period. */
export function setFakeSubscriptionState(state: Subscription["state"]): void {
  store.set(
    fakeSubscriptionAtom,
    (subscription) =>
      subscription && {
        ...subscription,
        state,
        changedAt: new Date().toISOString(),
      },
  );
}

/** The token has the form that the development server's fake verifier accepts. */
function createEntitlement(
  subscription: Subscription,
): StoreEntitlement | null {
  const { purchaseId, product, state, changedAt } = subscription;
  if (state === "pending") return null;
  const getDate = (dayCount: number): string =>
    addDays(changedAt, dayCount).toISOString();
  const expiresAt = getDate(state === "active" ? PERIOD_DAYS[product] : -1);
  const graceExpiresAt = state === "grace" ? getDate(GRACE_DAYS) : undefined;
  const token = { purchaseId, product, expiresAt, graceExpiresAt };
  return {
    product,
    state,
    expiresAt: graceExpiresAt ?? expiresAt,
    proof: { store: "google", purchaseToken: JSON.stringify(token) },
  };
}

function assertStoreAvailable(): void {
  if (!store.get(isFakeStoreAvailableAtom)) {
    throw new Error("the fake store is switched off");
  }
}

export const fakeBilling: Billing = {
  async getProducts() {
    assertStoreAvailable();
    if (store.get(isFakeStoreSlowAtom)) {
      await new Promise((resolve) =>
        setTimeout(resolve, SLOW_RESPONSE_DELAY_MS),
      );
    }
    return PRODUCTS;
  },

  async purchase(product) {
    assertStoreAvailable();
    const outcome = store.get(fakeOutcomeAtom);
    if (outcome === "fail") throw new Error("the fake store is set to fail");
    if (outcome === "cancel") return "cancelled";
    store.set(fakeSubscriptionAtom, {
      purchaseId: randomUUID(),
      product,
      state: outcome === "pending" ? "pending" : "active",
      changedAt: new Date().toISOString(),
    });
    return outcome === "pending" ? "pending" : "purchased";
  },

  restore: async () => assertStoreAvailable(),

  async getEntitlement() {
    assertStoreAvailable();
    const subscription = store.get(fakeSubscriptionAtom);
    return subscription && createEntitlement(subscription);
  },

  openSubscriptions: async () => store.set(isFakeStoreOpenAtom, true),

  addChangeListener: (listener) => store.sub(fakeSubscriptionAtom, listener),
};
