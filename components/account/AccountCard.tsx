import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProPlanRow } from "@/components/paywall/ProPlanRow";
import { UsageRow } from "@/components/paywall/UsageMeter";
import { Avatar } from "@/components/ui/Avatar";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { accountAtom } from "@/lib/account/account";
import { useRequireAccount } from "@/lib/account/use-require-account";
import { proEntitlementAtom } from "@/lib/plan/plan-store";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

const AVATAR_SIZE = 48;

/** The profile, or a prompt to sign in, above the current plan. */
export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const entitlement = useAtomValue(proEntitlementAtom);
  const requireAccount = useRequireAccount();
  return (
    <ListCard>
      <View style={styles.profile}>
        {account ? (
          <ListRow
            title={
              account.handle ? `@${account.handle}` : t("account.handle.title")
            }
            subtitle={account.email}
            isSingleLine
            leading={
              <Avatar
                handle={account.handle ?? account.email}
                size={AVATAR_SIZE}
              />
            }
            hasChevron
            onPress={() => router.navigate("/account")}
          />
        ) : (
          <ListRow
            title={t("account.signIn.title")}
            subtitle={t("account.signIn.benefits")}
            leading={<IconTile icon={icons.account} size={AVATAR_SIZE} />}
            hasChevron
            onPress={() => requireAccount()}
          />
        )}
      </View>
      {entitlement ? <ProPlanRow entitlement={entitlement} /> : <UsageRow />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  profile: { paddingVertical: spacing.xs + spacing.xxs },
});
