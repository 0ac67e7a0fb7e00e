import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useBlockUser, type UserSummary } from "@/lib/moderation/block-queries";

import { ConfirmRequestSheet } from "./ConfirmRequestSheet";

type BlockSheetProps = { user: UserSummary; onClose: () => void };

export function BlockSheet({
  user: { id, handle },
  onClose,
}: BlockSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmRequestSheet
      title={t("crew.block.title", { handle })}
      body={t("crew.block.body")}
      confirmLabel={t("crew.block.confirm")}
      successMessage={t("crew.block.done", { handle })}
      mutation={useBlockUser(id)}
      onClose={onClose}
    />
  );
}
