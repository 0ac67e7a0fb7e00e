import { useTranslation } from "react-i18next";

import { ApiError } from "./api-error";

/** Returns a function that gives the user's message for a failed request. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const code = error instanceof ApiError ? error.code : "internal_error";
    // The second key covers a code that a newer server added.
    return t([`account.errors.${code}`, "account.errors.internal_error"]);
  };
}
