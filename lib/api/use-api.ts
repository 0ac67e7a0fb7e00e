import { useSessionScope } from "@/lib/account/session";

import type { ApiClient } from "./client";

export function useApi(): ApiClient {
  return useSessionScope().api;
}
