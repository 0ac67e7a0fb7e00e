import { isPast } from "date-fns/isPast";
import { isToday } from "date-fns/isToday";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { CrewEvent } from "@/lib/crew/crew-types";
import { useFormatters } from "@/lib/i18n/formatters";
import { useTheme, type Theme } from "@/lib/theme/theme";
import { radius, sizes } from "@/lib/theme/tokens";

import { DAY_FORMAT, getEventTone } from "./event-style";

type DayCellProps = {
  day: Date;
  events: CrewEvent[];
  isSelected: boolean;
  onPress: () => void;
};

function getDayColors(
  theme: Theme,
  { day, events, isSelected }: DayCellProps,
): { color: string; backgroundColor?: string } {
  const { colors } = theme;
  if (events.length > 0) {
    const tone = getEventTone(theme, events[0]);
    return isSelected
      ? { color: tone.onSolid, backgroundColor: tone.solid }
      : { color: tone.onTint, backgroundColor: tone.tint };
  }
  if (isSelected) {
    return { color: colors.onPrimary, backgroundColor: colors.primary };
  }
  if (isToday(day)) return { color: colors.primary };
  return { color: isPast(day) ? colors.textSecondary : colors.textPrimary };
}

export function DayCell(props: DayCellProps): ReactNode {
  const { day, events, isSelected, onPress } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const theme = useTheme();
  const { color, backgroundColor } = getDayColors(theme, props);
  const borderColor = isToday(day) ? theme.colors.primary : "transparent";
  const label = [
    isToday(day) && t("common.today"),
    formatDate(day, DAY_FORMAT),
    events.length > 0 &&
      t("crew.calendar.eventCount", { count: events.length }),
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, { backgroundColor, borderColor }]}>
        <Text
          variant={backgroundColor || isToday(day) ? "bodyStrong" : "body"}
          isCompact
          style={{ color }}
        >
          {day.getDate()}
        </Text>
        {events.length > 0 && (
          <View style={[styles.dot, { backgroundColor: color }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  cell: {
    width: 38,
    height: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
    borderWidth: 2,
  },
  dot: {
    position: "absolute",
    bottom: 1,
    width: 5,
    height: 5,
    borderRadius: radius.full,
  },
});
