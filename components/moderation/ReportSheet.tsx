import { useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useErrorMessage } from "@/lib/api/use-error-message";
import {
  useReport,
  type ReportReason,
  type ReportTarget,
} from "@/lib/moderation/report-queries";
import { toastAtom } from "@/lib/ui/toast";

const REASONS: ReportReason[] = ["spam", "abuse", "other"];

type ReportSheetProps = {
  target: ReportTarget;
  title: string;
  onClose: () => void;
};

export function ReportSheet({
  target,
  title,
  onClose,
}: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useSetAtom(toastAtom);
  const report = useReport(target);
  const [selectedReason, setSelectedReason] = useState<ReportReason>();

  function finishReport(): void {
    showToast({ message: t("crew.report.sent") });
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {report.error && <Banner message={getErrorMessage(report.error)} />}
          <Button
            label={t("crew.report.send")}
            disabled={!selectedReason}
            isLoading={report.isPending}
            onPress={() =>
              selectedReason &&
              report.mutate(selectedReason, { onSuccess: finishReport })
            }
          />
        </>
      }
    >
      <Text color="textSecondary">{t("crew.report.body")}</Text>
      <ListCard role="radiogroup" aria-label={t("crew.report.reason")}>
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={t(`crew.report.reasons.${reason}`)}
            subtitle={t(`crew.report.reasonHints.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
