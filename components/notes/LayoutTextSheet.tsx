import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { spacing } from "@/lib/theme/tokens";
import { countCharacters } from "@/lib/ui/text";

type LayoutTextSheetProps = {
  title: string;
  overline: string;
  label: string;
  placeholder?: string;
  savedText: string;
  characterLimit: number;
  isMultiline?: boolean;
  /** Each saves with one tap. */
  suggestions?: string[];
  /** Empty text removes the saved one. Returns whether it was saved; if not, the sheet stays open. */
  onSave: (text: string) => boolean;
  onClose: () => void;
};

/** Edits an optional text of the song's layout: a memo or a phrase name. */
export function LayoutTextSheet({
  label,
  placeholder,
  savedText,
  characterLimit,
  isMultiline,
  suggestions,
  onSave,
  ...props
}: LayoutTextSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(savedText);
  const trimmedText = text.trim();

  function saveText(newText: string): void {
    if (countCharacters(newText) <= characterLimit && onSave(newText))
      props.onClose();
  }

  const footer = (
    <View style={styles.row}>
      {savedText !== "" && (
        <Button
          label={t("common.delete")}
          variant="dangerText"
          onPress={() => saveText("")}
        />
      )}
      <Button
        label={t("common.save")}
        disabled={countCharacters(trimmedText) > characterLimit}
        onPress={() => saveText(trimmedText)}
        style={styles.saveButton}
      />
    </View>
  );
  return (
    <Sheet
      {...props}
      hasUnsavedChanges={trimmedText !== savedText.trim()}
      footer={footer}
    >
      <TextField
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        characterLimit={characterLimit}
        multiline={isMultiline}
        autoFocus={!suggestions}
        onSubmitEditing={isMultiline ? undefined : () => saveText(trimmedText)}
      />
      {suggestions && (
        <View style={styles.row}>
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion}
              label={suggestion}
              variant="tonal"
              isSmall
              onPress={() => saveText(suggestion)}
              style={styles.suggestion}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  saveButton: { flexGrow: 1 },
  suggestion: { flexGrow: 1, minWidth: "30%" },
});
