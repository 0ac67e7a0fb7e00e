import { i18n } from "@/lib/i18n/i18n";
import { toastAtom } from "@/lib/ui/toast";

import type { Store } from "./record-atom";
import { RecordWriteError } from "./records";

/**
 * Shows a failed save that no caller handled as a toast, instead of crashing. The error has
 * already ended its event handler, so an editor stays open with its text.
 */
export function reportWriteErrors(store: Store): void {
  const handleOtherError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (!(error instanceof RecordWriteError))
      return handleOtherError(error, isFatal);
    store.set(toastAtom, {
      message: i18n.t("common.saveFailed"),
      isError: true,
    });
  });
}
