import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmRequestSheet } from "@/components/moderation/ConfirmRequestSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { accountAtom } from "@/lib/account/account";
import type { Crew, CrewEvent } from "@/lib/crew/crew-types";
import { useDeleteEvent, useShareEvent } from "@/lib/crew/event-queries";
import {
  useCrewErrorMessage,
  useRequireConnection,
} from "@/lib/crew/use-crew-actions";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";

import { DAY_FORMAT, TIME_FORMAT } from "./event-style";
import { EventFormSheet } from "./EventFormSheet";

type EventSheetProps = { crew: Crew; event: CrewEvent; onClose: () => void };

function EventFacts({ event }: { event: CrewEvent }): ReactNode {
  const { formatDate } = useFormatters();
  const { startsAt, place } = event;
  return (
    <ListCard>
      <ListRow
        title={formatDate(startsAt, { ...DAY_FORMAT, year: "numeric" })}
        subtitle={formatDate(startsAt, {
          ...TIME_FORMAT,
          timeZoneName: "short",
        })}
        icon={icons.calendar}
        tint="red"
      />
      {place ? (
        <ListRow title={place} icon={icons.location} tint="teal" />
      ) : null}
    </ListCard>
  );
}

function DeleteEventSheet({
  crew,
  event,
  onClose,
}: EventSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmRequestSheet
      title={t("crew.event.deleteTitle")}
      overline={event.title}
      body={t("crew.event.deleteBody")}
      confirmLabel={t("crew.event.delete")}
      successMessage={t("crew.event.deleted")}
      mutation={useDeleteEvent(crew.id, event.id)}
      onClose={onClose}
    />
  );
}

export function EventSheet(props: EventSheetProps): ReactNode {
  const { crew, event, onClose } = props;
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const share = useShareEvent(crew.id, event.id);
  const errorMessage = useCrewErrorMessage()(share.error);
  const isCreator = useAtomValue(accountAtom)?.id === event.creatorId;
  const [step, setStep] = useState<"details" | "edit" | "delete">("details");

  if (step === "delete") return <DeleteEventSheet {...props} />;
  if (step === "edit") {
    return (
      <EventFormSheet {...props} initialStart={new Date(event.startsAt)} />
    );
  }
  return (
    <Sheet
      title={event.title}
      overline={crew.name}
      onClose={onClose}
      footer={
        <>
          {errorMessage ? <Banner message={errorMessage} /> : null}
          <Button
            label={t("crew.event.share")}
            icon={icons.share}
            isLoading={share.isPending}
            onPress={() => share.mutate()}
          />
        </>
      }
    >
      <EventFacts event={event} />
      {(isCreator || crew.role === "owner") && (
        <ListCard>
          <ListRow
            title={t("crew.event.edit")}
            icon={icons.edit}
            onPress={() => requireConnection(() => setStep("edit"))}
          />
          <ListRow
            title={t("crew.event.delete")}
            icon={icons.delete}
            tint="danger"
            onPress={() => requireConnection(() => setStep("delete"))}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
