import { startSession } from "@/lib/account/session";
import {
  createAccount,
  createErrorResponse,
  createTestSessionScope,
  mockServer,
} from "@/test-support/create-session-scope";

import {
  accountEntitlementAtom,
  analysesUsedAtom,
  entitlementCheckTimeMsAtom,
  isProAtom,
  recordAnalysisAtom,
  storeEntitlementAtom,
} from "./plan-store";
import { syncCounter, syncEntitlement } from "./plan-sync";

const ACTIVE = {
  product: "annual",
  state: "active",
  expiresAt: "2999-01-01T00:00:00Z",
};
const PROOF = { store: "google", purchaseToken: "purchase-1" };

function createSignedInScope(storeEntitlement = null) {
  const scope = createTestSessionScope();
  scope.services.billing.getEntitlement.mockResolvedValue(storeEntitlement);
  startSession(scope, { token: "token-1", account: createAccount() });
  return scope;
}

describe("syncEntitlement", () => {
  test("keeps an undated entitlement while the store is unavailable", async () => {
    const scope = createTestSessionScope();
    scope.store.set(storeEntitlementAtom, { ...ACTIVE, expiresAt: null });
    scope.services.billing.getEntitlement.mockRejectedValue(
      new Error("offline"),
    );
    await syncEntitlement(scope);
    expect(scope.store.get(isProAtom)).toBe(true);
  });

  test.each([
    ["2999-01-01T00:00:00Z", true],
    ["2020-01-01T00:00:00Z", false],
  ])("offline, expiresAt %s gives isPro %s", async (expiresAt, expected) => {
    const scope = createSignedInScope();
    scope.store.set(entitlementCheckTimeMsAtom, 0);
    scope.store.set(accountEntitlementAtom, { ...ACTIVE, expiresAt });
    mockServer({});
    await expect(syncEntitlement(scope)).rejects.toThrow();
    expect(scope.store.get(isProAtom)).toBe(expected);
  });

  test("takes the server's entitlement on a device with no purchase", async () => {
    const scope = createSignedInScope();
    mockServer({ "GET /entitlement": () => ({ entitlement: ACTIVE }) });
    await syncEntitlement(scope);
    expect(scope.store.get(isProAtom)).toBe(true);
  });

  test("retries a proof until the server has taken it", async () => {
    const scope = createSignedInScope({ ...ACTIVE, proof: PROOF });
    const submitProof = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse("service_unavailable", 503))
      .mockReturnValue({ entitlement: ACTIVE });
    mockServer({
      "POST /entitlement": submitProof,
      "GET /entitlement": () => ({ entitlement: null }),
    });
    for (let index = 0; index < 3; index++) await syncEntitlement(scope);
    expect(submitProof).toHaveBeenCalledTimes(2);
    expect(await submitProof.mock.lastCall[0].json()).toEqual({ proof: PROOF });
  });

  test("keeps Pro on the device when another account owns the purchase", async () => {
    const scope = createSignedInScope({ ...ACTIVE, proof: PROOF });
    mockServer({
      "POST /entitlement": () =>
        createErrorResponse("purchase_already_linked", 409),
      "GET /entitlement": () => ({ entitlement: null }),
    });
    await syncEntitlement(scope);
    expect(scope.store.get(isProAtom)).toBe(true);
  });
});

describe("syncCounter", () => {
  test("takes the server's higher count", async () => {
    const scope = createSignedInScope();
    mockServer({ "PUT /counter": () => ({ analysesUsed: 7 }) });
    await syncCounter(scope);
    expect(scope.store.get(analysesUsedAtom)).toBe(7);
  });

  test("keeps an analysis that completes during the request", async () => {
    const scope = createTestSessionScope();
    startSession(scope, {
      token: "token-1",
      account: createAccount({ analysesUsed: 4 }),
    });
    mockServer({
      "PUT /counter": () => {
        scope.store.set(recordAnalysisAtom);
        return { analysesUsed: 4 };
      },
    });
    await syncCounter(scope);
    expect(scope.store.get(analysesUsedAtom)).toBe(5);
  });
});
