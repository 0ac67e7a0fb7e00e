import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { Crew } from "@/lib/crew/crew-types";
import { formatInviteCode } from "@/lib/crew/invite-code";
import { useCopyText } from "@/lib/crew/use-crew-actions";
import { icons } from "@/lib/theme/icons";
import { toastAtom } from "@/lib/ui/toast";

import { InviteCodeTiles } from "./InviteCodeTiles";

type InviteSheetProps = { crew: Crew; onClose: () => void };

export function InviteSheet({ crew, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const showToast = useSetAtom(toastAtom);
  const { name, inviteUrl } = crew;
  const code = formatInviteCode(crew.inviteCode);

  function shareInvite(): void {
    const message = t("crew.invite.message", { name, code, url: inviteUrl });
    Share.share({ message }).catch(() =>
      showToast({ message: t("crew.errors.shareFailed"), isError: true }),
    );
  }

  return (
    <Sheet
      title={t("crew.invite.title")}
      overline={name}
      onClose={onClose}
      footer={
        <Button
          label={t("crew.invite.share")}
          icon={icons.share}
          onPress={shareInvite}
        />
      }
    >
      <Text color="textSecondary">{t("crew.invite.body")}</Text>
      <InviteCodeTiles code={crew.inviteCode} />
      <ListCard>
        <ListRow
          title={t("crew.invite.copyCode")}
          icon={icons.copy}
          onPress={() => copyText(code)}
        />
        <ListRow
          title={t("crew.invite.copyLink")}
          icon={icons.link}
          onPress={() => copyText(inviteUrl)}
        />
      </ListCard>
    </Sheet>
  );
}
