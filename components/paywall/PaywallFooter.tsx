import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LegalLinks } from "@/components/account/LegalLinks";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useRequireAccount } from "@/lib/account/use-require-account";
import type { Checkout, CheckoutNotice } from "@/lib/plan/use-checkout";
import type { Product } from "@/lib/services/billing";
import { createThemedStyles } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

const NOTICE_TINTS = {
  pending: "warning",
  unconfirmed: "warning",
  cancelled: "primary",
  nothingToRestore: "primary",
  failed: "danger",
  restoreFailed: "danger",
} as const satisfies Record<CheckoutNotice, string>;

type PaywallFooterProps = { product?: Product; checkout: Checkout };

export function PaywallFooter({
  product,
  checkout,
}: PaywallFooterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requireAccount = useRequireAccount();
  const { notice, runningAction, start } = checkout;
  const isRestoring = runningAction === "restore";
  const isPurchasing = runningAction !== null && !isRestoring;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      {notice && (
        <Banner
          tint={NOTICE_TINTS[notice]}
          message={t(`plan.notice.${notice}`)}
        />
      )}
      {product && (
        <Button
          label={t(`plan.product.${product.id}.buy`, {
            price: product.displayPrice,
          })}
          isLoading={isPurchasing}
          disabled={isRestoring}
          onPress={() => start(product.id)}
        />
      )}
      <View>
        <Text variant="caption" color="textSecondary" isCentered>
          {t("plan.paywall.renewalTerms")}
        </Text>
        <LegalLinks>
          <Button
            label={t("plan.paywall.restore")}
            variant="text"
            isSmall
            isLoading={isRestoring}
            disabled={isPurchasing}
            onPress={() => requireAccount(() => start("restore"))}
            style={styles.restoreButton}
          />
        </LegalLinks>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    restoreButton: { paddingHorizontal: spacing.sm },
    footer: {
      gap: spacing.sm,
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.background,
    },
  }),
);
