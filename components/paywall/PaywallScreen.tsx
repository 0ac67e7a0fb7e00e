import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Rings } from "@/components/ui/Rings";
import { useResumeRequest } from "@/lib/account/use-resume-request";
import type { ProductId } from "@/lib/plan/entitlement";
import { isProAtom } from "@/lib/plan/plan-store";
import { useCheckout, useProducts } from "@/lib/plan/use-checkout";
import { paywallRequestAtom } from "@/lib/plan/use-plan-gate";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from "@/lib/theme/tokens";
import { toastAtom } from "@/lib/ui/toast";

import { PaywallFooter } from "./PaywallFooter";
import { PaywallHero } from "./PaywallHero";
import { PlanComparison } from "./PlanComparison";
import { ProductOption } from "./ProductOption";

const RINGS_CENTER_Y = 84;
/** The height of two product options, which replace it. */
const LOADING_CARD_HEIGHT = 144;

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showToast = useSetAtom(toastAtom);
  const request = useResumeRequest(
    paywallRequestAtom,
    useAtomValue(isProAtom),
    () => showToast({ message: t("plan.paywall.success") }),
  );
  const checkout = useCheckout();
  const { data: products = [], isFetching, refetch } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>("annual");
  const selectedProduct =
    products.find(({ id }) => id === selectedId) ?? products.at(0);
  // With large text, a fixed footer would leave no room for the prices.
  const isFooterFixed =
    useWindowDimensions().fontScale <= COMPACT_MAX_FONT_SCALE;
  const footer = (
    <PaywallFooter product={selectedProduct} checkout={checkout} />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Rings
        color={colors.black}
        opacity={0.08}
        radii={[220, 140, 76]}
        centerY={insets.top + RINGS_CENTER_Y}
      />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PaywallHero reason={request?.reason ?? "upgrade"} />
        <View style={styles.panel}>
          <PlanComparison />
          {selectedProduct && (
            <View
              role="radiogroup"
              aria-label={t("plan.name")}
              style={styles.products}
            >
              {products.map((product) => (
                <ProductOption
                  key={product.id}
                  product={product}
                  monthlyProduct={products.find(({ id }) => id === "monthly")}
                  isSelected={product === selectedProduct}
                  disabled={checkout.runningAction !== null}
                  onPress={() => setSelectedId(product.id)}
                />
              ))}
            </View>
          )}
          {!selectedProduct && isFetching && (
            <Card style={styles.loadingCard}>
              <ActivityIndicator
                aria-label={t("common.loading")}
                color={colors.primary}
              />
            </Card>
          )}
          {!selectedProduct && !isFetching && (
            <Banner
              message={t("plan.storeUnavailable")}
              action={{
                label: t("common.retry"),
                onPress: () => void refetch(),
              }}
            />
          )}
        </View>
        {!isFooterFixed && footer}
      </ScrollView>
      {isFooterFixed && footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: "hidden", backgroundColor: colors.brand },
    content: { flexGrow: 1 },
    panel: {
      flexGrow: 1,
      gap: spacing.md,
      marginTop: -radius.sheet,
      padding: spacing.lg,
      paddingBottom: spacing.xs,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
    },
    products: { gap: spacing.sm },
    loadingCard: { height: LOADING_CARD_HEIGHT, justifyContent: "center" },
  }),
);
