import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useJoinByCode } from "@/lib/crew/use-join-by-code";
import { spacing } from "@/lib/theme/tokens";

type InviteCodeFormProps = { autoFocus?: boolean; onJoined?: () => void };

export function InviteCodeForm({
  autoFocus,
  onJoined,
}: InviteCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { joinCrew, isPending, error, clearError } = useJoinByCode(onJoined);
  return (
    <TextField
      label={t("crew.join.label")}
      placeholder={t("crew.join.placeholder")}
      hint={t("crew.join.hint")}
      error={error}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        clearError();
      }}
      autoFocus={autoFocus}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="join"
      onSubmitEditing={() => joinCrew(text)}
      trailing={
        <Button
          label={t("crew.join.submit")}
          variant="tonal"
          isSmall
          isLoading={isPending}
          onPress={() => joinCrew(text)}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
