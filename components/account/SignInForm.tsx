import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useRequestCode } from "@/lib/account/account-queries";
import { usePasskeySignIn } from "@/lib/account/passkey-queries";
import { hasErrorCode } from "@/lib/api/api-error";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { RequestErrorBanner } from "./RequestErrorBanner";

type SignInFormProps = {
  initialEmail?: string;
  /** The name of the form's `TutorialTarget`. */
  targetName: string;
  onCodeSent: (email: string) => void;
};

export function SignInForm({
  initialEmail = "",
  targetName,
  onCodeSent,
}: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const requestCode = useRequestCode();
  const isEmailInvalid = hasErrorCode(requestCode.error, "invalid_request");

  function sendCode(): void {
    if (!requestCode.isPending)
      requestCode.mutate(email, { onSuccess: onCodeSent });
  }

  return (
    <TutorialTarget name={targetName} style={styles.form}>
      <TextField
        label={t("account.email")}
        placeholder={t("account.signIn.emailPlaceholder")}
        icon={icons.mail}
        value={email}
        onChangeText={(text) => {
          setEmail(text);
          if (requestCode.isError) requestCode.reset();
        }}
        error={isEmailInvalid ? t("account.signIn.emailInvalid") : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={sendCode}
      />
      {!isEmailInvalid && (
        <RequestErrorBanner error={requestCode.error} onRetry={sendCode} />
      )}
      <Button
        label={t("account.signIn.sendCode")}
        isLoading={requestCode.isPending}
        onPress={sendCode}
      />
      <PasskeySignInButton />
    </TutorialTarget>
  );
}

function PasskeySignInButton(): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = usePasskeySignIn();

  function signIn(): void {
    Keyboard.dismiss();
    mutate();
  }

  return (
    <>
      <Button
        label={t("account.signIn.usePasskey")}
        icon={icons.passkey}
        variant="outline"
        isLoading={isPending}
        onPress={signIn}
      />
      <RequestErrorBanner
        error={error}
        deviceErrorMessage={t("account.signIn.noPasskey")}
        onRetry={signIn}
      />
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
});
