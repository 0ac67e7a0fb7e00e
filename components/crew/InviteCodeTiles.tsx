import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

const GROUP_LENGTH = 4;

/** The code's eight characters, drawn as an 8-count. */
export function InviteCodeTiles({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const characters = [...code];
  return (
    <View
      accessible
      role="img"
      aria-label={t("crew.invite.codeLabel", { code: characters.join(" ") })}
      style={styles.row}
    >
      {characters.map((character, index) => {
        const tone = index < GROUP_LENGTH ? tones.violet : tones.teal;
        return (
          <View
            key={index}
            style={[
              styles.tile,
              index === GROUP_LENGTH && styles.groupStart,
              { backgroundColor: tone.tint },
            ]}
          >
            <Text variant="title" isCompact style={{ color: tone.onTint }}>
              {character}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 3, paddingBottom: spacing.xs },
  tile: {
    flex: 1,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.cell,
  },
  groupStart: { marginLeft: 6 },
});
