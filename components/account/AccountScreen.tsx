import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StateCard } from "@/components/ui/StateCard";
import { accountAtom, type Account } from "@/lib/account/account";
import { useRequireAccount } from "@/lib/account/use-require-account";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";
import type { Tutorial } from "@/lib/tutorial/tutorial";

import { HandleSheet } from "./HandleSheet";
import { PasskeySection } from "./PasskeySection";

const TUTORIAL: Tutorial = {
  id: "account",
  nameKey: "account.title",
  steps: [
    {
      target: "account.handle",
      icon: icons.person,
      titleKey: "account.tutorial.handleTitle",
      bodyKey: "account.handle.body",
    },
    {
      target: "account.addPasskey",
      icon: icons.passkey,
      titleKey: "account.tutorial.passkeyTitle",
      bodyKey: "account.tutorial.passkeyBody",
    },
  ],
};

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const requireAccount = useRequireAccount();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("account.title")}
          tutorial={account ? TUTORIAL : undefined}
        />
      }
    >
      {account ? (
        <>
          <ProfileSection account={account} />
          <PasskeySection />
        </>
      ) : (
        <StateCard
          icon={icons.account}
          title={t("account.signIn.heading")}
          body={t("account.signIn.body")}
        >
          <Button
            label={t("account.signIn.title")}
            onPress={() => requireAccount()}
          />
        </StateCard>
      )}
    </Screen>
  );
}

function ProfileSection({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <View style={styles.avatar}>
        <Avatar handle={account.handle ?? account.email} size={64} />
      </View>
      {account.isSuspended && (
        <Banner
          tint="warning"
          message={t("account.errors.account_suspended")}
        />
      )}
      <ListCard>
        <TutorialTarget name="account.handle">
          <ListRow
            title={t("account.handle.label")}
            subtitle={
              account.handle ? `@${account.handle}` : t("account.handle.title")
            }
            icon={icons.person}
            tint="violet"
            trailingIcon={icons.edit}
            onPress={() => setIsEditing(true)}
          />
        </TutorialTarget>
        <ListRow
          title={t("account.email")}
          subtitle={account.email}
          icon={icons.mail}
          tint="amber"
        />
      </ListCard>
      {isEditing && (
        <HandleSheet
          initialHandle={account.handle ?? ""}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", paddingVertical: spacing.sm },
});
