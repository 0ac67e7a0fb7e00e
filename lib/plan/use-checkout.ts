import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useSessionScope, type SessionScope } from "@/lib/account/session";
import type { Product } from "@/lib/services/billing";

import type { ProductId } from "./entitlement";
import { isProAtom } from "./plan-store";
import { refreshStoreEntitlement, syncEntitlement } from "./plan-sync";

/** Why the user is still on the free plan after a purchase or a restore. */
export type CheckoutNotice =
  | "pending"
  | "cancelled"
  | "failed"
  | "unconfirmed"
  | "nothingToRestore"
  | "restoreFailed";

type CheckoutAction = ProductId | "restore";

export type Checkout = {
  start: (action: CheckoutAction) => void;
  runningAction: CheckoutAction | null;
  notice: CheckoutNotice | null;
};

function sortByPriceDescending(products: Product[]): Product[] {
  return [...products].sort((a, b) => b.price - a.price);
}

/** The store's products, with the annual one first. */
export function useProducts(): UseQueryResult<Product[]> {
  const { services } = useSessionScope();
  return useQuery({
    queryKey: ["products"],
    queryFn: () => services.billing.getProducts(),
    select: sortByPriceDescending,
    meta: { isPersisted: false },
  });
}

async function purchaseProduct(
  scope: SessionScope,
  product: ProductId,
): Promise<CheckoutNotice | null> {
  const outcome = await scope.services.billing.purchase(product);
  if (outcome !== "purchased") return outcome;
  await refreshStoreEntitlement(scope);
  return scope.store.get(isProAtom) ? null : "unconfirmed";
}

async function restorePurchases(
  scope: SessionScope,
): Promise<CheckoutNotice | null> {
  // The store's restore asks for a password on iOS, which is needless if the account has Pro.
  await syncEntitlement(scope);
  if (scope.store.get(isProAtom)) return null;
  await scope.services.billing.restore();
  await syncEntitlement(scope);
  return scope.store.get(isProAtom) ? null : "nothingToRestore";
}

/** Runs a purchase or a restore. Success shows as a change of `isProAtom`. */
export function useCheckout(): Checkout {
  const scope = useSessionScope();
  const { mutate, data, isPending, variables } = useMutation({
    mutationFn: (action: CheckoutAction): Promise<CheckoutNotice | null> =>
      action === "restore"
        ? restorePurchases(scope).catch(() => "restoreFailed")
        : purchaseProduct(scope, action).catch(() => "failed"),
  });
  return {
    start: mutate,
    runningAction: isPending ? variables : null,
    notice: data ?? null,
  };
}
