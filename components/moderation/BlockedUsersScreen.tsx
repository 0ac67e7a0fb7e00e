import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { QueryStateCard } from "@/components/crew/QueryStateCard";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StateCard } from "@/components/ui/StateCard";
import { Text } from "@/components/ui/Text";
import { accountAtom } from "@/lib/account/account";
import { useRequireAccount } from "@/lib/account/use-require-account";
import {
  useBlockedUsers,
  useUnblockUser,
  type UserSummary,
} from "@/lib/moderation/block-queries";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";
import type { Tutorial } from "@/lib/tutorial/tutorial";

const TUTORIAL: Tutorial = {
  id: "blockedUsers",
  nameKey: "crew.blocked.title",
  steps: [
    {
      target: "blockedUsers.list",
      icon: icons.shield,
      titleKey: "crew.tutorial.safetyTitle",
      bodyKey: "crew.tutorial.safetyBody",
    },
  ],
};

function BlockedUserRow({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useUnblockUser(user);
  return (
    <ListRow
      title={`@${user.handle}`}
      isSingleLine
      leading={<Avatar handle={user.handle} />}
      trailing={
        <Button
          label={t("crew.blocked.unblock")}
          aria-label={t("crew.blocked.unblockUser", { handle: user.handle })}
          variant="tonal"
          isSmall
          isLoading={isPending}
          onPress={() => mutate()}
        />
      }
    />
  );
}

function BlockedUserList(): ReactNode {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  if (!query.data) return <QueryStateCard query={query} />;
  if (query.data.length === 0) {
    return (
      <StateCard
        title={t("crew.blocked.emptyTitle")}
        body={t("crew.blocked.emptyBody")}
        icon={icons.shield}
        tint="teal"
      />
    );
  }
  return (
    <>
      <Text color="textSecondary">{t("crew.blocked.body")}</Text>
      <ListCard>
        {query.data.map((user) => (
          <BlockedUserRow key={user.id} user={user} />
        ))}
      </ListCard>
    </>
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const isSignedIn = useAtomValue(accountAtom) !== null;
  return (
    <Screen
      header={
        <ScreenHeader title={t("crew.blocked.title")} tutorial={TUTORIAL} />
      }
    >
      <TutorialTarget name="blockedUsers.list" style={styles.content}>
        {isSignedIn ? (
          <BlockedUserList />
        ) : (
          <StateCard title={t("crew.blocked.signedOut")} icon={icons.account}>
            <Button
              label={t("crew.start.signIn")}
              onPress={() => requireAccount()}
            />
          </StateCard>
        )}
      </TutorialTarget>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
