import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useDeleteAccount } from "@/lib/account/account-queries";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { icons } from "@/lib/theme/icons";
import { toastAtom } from "@/lib/ui/toast";

type DeleteAccountSheetProps = { overline: string; onClose: () => void };

export function DeleteAccountSheet(props: DeleteAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useSetAtom(toastAtom);
  const { mutate, isPending, error } = useDeleteAccount(() =>
    showToast({ message: t("account.delete.done") }),
  );
  return (
    <ConfirmSheet
      {...props}
      title={t("account.delete.title")}
      confirmLabel={t("account.delete.action")}
      cancelLabel={t("account.delete.keep")}
      isDestructive
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate()}
    >
      <ListCard>
        <ListRow
          title={t("account.delete.removedTitle")}
          subtitle={t("account.delete.removedBody")}
          icon={icons.delete}
          tint="danger"
        />
        <ListRow
          title={t("account.delete.keptTitle")}
          subtitle={t("account.delete.keptBody")}
          icon={icons.library}
          tint="teal"
        />
      </ListCard>
      <Text variant="bodySmall" color="textSecondary">
        {t("account.delete.proNote")}
      </Text>
    </ConfirmSheet>
  );
}
