import { FlashList } from "@shopify/flash-list";
import { isSameMonth } from "date-fns/isSameMonth";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import {
  getAgendaEvents,
  getDefaultStart,
  revealEvent,
  type CalendarSelection,
} from "@/lib/crew/calendar";
import type { Crew } from "@/lib/crew/crew-types";
import { useEvents } from "@/lib/crew/event-queries";
import { useRequireConnection } from "@/lib/crew/use-crew-actions";
import { useNow } from "@/lib/crew/use-now";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";

import { DAY_FORMAT, MONTH_FORMAT } from "./event-style";
import { EventFormSheet } from "./EventFormSheet";
import { EventRow } from "./EventRow";
import { EventSheet } from "./EventSheet";
import { listStyles } from "./list-styles";
import { MonthCard } from "./MonthCard";
import { QueryStateCard } from "./QueryStateCard";
import { SectionActionHeader } from "./SectionActionHeader";

function useAgendaTitle({ month, day }: CalendarSelection, now: Date): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (day) return formatDate(day, DAY_FORMAT);
  if (isSameMonth(month, now)) return t("crew.calendar.comingUp");
  return formatDate(month, MONTH_FORMAT);
}

function EmptyAgenda(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        title={t("crew.calendar.emptyTitle")}
        subtitle={t("crew.calendar.emptyBody")}
        icon={icons.calendar}
        tint="red"
      />
    </Card>
  );
}

export function CalendarSection({ crew }: { crew: Crew }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const requireConnection = useRequireConnection();
  const [selection, setSelection] = useState<CalendarSelection>({
    month: startOfMonth(now),
    day: null,
  });
  const [isAdding, setIsAdding] = useState(false);
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const query = useEvents(crew.id, selection.month);
  const events = query.data ?? [];
  const openEvent = events.find(({ id }) => id === openEventId);
  const agendaTitle = useAgendaTitle(selection, now);
  return (
    <>
      <FlashList
        data={getAgendaEvents(events, selection, now)}
        renderItem={({ item }) => (
          <EventRow event={item} onOpen={setOpenEventId} />
        )}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <MonthCard
              selection={selection}
              events={events}
              onChange={setSelection}
            />
            <SectionActionHeader
              title={agendaTitle}
              action={{
                label: t("crew.event.add"),
                icon: icons.add,
                onPress: () => requireConnection(() => setIsAdding(true)),
              }}
            />
          </>
        }
        ListEmptyComponent={
          query.data ? <EmptyAgenda /> : <QueryStateCard query={query} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listStyles.content}
      />
      {isAdding && (
        <EventFormSheet
          crew={crew}
          initialStart={getDefaultStart(selection, now)}
          onSaved={(event) => setSelection(revealEvent(selection, event, now))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {openEvent && (
        <EventSheet
          crew={crew}
          event={openEvent}
          onClose={() => setOpenEventId(null)}
        />
      )}
    </>
  );
}
