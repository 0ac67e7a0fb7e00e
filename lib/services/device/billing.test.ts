import { StoreBilling } from "@/modules/store-billing";

import { deviceBilling } from "./billing";

jest.mock("@/modules/store-billing", () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn(),
    finishTransaction: jest.fn(),
  },
}));

const PAST = "2020-01-01T00:00:00.000Z";
const FUTURE = "2999-01-01T00:00:00.000Z";

const APPLE_PURCHASE = {
  store: "apple",
  storeId: "app.conteo.pro.annual",
  signedTransaction: "transaction-jws",
  signedRenewalInfo: "renewal-jws",
  isRevoked: false,
  unfinishedTransactionIds: [],
  expiresAtMs: Date.parse(FUTURE),
};
const EXPIRED_APPLE_PURCHASE = {
  ...APPLE_PURCHASE,
  expiresAtMs: Date.parse(PAST),
};
const GOOGLE_PURCHASE = {
  store: "google",
  storeId: "app.conteo.pro.monthly",
  purchaseToken: "token-1",
  isPaid: true,
  isAcknowledged: true,
};

function getEntitlementFor(...purchases) {
  StoreBilling.getPurchases.mockResolvedValue(purchases);
  return deviceBilling.getEntitlement();
}

beforeEach(() => jest.resetAllMocks());

describe("getProducts", () => {
  test("returns the store's prices", async () => {
    const pricing = {
      displayPrice: "3,99 €",
      price: 3.99,
      currencyCode: "EUR",
    };
    StoreBilling.getProducts.mockResolvedValue([
      { storeId: "app.conteo.pro.monthly", ...pricing },
    ]);
    expect(await deviceBilling.getProducts()).toEqual([
      { id: "monthly", ...pricing },
    ]);
  });

  test("rejects when the store knows no product", async () => {
    StoreBilling.getProducts.mockResolvedValue([]);
    await expect(deviceBilling.getProducts()).rejects.toThrow("storeIds");
  });
});

describe("purchase", () => {
  test.each([
    ["cancelled", [], "cancelled"],
    ["deferred", [], "pending"],
    ["completed", [APPLE_PURCHASE], "purchased"],
    ["completed", [GOOGLE_PURCHASE], "purchased"],
    ["completed", [{ ...GOOGLE_PURCHASE, isPaid: false }], "pending"],
  ])("maps result %s (case %#)", async (result, purchases, expected) => {
    StoreBilling.purchase.mockResolvedValue(result);
    StoreBilling.getPurchases.mockResolvedValue(purchases);
    expect(await deviceBilling.purchase("annual")).toBe(expected);
    expect(StoreBilling.purchase).toHaveBeenCalledWith("app.conteo.pro.annual");
  });
});

describe("getEntitlement with StoreKit", () => {
  test("is active until the transaction expires", async () => {
    expect(await getEntitlementFor(APPLE_PURCHASE)).toMatchObject({
      product: "annual",
      state: "active",
      expiresAt: FUTURE,
      proof: { signedTransaction: "transaction-jws" },
    });
  });

  test("is in grace until the grace period ends", async () => {
    const graceExpiresAtMs = Date.parse(FUTURE);
    expect(
      await getEntitlementFor({ ...EXPIRED_APPLE_PURCHASE, graceExpiresAtMs }),
    ).toMatchObject({ state: "grace", expiresAt: FUTURE });
  });

  test.each([
    ["its expiry", EXPIRED_APPLE_PURCHASE],
    ["a refund", { ...APPLE_PURCHASE, isRevoked: true }],
  ])("is expired after %s", async (_, purchase) => {
    expect((await getEntitlementFor(purchase)).state).toBe("expired");
  });

  test("reports nothing past the expiry without renewal info", async () => {
    const purchase = {
      ...EXPIRED_APPLE_PURCHASE,
      signedRenewalInfo: undefined,
    };
    expect(await getEntitlementFor(purchase)).toBeNull();
  });

  test("prefers the current product to an earlier one", async () => {
    const storeId = "app.conteo.pro.monthly";
    const entitlement = await getEntitlementFor(
      { ...EXPIRED_APPLE_PURCHASE, storeId },
      APPLE_PURCHASE,
    );
    expect(entitlement.product).toBe("annual");
  });

  test("finishes transactions that arrived while the app was closed", async () => {
    const unfinishedTransactionIds = ["7", "8"];
    await getEntitlementFor({ ...APPLE_PURCHASE, unfinishedTransactionIds });
    expect(StoreBilling.finishTransaction.mock.calls).toEqual([["7"], ["8"]]);
  });
});

describe("getEntitlement with Play Billing", () => {
  const UNACKNOWLEDGED = { ...GOOGLE_PURCHASE, isAcknowledged: false };

  test("is active with no expiry while Play returns the purchase", async () => {
    expect(await getEntitlementFor(GOOGLE_PURCHASE)).toMatchObject({
      product: "monthly",
      state: "active",
      expiresAt: null,
      proof: { purchaseToken: "token-1" },
    });
  });

  test("neither grants nor acknowledges an unpaid purchase", async () => {
    const purchase = { ...UNACKNOWLEDGED, isPaid: false };
    expect(await getEntitlementFor(purchase)).toBeNull();
    expect(StoreBilling.finishTransaction).not.toHaveBeenCalled();
  });

  test("acknowledges a paid purchase once", async () => {
    await getEntitlementFor(UNACKNOWLEDGED);
    await getEntitlementFor(GOOGLE_PURCHASE);
    expect(StoreBilling.finishTransaction.mock.calls).toEqual([["token-1"]]);
  });

  test("grants Pro when the acknowledgement fails", async () => {
    StoreBilling.finishTransaction.mockRejectedValue(new Error("offline"));
    expect((await getEntitlementFor(UNACKNOWLEDGED)).state).toBe("active");
  });
});
