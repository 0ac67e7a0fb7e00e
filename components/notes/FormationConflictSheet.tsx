import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { FormationChoice } from "@/lib/notes/loaded-slot";
import { icons } from "@/lib/theme/icons";

type FormationConflictSheetProps = {
  slotName: string;
  onChoose: (choice: FormationChoice) => void;
  onClose: () => void;
};

export function FormationConflictSheet({
  slotName,
  onChoose,
  onClose,
}: FormationConflictSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("notes.formationPrompt.title")}
      overline={slotName}
      onClose={onClose}
    >
      <Text color="textSecondary">{t("notes.formationPrompt.body")}</Text>
      <ListCard>
        <ListRow
          title={t("notes.formationPrompt.keep")}
          subtitle={t("notes.formationPrompt.keepHint")}
          icon={icons.check}
          tint="teal"
          onPress={() => onChoose("keep")}
        />
        <ListRow
          title={t("notes.formationPrompt.replace")}
          subtitle={t("notes.formationPrompt.replaceHint")}
          icon={icons.swap}
          tint="amber"
          onPress={() => onChoose("replace")}
        />
      </ListCard>
    </Sheet>
  );
}
