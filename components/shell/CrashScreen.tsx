import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";
import { StateCard } from "@/components/ui/StateCard";
import { Text } from "@/components/ui/Text";
import { icons } from "@/lib/theme/icons";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateCard
        icon={icons.steps}
        tint="red"
        title={t("common.crash.title")}
        body={t("common.crash.body")}
        onRetry={retry}
      />
      <Text variant="caption" color="textSecondary" isCentered selectable>
        {error.message}
      </Text>
    </Screen>
  );
}
