import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/TextField";
import { hasErrorCode } from "@/lib/api/api-error";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { icons } from "@/lib/theme/icons";

type HandleFieldProps = {
  handle: string;
  update: UseMutationResult<void, Error, string>;
  onChange: (handle: string) => void;
  onSubmit: () => void;
};

export function HandleField({
  handle,
  update,
  onChange,
  onSubmit,
}: HandleFieldProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const rule = t("account.handle.rule");
  const errorMessage = hasErrorCode(update.error, "invalid_request")
    ? rule
    : getErrorMessage(update.error);
  return (
    <TextField
      label={t("account.handle.label")}
      icon={icons.person}
      value={handle}
      onChangeText={(text) => {
        onChange(text);
        if (update.isError) update.reset();
      }}
      hint={rule}
      error={update.isError ? errorMessage : undefined}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      autoFocus
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
