import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { accountAtom } from "@/lib/account/account";
import { signInRequestAtom } from "@/lib/account/use-require-account";
import { useResumeRequest } from "@/lib/account/use-resume-request";
import { icons } from "@/lib/theme/icons";
import type { Tutorial } from "@/lib/tutorial/tutorial";

import { CodeStep } from "./CodeStep";
import { HandleStep } from "./HandleStep";
import { LegalLinks } from "./LegalLinks";
import { SignInCard } from "./SignInCard";
import { SignInForm } from "./SignInForm";

const TUTORIAL: Tutorial = {
  id: "signIn",
  nameKey: "account.signIn.title",
  steps: [
    {
      target: "signIn.form",
      icon: icons.mail,
      titleKey: "account.signIn.tutorialTitle",
      bodyKey: "account.signIn.tutorialBody",
    },
  ],
};

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const request = useResumeRequest(signInRequestAtom, Boolean(account?.handle));
  return (
    <Screen
      header={
        <ScreenHeader title={t("account.signIn.title")} tutorial={TUTORIAL} />
      }
    >
      {account && !account.handle && <HandleStep />}
      {!account && <CredentialSteps initialEmail={request?.email} />}
      <LegalLinks />
    </Screen>
  );
}

function CredentialSteps({
  initialEmail = "",
}: {
  initialEmail?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const [isCodeSent, setIsCodeSent] = useState(initialEmail !== "");
  if (isCodeSent) {
    return (
      <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
    );
  }
  return (
    <SignInCard
      icon={icons.signIn}
      title={t("account.signIn.heading")}
      body={t("account.signIn.body")}
    >
      <SignInForm
        initialEmail={email}
        targetName="signIn.form"
        onCodeSent={(sentEmail) => {
          setEmail(sentEmail);
          setIsCodeSent(true);
        }}
      />
    </SignInCard>
  );
}
