import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StateCard } from "@/components/ui/StateCard";
import { hasErrorCode } from "@/lib/api/api-error";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { icons } from "@/lib/theme/icons";

type QueryStateCardProps = {
  query: Pick<UseQueryResult, "error" | "refetch">;
};

/** Stands in for a query that has no data: it is loading, or it failed. */
export function QueryStateCard({
  query: { error, refetch },
}: QueryStateCardProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return <StateCard title={t("common.loading")} isLoading />;
  const isUnreachable = hasErrorCode(error, "network_unreachable", "timeout");
  return (
    <StateCard
      title={t("crew.errors.loadFailed")}
      body={getErrorMessage(error)}
      icon={isUnreachable ? icons.offline : icons.error}
      tint="warning"
      onRetry={() => void refetch()}
    />
  );
}
