import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { persistQueryCache } from "@/lib/api/query-client";
import { analysesUsedAtom, isProAtom } from "@/lib/plan/plan-store";
import { syncCounter, syncEntitlement } from "@/lib/plan/plan-sync";

import { accountAtom } from "./account";
import { revokeEndedSession, syncProfile, type SessionScope } from "./session";

const SYNC_INTERVAL_MS = 5 * 60 * 1000;

type SyncTask = {
  key: unknown[];
  run: () => Promise<void>;
  isEnabled?: boolean;
  isPeriodic?: boolean;
};

/**
 * Runs the task at start-up, when its key changes, on reconnecting and on returning to the
 * foreground. A periodic or failed task also repeats on an interval.
 */
function useSyncTask(
  { queryClient }: SessionScope,
  { key, run, isEnabled = true, isPeriodic }: SyncTask,
): void {
  useQuery(
    {
      queryKey: ["sync", ...key],
      queryFn: () => run().then(() => null),
      enabled: isEnabled,
      refetchInterval: ({ state }) =>
        isPeriodic || state.error ? SYNC_INTERVAL_MS : false,
      notifyOnChangeProps: [],
      meta: { isPersisted: false },
    },
    queryClient,
  );
}

/** Keeps the cached account, plan and counter in step with the server and the store. */
export function useAccountSync(scope: SessionScope): void {
  const { queryClient, services } = scope;
  const accountId = useAtomValue(accountAtom)?.id;
  const analysesUsed = useAtomValue(analysesUsedAtom);
  const isPro = useAtomValue(isProAtom);

  useEffect(() => {
    if (accountId) return persistQueryCache(queryClient, accountId);
  }, [queryClient, accountId]);

  useEffect(
    () =>
      services.billing.addChangeListener(
        () =>
          void queryClient.resetQueries({ queryKey: ["sync", "entitlement"] }),
      ),
    [services, queryClient],
  );

  useSyncTask(scope, {
    key: ["session", accountId],
    run: () => (accountId ? syncProfile(scope) : revokeEndedSession(scope)),
  });
  // With isPro in the key, a purchase on the Paywall uploads its proof at once.
  useSyncTask(scope, {
    key: ["entitlement", accountId, isPro],
    run: () => syncEntitlement(scope),
    isPeriodic: isPro,
  });
  useSyncTask(scope, {
    key: ["counter", accountId, analysesUsed],
    run: () => syncCounter(scope),
    isEnabled: accountId !== undefined,
  });
}
