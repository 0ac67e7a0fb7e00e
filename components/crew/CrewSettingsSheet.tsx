import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmRequestSheet } from "@/components/moderation/ConfirmRequestSheet";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useExitCrew, useRenewInviteCode } from "@/lib/crew/crew-queries";
import type { Crew } from "@/lib/crew/crew-types";
import { useRequireConnection } from "@/lib/crew/use-crew-actions";
import type { TranslationKey } from "@/lib/i18n/i18n";
import { icons } from "@/lib/theme/icons";

import { RenameCrewSheet } from "./CrewNameSheets";

const ACTIONS = [
  { id: "rename", icon: icons.edit, tint: "primary" },
  { id: "renew", icon: icons.refresh, tint: "primary" },
  { id: "leave", icon: icons.signOut, tint: "danger" },
  { id: "delete", icon: icons.delete, tint: "danger" },
] as const;

type ActionId = (typeof ACTIONS)[number]["id"];

function getLeaveBodyKey({ role, memberCount }: Crew): TranslationKey {
  if (memberCount === 1) return "crew.settings.leave.lastMemberBody";
  if (role === "owner") return "crew.settings.leave.ownerBody";
  return "crew.settings.leave.body";
}

type CrewSettingsSheetProps = { crew: Crew; onClose: () => void };

function ConfirmActionSheet({
  crew,
  actionId,
  onClose,
}: CrewSettingsSheetProps & {
  actionId: Exclude<ActionId, "rename">;
}): ReactNode {
  const { t } = useTranslation();
  const mutations = {
    renew: useRenewInviteCode(crew.id),
    leave: useExitCrew(crew.id, "leave"),
    delete: useExitCrew(crew.id, "delete"),
  };
  const { name } = crew;
  return (
    <ConfirmRequestSheet
      title={t(`crew.settings.${actionId}.title`)}
      overline={name}
      body={t(
        actionId === "leave"
          ? getLeaveBodyKey(crew)
          : `crew.settings.${actionId}.body`,
      )}
      confirmLabel={t(`crew.settings.${actionId}.action`)}
      successMessage={t(`crew.settings.${actionId}.done`, { name })}
      isDestructive={actionId !== "renew"}
      mutation={mutations[actionId]}
      onClose={onClose}
    />
  );
}

export function CrewSettingsSheet(props: CrewSettingsSheetProps): ReactNode {
  const { crew, onClose } = props;
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const [actionId, setActionId] = useState<ActionId>();

  if (actionId === "rename") return <RenameCrewSheet {...props} />;
  if (actionId) return <ConfirmActionSheet {...props} actionId={actionId} />;
  return (
    <Sheet
      title={t("crew.settings.title")}
      overline={crew.name}
      onClose={onClose}
    >
      <ListCard>
        {ACTIONS.filter(
          ({ id }) => crew.role === "owner" || id === "leave",
        ).map(({ id, icon, tint }) => (
          <ListRow
            key={id}
            title={t(`crew.settings.${id}.action`)}
            icon={icon}
            tint={tint}
            onPress={() => requireConnection(() => setActionId(id))}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
