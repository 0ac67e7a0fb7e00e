import { isSameMonth } from "date-fns/isSameMonth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { CrewEvent } from "@/lib/crew/crew-types";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { DAY_FORMAT, getEventTone, TIME_FORMAT } from "./event-style";
import { listStyles } from "./list-styles";

function DateTile({ event }: { event: CrewEvent }): ReactNode {
  const { formatDate } = useFormatters();
  const tone = getEventTone(useTheme(), event);
  return (
    <View style={[styles.tile, { backgroundColor: tone.tint }]}>
      <Text
        variant="overline"
        isCentered
        isCompact
        allowFontScaling={false}
        style={[
          styles.weekday,
          { backgroundColor: tone.solid, color: tone.onSolid },
        ]}
      >
        {formatDate(event.startsAt, { weekday: "short" })}
      </Text>
      <Text
        variant="title"
        isCentered
        allowFontScaling={false}
        style={[styles.day, { color: tone.onTint }]}
      >
        {new Date(event.startsAt).getDate()}
      </Text>
    </View>
  );
}

type EventRowProps = {
  event: CrewEvent;
  isNext?: boolean;
  onOpen: (eventId: string) => void;
};

export function EventRow({ event, isNext, onOpen }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatDay } = useFormatters();
  const { title, startsAt, place } = event;
  const detail = [
    isNext && t("crew.calendar.nextUp"),
    // The tile has no room for a month.
    !isSameMonth(startsAt, new Date()) && formatDay(startsAt),
    formatDate(startsAt, TIME_FORMAT),
    place,
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <Card style={listStyles.item}>
      <Touchable
        label={[title, formatDate(startsAt, DAY_FORMAT), detail].join(", ")}
        feedback="dim"
        onPress={() => onOpen(event.id)}
        style={styles.row}
      >
        <DateTile event={event} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        </View>
        <Icon
          symbol={icons.chevronRight}
          size={20}
          color={colors.textSecondary}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  tile: { width: 46, overflow: "hidden", borderRadius: radius.input },
  weekday: { paddingVertical: spacing.xxs, letterSpacing: 0.3 },
  day: { paddingVertical: 3 },
});
