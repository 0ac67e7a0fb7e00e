import { useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import type { Crew, CrewEvent } from "@/lib/crew/crew-types";
import {
  MAX_EVENT_PLACE_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  useSaveEvent,
} from "@/lib/crew/event-queries";
import { useCrewErrorMessage } from "@/lib/crew/use-crew-actions";
import { countCharacters } from "@/lib/ui/text";
import { toastAtom } from "@/lib/ui/toast";

import { StartField } from "./StartField";

type EventFormSheetProps = {
  crew: Crew;
  /** Undefined to add an event. */
  event?: CrewEvent;
  initialStart: Date;
  onSaved?: (event: CrewEvent) => void;
  onClose: () => void;
};

export function EventFormSheet({
  crew,
  event,
  initialStart,
  onSaved,
  onClose,
}: EventFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useSetAtom(toastAtom);
  const { mutate, isPending, error } = useSaveEvent(crew.id, event?.id);
  const errorMessage = useCrewErrorMessage()(error);
  const [initialValues] = useState({
    title: event?.title ?? "",
    place: event?.place ?? "",
    start: initialStart,
  });
  const [values, setValues] = useState(initialValues);
  const title = values.title.trim();
  const place = values.place.trim();
  const isValid =
    title !== "" &&
    countCharacters(title) <= MAX_EVENT_TITLE_LENGTH &&
    countCharacters(place) <= MAX_EVENT_PLACE_LENGTH;
  const updateValues = (changes: Partial<typeof values>): void =>
    setValues((current) => ({ ...current, ...changes }));

  function finishSave(savedEvent: CrewEvent): void {
    showToast({ message: t("crew.event.saved") });
    onSaved?.(savedEvent);
    onClose();
  }

  function saveEvent(): void {
    const body = { title, place, startsAt: values.start.toISOString() };
    mutate(body, { onSuccess: finishSave });
  }

  return (
    <Sheet
      title={t(event ? "crew.event.edit" : "crew.event.add")}
      overline={crew.name}
      hasUnsavedChanges={
        JSON.stringify(values) !== JSON.stringify(initialValues)
      }
      onClose={onClose}
      footer={
        <>
          {errorMessage ? <Banner message={errorMessage} /> : null}
          <Button
            label={t("common.save")}
            disabled={!isValid}
            isLoading={isPending}
            onPress={saveEvent}
          />
        </>
      }
    >
      <TextField
        label={t("crew.event.title")}
        placeholder={t("crew.event.titlePlaceholder")}
        characterLimit={MAX_EVENT_TITLE_LENGTH}
        value={values.title}
        onChangeText={(text) => updateValues({ title: text })}
      />
      <TextField
        label={t("crew.event.place")}
        placeholder={t("crew.event.placePlaceholder")}
        characterLimit={MAX_EVENT_PLACE_LENGTH}
        value={values.place}
        onChangeText={(text) => updateValues({ place: text })}
      />
      <StartField
        value={values.start}
        onChange={(start) => updateValues({ start })}
      />
    </Sheet>
  );
}
