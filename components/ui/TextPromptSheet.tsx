import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { countCharacters } from "@/lib/ui/text";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { TextField } from "./TextField";

type TextPromptSheetProps = {
  title: string;
  overline?: string;
  label: string;
  placeholder?: string;
  initialText?: string;
  characterLimit: number;
  submitLabel?: string;
  isLoading?: boolean;
  error?: string;
  /** Receives trimmed, non-empty text. The caller unmounts the sheet once it is saved. */
  onSubmit: (text: string) => void;
  onClose: () => void;
};

/** Asks for one line of text, such as a name. */
export function TextPromptSheet({
  label,
  placeholder,
  initialText = "",
  characterLimit,
  submitLabel,
  isLoading,
  error,
  onSubmit,
  ...props
}: TextPromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const isValid =
    trimmedText !== "" && countCharacters(trimmedText) <= characterLimit;

  function submitText(): void {
    if (isValid && !isLoading) onSubmit(trimmedText);
  }

  return (
    <Sheet
      {...props}
      hasUnsavedChanges={trimmedText !== initialText}
      footer={
        <Button
          label={submitLabel ?? t("common.save")}
          disabled={!isValid}
          isLoading={isLoading}
          onPress={submitText}
        />
      }
    >
      <TextField
        label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        characterLimit={characterLimit}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
