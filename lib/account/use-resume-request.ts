import { useIsFocused } from "expo-router";
import { useAtom, type PrimitiveAtom } from "jotai";
import { useEffect, useEffectEvent, useRef } from "react";

import { goBack } from "@/lib/ui/navigation";

/**
 * For a screen that interrupts an action, such as sign-in or the Paywall. Returns the request
 * that opened it, or null for a link. Once `isSatisfied`, goes back and resumes the action.
 */
export function useResumeRequest<Request extends { proceed?: () => void }>(
  requestAtom: PrimitiveAtom<Request | null>,
  isSatisfied: boolean,
  onResume?: () => void,
): Request | null {
  const [request, setRequest] = useAtom(requestAtom);
  const isFocused = useIsFocused();
  const hasResumedRef = useRef(false);

  // A newer request may already be waiting when this screen's exit animation ends.
  useEffect(
    () => () => setRequest((current) => (current === request ? null : current)),
    [request, setRequest],
  );

  const resumeAction = useEffectEvent(() => {
    goBack();
    onResume?.();
    request?.proceed?.();
  });

  useEffect(() => {
    if (!isSatisfied || !isFocused || hasResumedRef.current) return;
    hasResumedRef.current = true;
    resumeAction();
  }, [isSatisfied, isFocused]);

  return request;
}
