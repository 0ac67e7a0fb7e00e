import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useRemovePasskey, type Passkey } from "@/lib/account/passkey-queries";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { FULL_DATE_FORMAT } from "@/lib/i18n/date-formats";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useRemovePasskey();
  const name = passkey.name ?? t("account.passkeys.defaultName");
  const date = formatDate(
    passkey.lastUsedAt ?? passkey.createdAt,
    FULL_DATE_FORMAT,
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={t(
          passkey.lastUsedAt
            ? "account.passkeys.lastUsed"
            : "account.passkeys.added",
          { date },
        )}
        icon={icons.passkey}
        tint="teal"
        trailing={
          <IconButton
            label={t("account.passkeys.removeLabel", { name })}
            icon={icons.delete}
            variant="dangerText"
            onPress={() => {
              reset();
              setIsConfirming(true);
            }}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          overline={name}
          title={t("account.passkeys.removeTitle")}
          body={t("account.passkeys.removeBody")}
          confirmLabel={t("account.passkeys.remove")}
          isDestructive
          isLoading={isPending}
          error={error ? getErrorMessage(error) : undefined}
          onConfirm={() => mutate(passkey.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
