import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { StateCard } from "@/components/ui/StateCard";
import { getUpcomingEvents } from "@/lib/crew/calendar";
import type { Crew } from "@/lib/crew/crew-types";
import { useEvents } from "@/lib/crew/event-queries";
import { useNow } from "@/lib/crew/use-now";
import { icons } from "@/lib/theme/icons";

import { EventRow } from "./EventRow";
import { EventSheet } from "./EventSheet";
import { PostFeed } from "./PostFeed";

function NextEvent({ crew }: { crew: Crew }): ReactNode {
  const now = useNow();
  const events = useEvents(crew.id, now).data ?? [];
  const nextEvent = getUpcomingEvents(events, now).at(0);
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  const openEvent = events.find(({ id }) => id === openEventId);
  return (
    <>
      {nextEvent && (
        <EventRow event={nextEvent} isNext onOpen={setOpenEventId} />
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

type BoardSectionProps = { crew: Crew; onInvite: () => void };

export function BoardSection({ crew, onInvite }: BoardSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PostFeed
      crew={crew}
      header={<NextEvent crew={crew} />}
      emptyState={
        <StateCard
          title={t("crew.board.emptyTitle")}
          body={t("crew.board.emptyBody")}
          icon={icons.memo}
          tint="violet"
        >
          {crew.memberCount === 1 && (
            <Button
              label={t("crew.board.invite")}
              icon={icons.invite}
              variant="tonal"
              onPress={onInvite}
            />
          )}
        </StateCard>
      }
    />
  );
}
