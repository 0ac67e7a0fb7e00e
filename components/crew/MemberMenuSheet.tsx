import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmRequestSheet } from "@/components/moderation/ConfirmRequestSheet";
import { ModerationSheet } from "@/components/moderation/ModerationSheet";
import type { ListRowProps } from "@/components/ui/ListRow";
import {
  useIsCrewOffline,
  useTransferOwnership,
} from "@/lib/crew/crew-queries";
import type { Crew, Member } from "@/lib/crew/crew-types";
import { useRemoveMember } from "@/lib/crew/member-queries";
import { useUnblockUser } from "@/lib/moderation/block-queries";
import { icons } from "@/lib/theme/icons";

const OWNER_ACTIONS = [
  { id: "transfer", icon: icons.pro, tint: "primary" },
  { id: "remove", icon: icons.signOut, tint: "danger" },
] as const;

type MemberMenuSheetProps = { crew: Crew; member: Member; onClose: () => void };

export function MemberMenuSheet({
  crew,
  member,
  onClose,
}: MemberMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsCrewOffline();
  const unblock = useUnblockUser(member);
  const mutations = {
    transfer: useTransferOwnership(crew.id, member.id),
    remove: useRemoveMember(crew.id, member.id),
  };
  const [actionId, setActionId] = useState<keyof typeof mutations>();
  const { handle } = member;

  if (actionId) {
    return (
      <ConfirmRequestSheet
        title={t(`crew.members.${actionId}.title`, { handle })}
        body={t(`crew.members.${actionId}.body`)}
        confirmLabel={t(`crew.members.${actionId}.action`)}
        successMessage={t(`crew.members.${actionId}.done`, { handle })}
        isDestructive={actionId === "remove"}
        mutation={mutations[actionId]}
        onClose={onClose}
      />
    );
  }

  const ownerActions = crew.role === "owner" ? OWNER_ACTIONS : [];
  const actions = ownerActions.map(({ id, icon, tint }): ListRowProps => ({
    title: t(`crew.members.${id}.action`),
    icon,
    tint,
    disabled: isOffline,
    onPress: () => setActionId(id),
  }));
  if (member.isBlocked) {
    actions.push({
      title: t("crew.blocked.unblockUser", { handle }),
      icon: icons.lockOpen,
      disabled: isOffline,
      onPress: () => {
        unblock.mutate();
        onClose();
      },
    });
  }
  return (
    <ModerationSheet
      target={{ type: "user", id: member.id }}
      author={member}
      actions={actions}
      isBlocked={member.isBlocked}
      isOffline={isOffline}
      onClose={onClose}
    />
  );
}
