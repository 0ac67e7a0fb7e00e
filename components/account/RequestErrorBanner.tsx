import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { hasErrorCode } from "@/lib/api/api-error";
import { useErrorMessage } from "@/lib/api/use-error-message";

type RequestErrorBannerProps = { error: Error | null; onRetry: () => void };

/** Shows a failed request's message, with a retry prompt if the failure may be temporary. */
export function RequestErrorBanner({
  error,
  onRetry,
}: RequestErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  const isTemporary = hasErrorCode(
    error,
    "network_unreachable",
    "timeout",
    "service_unavailable",
    "internal_error",
  );
  return (
    <Banner
      message={getErrorMessage(error)}
      action={
        isTemporary ? { label: t("common.retry"), onPress: onRetry } : undefined
      }
    />
  );
}
