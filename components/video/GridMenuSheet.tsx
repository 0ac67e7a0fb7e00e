import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ModerationSheet } from "@/components/moderation/ModerationSheet";
import type { ListRowProps } from "@/components/ui/ListRow";
import { icons } from "@/lib/theme/icons";
import type { CommunityGrid } from "@/lib/video/community-grid";

import { WithdrawSheet } from "./WithdrawSheet";

type GridMenuSheetProps = { grid: CommunityGrid; onClose: () => void };

/** Report and Block for another dancer's grid, and Withdraw for the user's own. */
export function GridMenuSheet({
  grid,
  onClose,
}: GridMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  if (isWithdrawing)
    return <WithdrawSheet gridId={grid.id} onClose={onClose} />;
  const withdrawAction: ListRowProps = {
    title: t("video.withdraw.action"),
    icon: icons.delete,
    tint: "danger",
    onPress: () => setIsWithdrawing(true),
  };
  return (
    <ModerationSheet
      target={{ type: "grid", id: grid.id }}
      author={{ id: grid.authorId, handle: grid.authorHandle }}
      actions={grid.isOwn ? [withdrawAction] : []}
      onClose={onClose}
    />
  );
}
