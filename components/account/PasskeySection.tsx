import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useAddPasskey, usePasskeys } from "@/lib/account/passkey-queries";
import { icons } from "@/lib/theme/icons";

import { PasskeyRow } from "./PasskeyRow";
import { RequestErrorBanner } from "./RequestErrorBanner";

export function PasskeySection(): ReactNode {
  const { t } = useTranslation();
  const { data: passkeys, error, isLoading, refetch } = usePasskeys();
  const addPasskey = useAddPasskey();
  return (
    <>
      <SectionHeader title={t("account.passkeys.title")} />
      {isLoading && <ActivityIndicator aria-label={t("common.loading")} />}
      {passkeys && (
        <ListCard>
          {passkeys.length === 0 && (
            <ListRow
              title={t("account.passkeys.emptyTitle")}
              subtitle={t("account.passkeys.emptyBody")}
              icon={icons.passkey}
              tint="neutral"
            />
          )}
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
        </ListCard>
      )}
      {!addPasskey.isError && (
        <RequestErrorBanner error={error} onRetry={() => void refetch()} />
      )}
      <RequestErrorBanner
        error={addPasskey.error}
        deviceErrorMessage={t("account.passkeys.addFailed")}
        onRetry={() => addPasskey.mutate()}
      />
      <TutorialTarget name="account.addPasskey">
        <Button
          label={t("account.passkeys.add")}
          icon={icons.add}
          variant="tonal"
          isLoading={addPasskey.isPending}
          onPress={() => addPasskey.mutate()}
        />
      </TutorialTarget>
    </>
  );
}
