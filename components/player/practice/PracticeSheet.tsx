import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/ui/Sheet";
import { getSongAtom } from "@/lib/library/song-store";
import { usePlayback } from "@/lib/playback/use-playback";

import { PRACTICE_TUTORIAL } from "../tutorials";
import { CalibrationSheet } from "./CalibrationSheet";
import { ClickCard } from "./ClickCard";
import { DelayCard } from "./DelayCard";
import { FeedbackCard } from "./FeedbackCard";
import { SpeedRampCard } from "./SpeedRampCard";
import { StepPatternCard } from "./StepPatternCard";

export function PracticeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { songId, pause } = usePlayback();
  const song = useAtomValue(getSongAtom(songId));
  const [isCalibrating, setIsCalibrating] = useState(false);

  function startCalibrating(): void {
    pause();
    setIsCalibrating(true);
  }

  return (
    <>
      <Sheet
        overline={song?.title}
        title={t("practice.title")}
        tutorial={PRACTICE_TUTORIAL}
        onClose={onClose}
      >
        <StepPatternCard />
        <ClickCard />
        <SpeedRampCard />
        <DelayCard onCalibrate={startCalibrating} />
        <FeedbackCard />
      </Sheet>
      {isCalibrating && (
        <CalibrationSheet onClose={() => setIsCalibrating(false)} />
      )}
    </>
  );
}
