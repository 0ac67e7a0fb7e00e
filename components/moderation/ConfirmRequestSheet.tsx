import type { UseMutationResult } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import type { ComponentProps, ReactNode } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useCrewErrorMessage } from "@/lib/crew/use-crew-actions";
import { toastAtom } from "@/lib/ui/toast";

type ConfirmRequestSheetProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  "isLoading" | "error" | "onConfirm"
> & {
  mutation: UseMutationResult<unknown, Error, void>;
  successMessage: string;
};

/** Runs `mutation` once the user confirms. It closes on success, and shows a failure. */
export function ConfirmRequestSheet({
  mutation,
  successMessage,
  ...props
}: ConfirmRequestSheetProps): ReactNode {
  const showToast = useSetAtom(toastAtom);
  const getErrorMessage = useCrewErrorMessage();

  function finishRequest(): void {
    showToast({ message: successMessage });
    props.onClose();
  }

  return (
    <ConfirmSheet
      isDestructive
      {...props}
      isLoading={mutation.isPending}
      error={getErrorMessage(mutation.error)}
      // Unlike `mutate`'s callbacks, the promise also settles after the result has unmounted
      // this sheet. A rejection is shown through `mutation.error`.
      onConfirm={() =>
        void mutation.mutateAsync().then(finishRequest, () => {})
      }
    />
  );
}
