import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Dancer } from "@/lib/formation/formation";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

import { DancerBadge } from "../DancerBadge";

const ROW_COUNT = 4;
const ROW_HEIGHT = sizes.button + spacing.sm;
/** Narrower columns drop the name, and then the icon. */
const MAX_NAMED_COLUMN_COUNT = 2;
const MAX_ICON_COLUMN_COUNT = 4;

type DancerListProps = { dancers: Dancer[]; onPress: (dancer: Dancer) => void };

/** Adds columns instead of rows, so that the sheet's stepper stays under the finger. */
export function DancerList({ dancers, onPress }: DancerListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const selectedId = useAtomValue(useFormationEditor().selectionAtom)?.dancerId;
  const columnCount = Math.ceil(dancers.length / ROW_COUNT);
  const hasNames = columnCount <= MAX_NAMED_COLUMN_COUNT;
  const isTextEnlarged = useIsTextEnlarged();
  const hasIcons =
    columnCount <= MAX_ICON_COLUMN_COUNT && !(hasNames && isTextEnlarged);
  // Rounding down keeps a row's total within 100%, so that its last cell cannot wrap.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.list}>
      {dancers.map((dancer, index) => (
        <View key={dancer.id} style={[styles.cell, { width }]}>
          <Touchable
            label={t("formation.dancers.edit", { label: dancer.label })}
            onPress={() => onPress(dancer)}
            style={[
              styles.item,
              hasNames && styles.namedItem,
              dancer.id === selectedId && styles.selected,
            ]}
          >
            <DancerBadge dancer={dancer} diameter={34} />
            {hasNames && (
              <Text
                variant="bodySmall"
                color="textSecondary"
                isCompact
                ellipsizeMode="middle"
                style={styles.name}
              >
                {t("formation.dancers.numbered", { number: index + 1 })}
              </Text>
            )}
            {hasIcons && (
              <Icon
                symbol={icons.edit}
                size={20}
                color={colors.textSecondary}
              />
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    list: {
      height: ROW_COUNT * ROW_HEIGHT,
      flexDirection: "row",
      flexWrap: "wrap",
      alignContent: "flex-start",
      margin: -spacing.xs,
    },
    cell: { height: ROW_HEIGHT, padding: spacing.xs },
    item: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-evenly",
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
    },
    namedItem: { gap: 6, paddingHorizontal: spacing.sm },
    selected: { borderWidth: 2, borderColor: colors.primary },
    name: { flex: 1 },
  }),
);
