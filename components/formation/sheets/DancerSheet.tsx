import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { DANCER_TONE_NAMES } from "@/lib/formation/dancer-colors";
import { removeDancer, updateDancer } from "@/lib/formation/dancer-edits";
import {
  MAX_DANCER_LABEL_LENGTH,
  MIN_DANCER_COUNT,
  type Dancer,
} from "@/lib/formation/formation";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { useTheme } from "@/lib/theme/theme";
import { countCharacters } from "@/lib/ui/text";

import { BadgeChoice, BadgeChoiceGroup } from "./BadgeChoice";

type DancerSheetProps = {
  dancers: Dancer[];
  dancer: Dancer;
  onClose: () => void;
};

export function DancerSheet({
  dancers,
  dancer,
  onClose,
}: DancerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { editFormation } = useFormationEditor();
  const [text, setText] = useState(dancer.label);
  const [color, setColor] = useState(dancer.color);
  const label = text.trim().normalize();
  const isValid =
    label !== "" && countCharacters(label) <= MAX_DANCER_LABEL_LENGTH;
  const isChanged = label !== dancer.label || color !== dancer.color;

  function saveDancer(): void {
    if (!isValid) return;
    if (isChanged) {
      editFormation((formation) =>
        updateDancer(formation, { id: dancer.id, label, color }),
      );
    }
    onClose();
  }

  function removeFromFormation(): void {
    editFormation((formation) => removeDancer(formation, dancer.id));
    onClose();
  }

  return (
    <Sheet
      overline={t("player.formation")}
      title={t("formation.stage.dancer", { label: dancer.label })}
      hasUnsavedChanges={isChanged}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          disabled={!isValid}
          onPress={saveDancer}
        />
      }
    >
      <TextField
        label={t("formation.dancers.label")}
        hint={t("formation.dancers.labelHint")}
        value={text}
        onChangeText={setText}
        characterLimit={MAX_DANCER_LABEL_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={saveDancer}
      />
      <Text variant="bodySmallStrong">{t("formation.dancers.color")}</Text>
      <BadgeChoiceGroup role="radiogroup">
        {DANCER_TONE_NAMES.map((toneName) => {
          const { solid } = tones[toneName];
          return (
            <BadgeChoice
              key={toneName}
              label={t(`formation.colors.${toneName}`)}
              role="radio"
              dancer={{ label: isValid ? label : "", color: solid }}
              isChosen={solid === color}
              onPress={() => setColor(solid)}
            />
          );
        })}
      </BadgeChoiceGroup>
      {dancers.length > MIN_DANCER_COUNT && (
        <Button
          label={t("formation.dancers.remove")}
          variant="dangerText"
          isSmall
          onPress={removeFromFormation}
        />
      )}
    </Sheet>
  );
}
