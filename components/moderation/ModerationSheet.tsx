import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { accountAtom } from "@/lib/account/account";
import { useIsOnline } from "@/lib/api/connectivity";
import type { UserSummary } from "@/lib/moderation/block-queries";
import type { ReportTarget } from "@/lib/moderation/report-queries";
import { icons } from "@/lib/theme/icons";

import { BlockSheet } from "./BlockSheet";
import { ReportSheet } from "./ReportSheet";

type ModerationSheetProps = {
  target: ReportTarget;
  author: UserSummary;
  /** Rows above Report and Block. They are the only rows for the user's own content. */
  actions?: ListRowProps[];
  /** Hides Block. */
  isBlocked?: boolean;
  /** For a caller that knows the server is unreachable although the device has a network. */
  isOffline?: boolean;
  onClose: () => void;
};

/** The menu of a post, a member or a community grid. */
export function ModerationSheet({
  target,
  author,
  actions = [],
  isBlocked,
  isOffline,
  onClose,
}: ModerationSheetProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<"menu" | "report" | "block">("menu");
  const isOwn = useAtomValue(accountAtom)?.id === author.id;
  const isDisabled = !useIsOnline() || isOffline;
  const { handle } = author;
  const reportTitle = t(`crew.report.titles.${target.type}`, { handle });

  if (step === "block") return <BlockSheet user={author} onClose={onClose} />;
  if (step === "report") {
    return (
      <ReportSheet target={target} title={reportTitle} onClose={onClose} />
    );
  }
  return (
    <Sheet
      title={`@${handle}`}
      overline={t(`crew.menu.overlines.${target.type}`)}
      onClose={onClose}
    >
      <ListCard>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} />
        ))}
        {!isOwn && (
          <ListRow
            title={reportTitle}
            icon={icons.flag}
            tint="warning"
            disabled={isDisabled}
            onPress={() => setStep("report")}
          />
        )}
        {!isOwn && !isBlocked && (
          <ListRow
            title={t("crew.block.action", { handle })}
            icon={icons.block}
            tint="danger"
            disabled={isDisabled}
            onPress={() => setStep("block")}
          />
        )}
      </ListCard>
      {isDisabled && (
        <Text variant="bodySmall" color="textSecondary" isCentered>
          {t(isOwn ? "crew.offline.refused" : "crew.offline.moderation")}
        </Text>
      )}
    </Sheet>
  );
}
