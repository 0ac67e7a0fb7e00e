import { addMonths } from "date-fns/addMonths";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { useCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import {
  getMonthWeeks,
  groupEventsByDay,
  type CalendarSelection,
} from "@/lib/crew/calendar";
import type { CrewEvent } from "@/lib/crew/crew-types";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { DayCell } from "./DayCell";
import { MONTH_FORMAT } from "./event-style";
import { listStyles } from "./list-styles";

type MonthCardProps = {
  selection: CalendarSelection;
  events: CrewEvent[];
  onChange: (selection: CalendarSelection) => void;
};

export function MonthCard({
  selection: { month, day: selectedDay },
  events,
  onChange,
}: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const weeks = getMonthWeeks(month, useCalendars()[0].firstWeekday);
  const eventsByDay = groupEventsByDay(events, month);
  const shiftMonth = (monthCount: number): void =>
    onChange({ month: addMonths(month, monthCount), day: null });

  function renderDay(day: Date): ReactNode {
    if (!isSameMonth(day, month)) return null;
    const isSelected = selectedDay !== null && isSameDay(day, selectedDay);
    return (
      <DayCell
        day={day}
        events={eventsByDay.get(day.getDate()) ?? []}
        isSelected={isSelected}
        onPress={() => onChange({ month, day: isSelected ? null : day })}
      />
    );
  }

  return (
    <Card style={[listStyles.item, styles.card]}>
      <View style={styles.row}>
        <Text
          role="heading"
          aria-live="polite"
          variant="headline"
          style={styles.title}
        >
          {formatDate(month, MONTH_FORMAT)}
        </Text>
        <IconButton
          label={t("crew.calendar.previousMonth")}
          icon={icons.chevronLeft}
          variant="text"
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          label={t("crew.calendar.nextMonth")}
          icon={icons.chevronRight}
          variant="text"
          onPress={() => shiftMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weeks[0].map((day) => (
          <Text
            key={day.getDay()}
            variant="label"
            color="textSecondary"
            isCentered
            isCompact
            style={styles.column}
          >
            {formatDate(day, { weekday: "narrow" })}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day) => (
            <View key={day.getDay()} style={styles.column}>
              {renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingLeft: 10 },
  weekdays: { paddingVertical: 6 },
  column: { flex: 1 },
});
