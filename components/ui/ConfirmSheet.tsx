import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { SheetFrame } from "./SheetFrame";
import { Text } from "./Text";

type ConfirmSheetProps = {
  title: string;
  overline?: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  /** The caller unmounts the sheet when its action has succeeded. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  children,
  ...props
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetFrame
      {...props}
      footer={
        <>
          {error ? <Banner message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="outline"
            onPress={props.onClose}
          />
        </>
      }
    >
      {body ? <Text color="textSecondary">{body}</Text> : null}
      {children}
    </SheetFrame>
  );
}

export function DiscardSheet(
  props: Pick<ConfirmSheetProps, "onConfirm" | "onClose">,
): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("common.discard.title")}
      body={t("common.discard.body")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.keep")}
      isDestructive
      {...props}
    />
  );
}
