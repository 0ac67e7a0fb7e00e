import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { useUpdateHandle } from "@/lib/account/account-queries";

import { HandleField } from "./HandleField";

type HandleSheetProps = { initialHandle: string; onClose: () => void };

export function HandleSheet({
  initialHandle,
  onClose,
}: HandleSheetProps): ReactNode {
  const { t } = useTranslation();
  const [handle, setHandle] = useState(initialHandle);
  const update = useUpdateHandle();
  const saveHandle = (): void => update.mutate(handle, { onSuccess: onClose });
  return (
    <Sheet
      title={t("account.handle.title")}
      hasUnsavedChanges={handle !== initialHandle}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          isLoading={update.isPending}
          onPress={saveHandle}
        />
      }
    >
      <HandleField
        handle={handle}
        update={update}
        onChange={setHandle}
        onSubmit={saveHandle}
      />
    </Sheet>
  );
}
