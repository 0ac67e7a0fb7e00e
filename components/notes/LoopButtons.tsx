import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { usePlayback } from "@/lib/playback/use-playback";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";
import { toastAtom } from "@/lib/ui/toast";

type LoopButtonsProps = { beatIndex: number; onDone: () => void };

export function LoopButtons({
  beatIndex,
  onDone,
}: LoopButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setLoopStart, setLoopEnd } = usePlayback();
  const showToast = useSetAtom(toastAtom);

  function loopFromBeat(): void {
    setLoopStart(beatIndex);
    onDone();
  }

  function loopToBeat(): void {
    if (setLoopEnd(beatIndex)) onDone();
    else showToast({ message: t("player.loop.tooShort"), isError: true });
  }

  const buttons = [
    { letter: "A", label: t("notes.cell.loopFrom"), onPress: loopFromBeat },
    { letter: "B", label: t("notes.cell.loopTo"), onPress: loopToBeat },
  ];
  return (
    <View style={styles.row}>
      {buttons.map(({ letter, label, onPress }) => (
        <Touchable
          key={letter}
          label={label}
          onPress={onPress}
          style={styles.button}
        >
          <View style={styles.flag}>
            <Text variant="bodyStrong" color="onPrimary" isCompact>
              {letter}
            </Text>
          </View>
          <Text variant="bodySmallStrong" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
    button: {
      flex: 1,
      minHeight: sizes.button + 2,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingLeft: 14,
      padding: spacing.xs,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    flag: {
      width: 30,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 10,
      backgroundColor: colors.primary,
    },
    label: { flex: 1 },
  }),
);
