import { useState, type ReactNode } from "react";

import { DiscardSheet } from "./ConfirmSheet";
import { SheetFrame, type SheetFrameProps } from "./SheetFrame";

type SheetProps = Omit<SheetFrameProps, "onDismissAttempt"> & {
  /** Asks before a dismissal discards them. */
  hasUnsavedChanges?: boolean;
};

export function Sheet({ hasUnsavedChanges, ...props }: SheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SheetFrame
        {...props}
        onDismissAttempt={
          hasUnsavedChanges ? () => setIsConfirming(true) : undefined
        }
      />
      {isConfirming && (
        <DiscardSheet
          onConfirm={props.onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
