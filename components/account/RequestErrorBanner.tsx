import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { ApiError, hasErrorCode } from "@/lib/api/api-error";
import { useErrorMessage } from "@/lib/api/use-error-message";

type RequestErrorBannerProps = {
  error: Error | null;
  /** Shown for an error that the device raised, rather than a request. */
  deviceErrorMessage?: string;
  onRetry: () => void;
};

/** Shows a failed request's message, with a retry prompt if the failure may be temporary. */
export function RequestErrorBanner({
  error,
  deviceErrorMessage,
  onRetry,
}: RequestErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  if (deviceErrorMessage && !(error instanceof ApiError)) {
    return <Banner message={deviceErrorMessage} />;
  }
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
