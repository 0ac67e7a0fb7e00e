import { z } from "zod";

export const productIdSchema = z.enum(["monthly", "annual"]);

export const entitlementSchema = z.object({
  product: productIdSchema,
  state: z.enum(["active", "grace", "expired"]),
  /** The end of access, including any grace period. Null when the store gives none (Google Play). */
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

export type ProductId = z.infer<typeof productIdSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

function grantsPro(entitlement: Entitlement, nowMs: number): boolean {
  if (entitlement.state === "expired") return false;
  const { expiresAt } = entitlement;
  return expiresAt === null || nowMs < Date.parse(expiresAt);
}

function getExpiryMs({ expiresAt }: Entitlement): number {
  return expiresAt === null ? 0 : Date.parse(expiresAt);
}

export function selectLatestEntitlement<Value extends Entitlement>(
  entitlements: Value[],
): Value | null {
  const sorted = [...entitlements].sort(
    (a, b) => getExpiryMs(b) - getExpiryMs(a),
  );
  return sorted.at(0) ?? null;
}

/** Returns the entitlement that grants Pro with the latest known expiry, or null on the free plan. */
export function selectProEntitlement<Value extends Entitlement>(
  entitlements: (Value | null)[],
  nowMs: number,
): Value | null {
  return selectLatestEntitlement(
    entitlements
      .filter((entitlement) => entitlement !== null)
      .filter((entitlement) => grantsPro(entitlement, nowMs)),
  );
}

/**
 * Returns the entitlement to cache after a store query. A store reports nothing while its user
 * is signed out, so a missing answer ends only an entitlement that has no expiry of its own.
 */
export function mergeStoreEntitlement(
  cached: Entitlement | null,
  reported: Entitlement | null,
): Entitlement | null {
  if (reported) return entitlementSchema.parse(reported);
  return cached?.expiresAt ? cached : null;
}
