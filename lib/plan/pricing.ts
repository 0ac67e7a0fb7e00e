import type { Product } from "@/lib/services/billing";

const MONTHS_PER_YEAR = 12;

export function formatPricePerMonth(annual: Product, locale: string): string {
  return new Intl.NumberFormat(locale, {
    style: "currency",
    currency: annual.currencyCode,
  }).format(annual.price / MONTHS_PER_YEAR);
}

/** Returns what the annual product saves against 12 monthly payments; 0 or less if it saves nothing. */
export function getSavingPercent(annual: Product, monthly: Product): number {
  return Math.round(
    100 * (1 - annual.price / (monthly.price * MONTHS_PER_YEAR)),
  );
}
