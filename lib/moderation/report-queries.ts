import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api/api-types";
import { useApi } from "@/lib/api/use-api";

export type ReportReason = Schemas["ReportReason"];
export type ReportTarget = { type: Schemas["ReportTargetType"]; id: string };

export function useReport({
  type,
  id,
}: ReportTarget): UseMutationResult<unknown, Error, ReportReason> {
  const api = useApi();
  return useMutation({
    mutationFn: (reason) =>
      api.POST("/reports", {
        body: { targetType: type, targetId: id, reason },
      }),
    // The report may have been the one that hides the target.
    onSuccess: (_data, _reason, _result, { client }) =>
      void client.invalidateQueries(),
  });
}
