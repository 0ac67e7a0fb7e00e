import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Crew, Member } from "@/lib/crew/crew-types";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { CrewSettingsSheet } from "./CrewSettingsSheet";
import { InviteCodeTiles } from "./InviteCodeTiles";
import { listStyles } from "./list-styles";
import { MemberMenuSheet } from "./MemberMenuSheet";
import { MemberRow } from "./MemberRow";
import { QueryStateCard } from "./QueryStateCard";
import { SectionActionHeader } from "./SectionActionHeader";

type MembersSectionProps = {
  crew: Crew;
  query: UseQueryResult<Member[]>;
  onInvite: () => void;
};

function InviteCard({ crew, onInvite }: MembersSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={[listStyles.item, styles.inviteCard]}>
      <Text variant="bodySmallStrong">{t("crew.join.label")}</Text>
      <InviteCodeTiles code={crew.inviteCode} />
      <Button
        label={t("crew.invite.share")}
        icon={icons.share}
        variant="tonal"
        isSmall
        onPress={onInvite}
      />
    </Card>
  );
}

export function MembersSection(props: MembersSectionProps): ReactNode {
  const { crew, query } = props;
  const { t } = useTranslation();
  const [menuMember, setMenuMember] = useState<Member | null>(null);
  const [isManaging, setIsManaging] = useState(false);
  return (
    <>
      <FlashList
        data={query.data ?? []}
        renderItem={({ item }) => (
          <MemberRow member={item} onOpenMenu={setMenuMember} />
        )}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <InviteCard {...props} />
            <SectionActionHeader
              title={t("crew.sections.members")}
              action={{
                label: t("crew.settings.title"),
                icon: icons.settings,
                onPress: () => setIsManaging(true),
              }}
            />
          </>
        }
        ListEmptyComponent={<QueryStateCard query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listStyles.content}
      />
      {menuMember && (
        <MemberMenuSheet
          crew={crew}
          member={menuMember}
          onClose={() => setMenuMember(null)}
        />
      )}
      {isManaging && (
        <CrewSettingsSheet crew={crew} onClose={() => setIsManaging(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inviteCard: { gap: spacing.sm, padding: 14 },
});
