import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmRequestSheet } from "@/components/moderation/ConfirmRequestSheet";
import { useWithdrawGrid } from "@/lib/video/grid-queries";

type WithdrawSheetProps = { gridId: string; onClose: () => void };

export function WithdrawSheet({
  gridId,
  onClose,
}: WithdrawSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmRequestSheet
      title={t("video.withdraw.title")}
      body={t("video.withdraw.body")}
      confirmLabel={t("video.withdraw.confirm")}
      successMessage={t("video.withdraw.done")}
      mutation={useWithdrawGrid(gridId)}
      onClose={onClose}
    />
  );
}
