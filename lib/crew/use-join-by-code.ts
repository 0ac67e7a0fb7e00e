import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRequireAccount } from "@/lib/account/use-require-account";
import { toastAtom } from "@/lib/ui/toast";

import { useJoinCrew } from "./crew-queries";
import { findInviteCodeProblem, normalizeInviteCode } from "./invite-code";
import { useCrewErrorMessage } from "./use-crew-actions";

type JoinByCode = {
  /** Takes a code as typed, or an invite link. Asks for sign-in first if necessary. */
  joinCrew: (text: string) => void;
  isPending: boolean;
  error: string | undefined;
  clearError: () => void;
};

export function useJoinByCode(onJoined?: () => void): JoinByCode {
  const { t } = useTranslation();
  const requireAccount = useRequireAccount();
  const getErrorMessage = useCrewErrorMessage();
  const showToast = useSetAtom(toastAtom);
  const { mutateAsync, isPending } = useJoinCrew();
  const [error, setError] = useState<string>();

  function sendCode(code: string): void {
    setError(undefined);
    mutateAsync(code).then(
      ({ name }) => {
        showToast({ message: t("crew.join.done", { name }) });
        onJoined?.();
      },
      (requestError) => setError(getErrorMessage(requestError)),
    );
  }

  function joinCrew(text: string): void {
    const code = normalizeInviteCode(text);
    const problem = findInviteCodeProblem(code);
    if (problem) setError(t(`crew.join.problems.${problem}`));
    else requireAccount(() => sendCode(code));
  }

  return { joinCrew, isPending, error, clearError: () => setError(undefined) };
}
