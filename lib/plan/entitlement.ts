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

export function grantsPro(entitlement: Entitlement, nowMs: number): boolean {
  if (entitlement.state === "expired") return false;
  const { expiresAt } = entitlement;
  return expiresAt === null || nowMs < Date.parse(expiresAt);
}

function getExpiryMs({ expiresAt }: Entitlement): number {
  return expiresAt === null ? 0 : Date.parse(expiresAt);
}

/** Returns the entitlement that grants Pro with the latest known expiry, or null on the free plan. */
export function selectProEntitlement(
  entitlements: (Entitlement | null)[],
  nowMs: number,
): Entitlement | null {
  const [latestEntitlement] = entitlements
    .filter((entitlement) => entitlement !== null)
    .filter((entitlement) => grantsPro(entitlement, nowMs))
    .sort((a, b) => getExpiryMs(b) - getExpiryMs(a));
  return latestEntitlement ?? null;
}
