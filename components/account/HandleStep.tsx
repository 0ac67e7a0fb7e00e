import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { useUpdateHandle } from "@/lib/account/account-queries";
import { icons } from "@/lib/theme/icons";

import { HandleField } from "./HandleField";
import { SignInCard } from "./SignInCard";

export function HandleStep(): ReactNode {
  const { t } = useTranslation();
  const [handle, setHandle] = useState("");
  const update = useUpdateHandle();
  const saveHandle = (): void => update.mutate(handle);
  return (
    <SignInCard
      icon={icons.crew}
      title={t("account.handle.title")}
      body={t("account.handle.body")}
    >
      <TutorialTarget name="signIn.form">
        <HandleField
          handle={handle}
          update={update}
          onChange={setHandle}
          onSubmit={saveHandle}
        />
      </TutorialTarget>
      <Button
        label={t("account.handle.continue")}
        isLoading={update.isPending}
        onPress={saveHandle}
      />
    </SignInCard>
  );
}
