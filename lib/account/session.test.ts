import {
  analysesUsedAtom,
  accountEntitlementAtom,
  isProAtom,
} from "@/lib/plan/plan-store";
import {
  createAccount,
  createErrorResponse,
  createTestSessionScope,
  mockServer,
} from "@/test-support/create-session-scope";

import { accountAtom } from "./account";
import {
  endSession,
  getSessionToken,
  revokeEndedSession,
  startSession,
  syncProfile,
} from "./session";

const ENTITLEMENT = {
  product: "annual",
  state: "active",
  expiresAt: "2999-01-01T00:00:00Z",
};

function createSignedInScope(accountOverrides) {
  const scope = createTestSessionScope();
  startSession(scope, {
    token: "token-1",
    account: createAccount(accountOverrides),
  });
  return scope;
}

function switchAccount(scope) {
  endSession(scope);
  startSession(scope, {
    token: "token-2",
    account: createAccount({ id: "account-2" }),
  });
}

test("sign-out keeps Pro until expiresAt", () => {
  const scope = createSignedInScope();
  scope.store.set(accountEntitlementAtom, ENTITLEMENT);
  endSession(scope);
  expect(scope.store.get(isProAtom)).toBe(true);
});

test("sign-out clears the server cache", () => {
  const scope = createSignedInScope();
  scope.queryClient.setQueryData(["posts"], ["Rehearsal at 7"]);
  endSession(scope);
  expect(scope.queryClient.getQueryData(["posts"])).toBeUndefined();
});

test("the next account gets neither the counter nor the entitlement", () => {
  const scope = createSignedInScope({ analysesUsed: 9 });
  scope.store.set(accountEntitlementAtom, ENTITLEMENT);
  switchAccount(scope);
  expect(scope.store.get(analysesUsedAtom)).toBe(0);
  expect(scope.store.get(isProAtom)).toBe(false);
});

test("a 401 ends the session and clears the token", async () => {
  const scope = createSignedInScope();
  mockServer({
    "GET /account": () => createErrorResponse("unauthorized", 401),
  });
  await expect(scope.api.GET("/account")).rejects.toThrow();
  expect(scope.store.get(accountAtom)).toBeNull();
  expect(scope.services.tokenStore.getToken()).toBeNull();
});

describe("syncProfile", () => {
  test("takes a handle that another device changed", async () => {
    const scope = createSignedInScope();
    mockServer({ "GET /account": () => createAccount({ handle: "lucia" }) });
    await syncProfile(scope);
    expect(scope.store.get(accountAtom).handle).toBe("lucia");
  });

  test("keeps a handle that was saved during the request", async () => {
    const scope = createSignedInScope({ handle: null });
    mockServer({
      "GET /account": () => {
        scope.store.set(accountAtom, createAccount({ handle: "lucia" }));
        return createAccount({ handle: null });
      },
    });
    await syncProfile(scope);
    expect(scope.store.get(accountAtom).handle).toBe("lucia");
  });
});

describe("revokeEndedSession", () => {
  test("keeps the token for a retry offline, but gives it to no other request", async () => {
    const scope = createSignedInScope();
    mockServer({});
    endSession(scope);
    await expect(revokeEndedSession(scope)).rejects.toThrow();
    expect(scope.services.tokenStore.getToken()).toBe("token-1");
    expect(getSessionToken(scope)).toBeNull();
  });

  test("leaves the token of a sign-in made meanwhile", async () => {
    const scope = createSignedInScope();
    mockServer({ "POST /auth/sign-out": () => switchAccount(scope) });
    endSession(scope);
    await expect(revokeEndedSession(scope)).rejects.toThrow();
    expect(getSessionToken(scope)).toBe("token-2");
  });
});
