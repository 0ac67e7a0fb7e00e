import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StateCard } from "@/components/ui/StateCard";
import { icons } from "@/lib/theme/icons";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title="Conteo" leading="logo" />}>
      <StateCard
        icon={icons.link}
        tint="violet"
        title={t("common.notFound.title")}
        body={t("common.notFound.body")}
      >
        <Button
          label={t("common.notFound.action")}
          onPress={() => router.dismissTo("/")}
        />
      </StateCard>
    </Screen>
  );
}
