import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextPromptSheet } from "@/components/ui/TextPromptSheet";
import {
  MAX_CREW_NAME_LENGTH,
  useCreateCrew,
  useRenameCrew,
} from "@/lib/crew/crew-queries";
import type { Crew } from "@/lib/crew/crew-types";
import { useCrewErrorMessage } from "@/lib/crew/use-crew-actions";

type CrewNameSheetProps = {
  title: string;
  initialText?: string;
  submitLabel?: string;
  mutation: UseMutationResult<Crew, Error, string>;
  onClose: () => void;
};

function CrewNameSheet({ mutation, ...props }: CrewNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useCrewErrorMessage();
  return (
    <TextPromptSheet
      {...props}
      label={t("crew.create.label")}
      placeholder={t("crew.create.placeholder")}
      characterLimit={MAX_CREW_NAME_LENGTH}
      isLoading={mutation.isPending}
      error={getErrorMessage(mutation.error)}
      onSubmit={(name) => mutation.mutate(name, { onSuccess: props.onClose })}
    />
  );
}

export function CreateCrewSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <CrewNameSheet
      title={t("crew.create.title")}
      submitLabel={t("crew.create.submit")}
      mutation={useCreateCrew()}
      onClose={onClose}
    />
  );
}

export function RenameCrewSheet({
  crew,
  onClose,
}: {
  crew: Crew;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <CrewNameSheet
      title={t("crew.settings.rename.action")}
      initialText={crew.name}
      mutation={useRenameCrew(crew.id)}
      onClose={onClose}
    />
  );
}
