import type { Schemas } from "@/lib/api/api-types";
import type { Entitlement, ProductId } from "@/lib/plan/entitlement";

export type Product = {
  id: ProductId;
  /** Formatted by the store, in the storefront's currency. */
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type PurchaseProof = Schemas["PurchaseSubmission"]["proof"];

export type StoreEntitlement = Entitlement & { proof: PurchaseProof };

/** "pending" awaits a parent's approval or a cash payment, and may complete days later. */
type PurchaseOutcome = "purchased" | "pending" | "cancelled";

/** The app store of this device. Each promise rejects if the store is unavailable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(product: ProductId): Promise<PurchaseOutcome>;
  /** Reloads the store account's purchases, so that `getEntitlement` includes them. */
  restore(): Promise<void>;
  /** Resolves to null if the store reports no subscription. */
  getEntitlement(): Promise<StoreEntitlement | null>;
  /** Opens the store's page where a user changes or cancels a subscription. */
  openSubscriptions(): Promise<void>;
  /** Calls `listener` on a renewal, refund or completed pending purchase. Returns an unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}
