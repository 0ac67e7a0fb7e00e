import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { hasErrorCode } from "@/lib/api/api-error";
import { useIsOnline } from "@/lib/api/connectivity";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { icons } from "@/lib/theme/icons";

type ShareNoticeProps = {
  error: Error | null;
  /** The author, if the song's grid is another dancer's and is unchanged. */
  otherHandle: string | null;
  /** Set if the user has shared a grid for this video before. */
  ownUseCount: number | undefined;
};

/** Says why the grid cannot be shared, or else what sharing would replace. */
export function ShareNotice({
  error,
  otherHandle,
  ownUseCount,
}: ShareNoticeProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!useIsOnline()) {
    const message = t("video.share.offline");
    return <Banner message={message} tint="warning" icon={icons.offline} />;
  }
  if (error) {
    const isHidden = hasErrorCode(error, "forbidden");
    const message = isHidden ? t("video.share.hidden") : getErrorMessage(error);
    return <Banner message={message} />;
  }
  if (otherHandle !== null) {
    const message = t("video.share.unchanged", { handle: otherHandle });
    return <Banner message={message} tint="primary" />;
  }
  if (ownUseCount === undefined) return null;
  const message = t("video.share.replaces", { count: ownUseCount });
  return <Banner message={message} tint="primary" />;
}
