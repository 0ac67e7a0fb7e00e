import { router } from "expo-router";
import { atom, useStore } from "jotai";
import { useMemo } from "react";

import {
  getBlockingLimit,
  type LimitedAction,
  type PlanLimit,
} from "./plan-rules";
import { planUsageAtom } from "./plan-store";

export type PaywallReason = PlanLimit | "lockedSong" | "upgrade";

type PaywallRequest = { reason: PaywallReason; proceed?: () => void };

/** Why the Paywall is open, and what to resume after a purchase. */
export const paywallRequestAtom = atom<PaywallRequest | null>(null);

type PlanGate = {
  /** Calls `proceed` now if the plan allows `action`; otherwise after a purchase on the Paywall. */
  requireAllowance: (action: LimitedAction, proceed: () => void) => void;
  /** Opens the Paywall, and calls `proceed` after a purchase. */
  openPaywall: (reason: PaywallReason, proceed?: () => void) => void;
};

export function usePlanGate(): PlanGate {
  const store = useStore();
  return useMemo(() => {
    const openPaywall: PlanGate["openPaywall"] = (reason, proceed) => {
      store.set(paywallRequestAtom, { reason, proceed });
      router.navigate("/paywall");
    };
    return {
      openPaywall,
      requireAllowance: (action, proceed) => {
        const limit = getBlockingLimit(store.get(planUsageAtom), action);
        if (limit) openPaywall(limit, proceed);
        else proceed();
      },
    };
  }, [store]);
}
