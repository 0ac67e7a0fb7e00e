import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { useAcceptRules } from "@/lib/moderation/rules-queries";
import { icons } from "@/lib/theme/icons";
import { useOpenSitePage } from "@/lib/ui/use-open-site-page";

const RULES = [
  { id: "respect", icon: icons.crew, tint: "violet" },
  { id: "topic", icon: icons.music, tint: "teal" },
  { id: "report", icon: icons.flag, tint: "amber" },
] as const;

type RulesSheetProps = { onAccepted: () => void; onClose: () => void };

/** Shown once, before the user first shares anything. */
export function RulesSheet({
  onAccepted,
  onClose,
}: RulesSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const openSitePage = useOpenSitePage();
  const { mutate, isPending, error } = useAcceptRules();
  return (
    <ConfirmSheet
      title={t("crew.rules.title")}
      overline={t("crew.rules.overline")}
      confirmLabel={t("crew.rules.accept")}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: onAccepted })}
      onClose={onClose}
    >
      <ListCard>
        {RULES.map(({ id, icon, tint }) => (
          <ListRow
            key={id}
            title={t(`crew.rules.titles.${id}`)}
            subtitle={t(`crew.rules.bodies.${id}`)}
            icon={icon}
            tint={tint}
          />
        ))}
        <ListRow
          title={t("crew.rules.readAll")}
          icon={icons.terms}
          trailingIcon={icons.external}
          onPress={() => openSitePage("rules")}
        />
      </ListCard>
    </ConfirmSheet>
  );
}
