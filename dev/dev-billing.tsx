import type { ReactNode } from "react";

import type { Adapters } from "@/lib/services/services";

export const devBillingAdapters: Partial<Adapters> = {};

export function DevBillingControl(): ReactNode {
  return null;
}
