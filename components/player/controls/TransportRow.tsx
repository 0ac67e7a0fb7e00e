import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons, type IconSymbol } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { sizes, spacing } from "@/lib/theme/tokens";

/** Lays out `TransportButton`s on both sides of a `PlayButton`. */
export function TransportRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

type TransportButtonProps = Omit<TouchableProps, "children" | "style"> & {
  icon: IconSymbol;
  /** The text under the icon, where it is shorter than `label`. */
  caption?: string;
  isActive?: boolean;
};

export function TransportButton({
  icon,
  label,
  caption = label,
  isActive,
  ...props
}: TransportButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable label={label} style={styles.button} {...props}>
      <Icon
        symbol={icon}
        size={24}
        color={isActive ? colors.primary : colors.textPrimary}
      />
      <Text
        variant="label"
        color={isActive ? "primary" : "textSecondary"}
        isCompact
      >
        {caption}
      </Text>
    </Touchable>
  );
}

export const BAR_JUMPS = {
  previous: { direction: -1, icon: icons.barBack },
  next: { direction: 1, icon: icons.barForward },
} as const;

export function BarJumpButton({
  target,
}: {
  target: keyof typeof BAR_JUMPS;
}): ReactNode {
  const { t } = useTranslation();
  const { jumpBar } = usePlayback();
  const { direction, icon } = BAR_JUMPS[target];
  return (
    <TransportButton
      icon={icon}
      label={t(`player.controls.${target}Bar`)}
      caption={t(`player.controls.${target}BarCaption`)}
      onPress={() => jumpBar(direction)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.xs,
  },
  button: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
});
