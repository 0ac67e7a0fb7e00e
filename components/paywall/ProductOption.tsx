import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RadioMark } from "@/components/ui/RadioMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatters } from "@/lib/i18n/formatters";
import { formatPricePerMonth, getSavingPercent } from "@/lib/plan/pricing";
import type { Product } from "@/lib/services/billing";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

type ProductOptionProps = {
  product: Product;
  /** The baseline of the annual product's saving. */
  monthlyProduct?: Product;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
};

export function ProductOption({
  product,
  monthlyProduct,
  isSelected,
  ...props
}: ProductOptionProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const styles = useStyles();
  const isAnnual = product.id === "annual";
  const percent =
    isAnnual && monthlyProduct ? getSavingPercent(product, monthlyProduct) : 0;
  const saving = percent > 0 ? t("plan.paywall.saving", { percent }) : null;
  const name = t(`plan.product.${product.id}.name`);
  const period = t(`plan.product.${product.id}.period`);
  const detail = isAnnual
    ? t("plan.paywall.perMonth", {
        price: formatPricePerMonth(product, locale),
      })
    : t("plan.paywall.cancelAnyTime");
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      label={[name, product.displayPrice, period, saving, detail]
        .filter(Boolean)
        .join(", ")}
      feedback="dim"
      style={[styles.option, isSelected && styles.selected]}
    >
      <RadioMark isSelected={isSelected} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="headline">{name}</Text>
          {saving && (
            <View style={styles.saving}>
              <Text variant="label" color="onAccent">
                {saving}
              </Text>
            </View>
          )}
        </View>
        <Text variant="bodySmall" color="textSecondary">
          {detail}
        </Text>
      </View>
      <View style={styles.price}>
        <Text variant="headline">{product.displayPrice}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {period}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    option: {
      minHeight: 68,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
    texts: { flex: 1 },
    nameRow: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: spacing.sm,
    },
    saving: {
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
    price: { maxWidth: "45%", alignItems: "flex-end" },
  }),
);
