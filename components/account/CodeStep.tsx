import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useRequestCode, useVerifyCode } from "@/lib/account/account-queries";
import { CODE_LENGTH } from "@/lib/account/sign-in-input";
import { icons } from "@/lib/theme/icons";

import { CodeInput } from "./CodeInput";
import { RequestErrorBanner } from "./RequestErrorBanner";
import { SignInCard } from "./SignInCard";

type CodeStepProps = { email: string; onChangeEmail: () => void };

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const verifyCode = useVerifyCode(email);
  const requestCode = useRequestCode();
  const [textBeforeEmail, textAfterEmail] = t("account.code.body", {
    email,
  }).split(email);

  function editCode(newCode: string): void {
    if (newCode === code || verifyCode.isPending) return;
    setCode(newCode);
    requestCode.reset();
    if (newCode.length === CODE_LENGTH) verifyCode.mutate(newCode);
    else verifyCode.reset();
  }

  function resendCode(): void {
    editCode("");
    requestCode.mutate(email);
  }

  return (
    <>
      <SignInCard
        icon={icons.mail}
        title={t("account.code.title")}
        body={
          <>
            {textBeforeEmail}
            <Text variant="bodyStrong">{email}</Text>
            {textAfterEmail}
          </>
        }
      >
        <TutorialTarget name="signIn.form">
          <CodeInput code={code} onChange={editCode} />
        </TutorialTarget>
        <RequestErrorBanner
          error={verifyCode.error}
          onRetry={() => verifyCode.mutate(code)}
        />
        <RequestErrorBanner error={requestCode.error} onRetry={resendCode} />
        {requestCode.isSuccess && (
          <Banner tint="success" message={t("account.code.resent")} />
        )}
        <Button
          label={t("account.signIn.title")}
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
        />
      </SignInCard>
      <View style={styles.links}>
        <Button
          label={t("account.code.changeEmail")}
          variant="text"
          isSmall
          onPress={onChangeEmail}
        />
        <Button
          label={t("account.code.resend")}
          variant="text"
          isSmall
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
