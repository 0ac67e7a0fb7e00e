import { useFocusEffect } from "expo-router";
import { useAtomValue } from "jotai";
import { useCallback, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StateCard } from "@/components/ui/StateCard";
import { getSongAtom } from "@/lib/library/song-store";
import { FREE_SONG_LIMIT } from "@/lib/plan/plan-rules";
import { getIsSongLockedAtom } from "@/lib/plan/plan-store";
import { usePlanGate } from "@/lib/plan/use-plan-gate";
import { icons } from "@/lib/theme/icons";
import type { Tutorial } from "@/lib/tutorial/tutorial";

const TUTORIAL: Tutorial = {
  id: "lockedSong",
  nameKey: "plan.name",
  steps: [
    {
      target: "lockedSong.goPro",
      icon: icons.pro,
      titleKey: "plan.tutorial.title",
      bodyKey: "plan.tutorial.body",
    },
  ],
};

type SongLockGuardProps = { songId: string; children: ReactNode };

/** Mounts `children` only while the song is unlocked. Otherwise it opens the Paywall. */
export function SongLockGuard({
  songId,
  children,
}: SongLockGuardProps): ReactNode {
  const isLocked = useAtomValue(getIsSongLockedAtom(songId));
  return isLocked ? <LockedSongScreen songId={songId} /> : children;
}

function LockedSongScreen({ songId }: { songId: string }): ReactNode {
  const { t } = useTranslation();
  const song = useAtomValue(getSongAtom(songId));
  const { openPaywall } = usePlanGate();
  const hasOpenedPaywallRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (hasOpenedPaywallRef.current) return;
      hasOpenedPaywallRef.current = true;
      openPaywall("lockedSong");
    }, [openPaywall]),
  );

  return (
    <Screen
      header={<ScreenHeader title={song?.title ?? ""} tutorial={TUTORIAL} />}
    >
      <StateCard
        icon={icons.lock}
        tint="warning"
        title={t("plan.locked.title")}
        body={t("plan.locked.body", { limit: FREE_SONG_LIMIT })}
      >
        <TutorialTarget name="lockedSong.goPro">
          <Button
            label={t("plan.goPro")}
            onPress={() => openPaywall("lockedSong")}
          />
        </TutorialTarget>
      </StateCard>
    </Screen>
  );
}
