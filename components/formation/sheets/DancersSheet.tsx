import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { addDancer, removeDancer } from "@/lib/formation/dancer-edits";
import type { Dancer } from "@/lib/formation/formation";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";

import { DancerBadge } from "../DancerBadge";
import { DancerCountRow } from "../DancerCountRow";
import { DANCERS_TUTORIAL } from "../tutorials";
import { DancerSheet } from "./DancerSheet";
import { PresetPicker } from "./PresetPicker";

type DancersSheetProps = { dancers: Dancer[]; onClose: () => void };

export function DancersSheet({
  dancers,
  onClose,
}: DancersSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { selectionAtom, editFormation } = useFormationEditor();
  const selectedId = useAtomValue(selectionAtom)?.dancerId;
  const [editedDancer, setEditedDancer] = useState<Dancer | null>(null);

  function stepDancerCount(direction: -1 | 1): void {
    editFormation((formation) =>
      direction > 0
        ? addDancer(formation)
        : removeDancer(formation, dancers[dancers.length - 1].id),
    );
  }

  return (
    <>
      <Sheet
        overline={t("player.formation")}
        title={t("formation.dancers.title")}
        tutorial={DANCERS_TUTORIAL}
        onClose={onClose}
        footer={<Button label={t("common.done")} onPress={onClose} />}
      >
        <DancerCountRow dancerCount={dancers.length} onStep={stepDancerCount} />
        <View style={styles.list}>
          {dancers.map((dancer, index) => (
            <Touchable
              key={dancer.id}
              label={t("formation.dancers.edit", { label: dancer.label })}
              onPress={() => setEditedDancer(dancer)}
              style={[styles.item, dancer.id === selectedId && styles.selected]}
            >
              <DancerBadge dancer={dancer} diameter={34} />
              <Text color="textSecondary" isCompact style={styles.name}>
                {t("formation.dancers.numbered", { number: index + 1 })}
              </Text>
              <Icon
                symbol={icons.edit}
                size={20}
                color={colors.textSecondary}
              />
            </Touchable>
          ))}
        </View>
        <SectionHeader
          title={t("formation.presets.title")}
          detail={t("formation.presets.detail")}
        />
        <PresetPicker dancerCount={dancers.length} />
      </Sheet>
      {editedDancer && (
        <DancerSheet
          dancers={dancers}
          dancer={editedDancer}
          onClose={() => setEditedDancer(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    list: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "space-between",
      rowGap: spacing.sm,
    },
    item: {
      width: "48.8%",
      height: sizes.button,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingLeft: spacing.sm,
      paddingRight: 10,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selected: { borderWidth: 2, borderColor: colors.primary },
    name: { flex: 1 },
  }),
);
