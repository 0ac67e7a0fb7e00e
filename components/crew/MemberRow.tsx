import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MenuButton } from "@/components/moderation/MenuButton";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { accountAtom } from "@/lib/account/account";
import type { Member } from "@/lib/crew/crew-types";
import { useFormatters } from "@/lib/i18n/formatters";
import { spacing } from "@/lib/theme/tokens";

import { listStyles } from "./list-styles";
import { UserLine } from "./UserLine";

type MemberRowProps = { member: Member; onOpenMenu: (member: Member) => void };

export function MemberRow({ member, onOpenMenu }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isSelf = useAtomValue(accountAtom)?.id === member.id;
  const date = formatDate(member.joinedAt, { month: "short", year: "numeric" });
  return (
    <Card style={[listStyles.item, styles.card]}>
      <UserLine
        user={member}
        detail={t("crew.members.joined", { date })}
        badge={
          isSelf ? (
            <Badge label={t("crew.you")} tint="neutral" />
          ) : (
            member.isBlocked && (
              <Badge label={t("crew.members.blocked")} tint="danger" />
            )
          )
        }
        trailing={
          !isSelf && (
            <MenuButton
              label={t("crew.members.menu", { handle: member.handle })}
              onPress={() => onOpenMenu(member)}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
});
