import { mergeStoreEntitlement } from "./entitlement";

const ACTIVE = {
  product: "annual",
  state: "active",
  expiresAt: "2999-01-01T00:00:00Z",
};

test("keeps a dated entitlement when the store reports nothing", () => {
  expect(mergeStoreEntitlement(ACTIVE, null)).toEqual(ACTIVE);
});

test("ends an undated entitlement when the store reports nothing", () => {
  const cached = { ...ACTIVE, expiresAt: null };
  expect(mergeStoreEntitlement(cached, null)).toBeNull();
});

test("ends an entitlement early when the store reports a refund", () => {
  const refunded = { ...ACTIVE, state: "expired" };
  expect(mergeStoreEntitlement(ACTIVE, refunded)).toEqual(refunded);
});

test("leaves the purchase proof out of the cache", () => {
  const proof = { store: "google", purchaseToken: "token-1" };
  expect(mergeStoreEntitlement(null, { ...ACTIVE, proof })).toEqual(ACTIVE);
});
