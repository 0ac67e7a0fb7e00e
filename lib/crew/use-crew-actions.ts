import { setStringAsync } from "expo-clipboard";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/lib/api/api-error";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { NoteError } from "@/lib/notes/note-file";
import { toastAtom } from "@/lib/ui/toast";

import { useIsCrewOffline } from "./crew-queries";

/** Returns a function that calls `proceed`, or says that the change needs a connection. */
export function useRequireConnection(): (proceed: () => void) => void {
  const { t } = useTranslation();
  const showToast = useSetAtom(toastAtom);
  const isOffline = useIsCrewOffline();
  return (proceed) =>
    isOffline
      ? showToast({ message: t("crew.offline.refused"), isError: true })
      : proceed();
}

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useSetAtom(toastAtom);
  return async (text) => {
    const isCopied = await setStringAsync(text);
    showToast({
      message: t(isCopied ? "crew.copied" : "crew.errors.copyFailed"),
      isError: !isCopied,
    });
  };
}

/** Like `useErrorMessage`, with the wording of crews. Gives undefined for no error. */
export function useCrewErrorMessage(): (
  error: Error | null,
) => string | undefined {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    if (!error) return undefined;
    if (error instanceof NoteError) return t("crew.errors.noteUnreadable");
    if (hasErrorCode(error, "limit_reached")) return t("crew.errors.limit");
    return getErrorMessage(error);
  };
}
