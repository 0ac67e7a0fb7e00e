import { QueryClientProvider } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useEffect, useState, type ReactNode } from "react";

import { createSessionScope, SessionScopeContext } from "@/lib/account/session";
import { useAccountSync } from "@/lib/account/use-account-sync";
import { trackConnectivity } from "@/lib/api/connectivity";
import { useServices } from "@/lib/services/services";

/** Provides the API client and the server cache, and keeps the account and plan current. */
export function AccountProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const store = useStore();
  const services = useServices();
  const [scope] = useState(() => createSessionScope(store, services));
  useEffect(trackConnectivity, []);
  useAccountSync(scope);
  return (
    <SessionScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        {children}
      </QueryClientProvider>
    </SessionScopeContext>
  );
}
