import { useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ControlPanel } from "@/components/player/controls/ControlPanel";
import { PlayButton } from "@/components/player/controls/PlayButton";
import {
  BarJumpButton,
  TransportButton,
  TransportRow,
} from "@/components/player/controls/TransportRow";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { arePathsShownAtom } from "@/lib/formation/stage-settings";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { useFormatters } from "@/lib/i18n/formatters";
import {
  getLayoutHistoryAtom,
  undoLayoutEditAtom,
} from "@/lib/library/layout-history";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";

const BEAT_STEPS = {
  previous: { direction: -1, icon: icons.chevronLeft },
  next: { direction: 1, icon: icons.chevronRight },
} as const;

/** Offers editing tools while the music is paused, and rehearsal tools while it plays. */
export function FormationControls({ grid }: { grid: Grid }): ReactNode {
  const isPlaying = useAtomValue(usePlayback().isPlayingAtom);
  const renderStepButton = (target: keyof typeof BEAT_STEPS) =>
    isPlaying ? (
      <BarJumpButton target={target} />
    ) : (
      <BeatStepButton target={target} grid={grid} />
    );
  return (
    <ControlPanel>
      <TutorialTarget name="formation.transport">
        <TransportRow>
          {isPlaying ? <SpeedButton /> : <DancersButton />}
          {renderStepButton("previous")}
          <PlayButton />
          {renderStepButton("next")}
          {isPlaying ? <PathsButton /> : <UndoButton />}
        </TransportRow>
      </TutorialTarget>
    </ControlPanel>
  );
}

function BeatStepButton({
  target,
  grid,
}: {
  target: keyof typeof BEAT_STEPS;
  grid: Grid;
}): ReactNode {
  const { t } = useTranslation();
  const { seekToBeat } = usePlayback();
  const { direction, icon } = BEAT_STEPS[target];
  const beatIndex =
    useAtomValue(useFormationEditor().editedBeatIndexAtom) + direction;
  return (
    <TransportButton
      icon={icon}
      label={t(`formation.controls.${target}Beat`)}
      caption={t(`formation.controls.${target}BeatCaption`)}
      disabled={beatIndex < 0 || beatIndex >= grid.beatTimesMs.length}
      onPress={() => seekToBeat(beatIndex)}
    />
  );
}

function DancersButton(): ReactNode {
  const { t } = useTranslation();
  const openSheet = useSetAtom(useFormationEditor().sheetAtom);
  return (
    <TransportButton
      icon={icons.crew}
      label={t("formation.dancers.title")}
      onPress={() => openSheet("dancers")}
    />
  );
}

function UndoButton(): ReactNode {
  const { t } = useTranslation();
  const { songId } = usePlayback();
  const { past } = useAtomValue(getLayoutHistoryAtom(songId));
  const undoEdit = useSetAtom(undoLayoutEditAtom);
  return (
    <TransportButton
      icon={icons.undo}
      label={t("common.undo")}
      disabled={past.length === 0}
      onPress={() => undoEdit(songId)}
    />
  );
}

function SpeedButton(): ReactNode {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const speed = useAtomValue(usePlayback().speedAtom);
  const openSheet = useSetAtom(useFormationEditor().sheetAtom);
  return (
    <TransportButton
      icon={icons.speed}
      label={t("formation.controls.speedAndLoop")}
      caption={formatSpeed(speed)}
      isActive={speed !== 1}
      onPress={() => openSheet("options")}
    />
  );
}

function PathsButton(): ReactNode {
  const { t } = useTranslation();
  const [arePathsShown, setArePathsShown] = useAtom(arePathsShownAtom);
  return (
    <TransportButton
      icon={icons.paths}
      label={t("formation.controls.paths")}
      role="switch"
      aria-checked={arePathsShown}
      isActive={arePathsShown}
      onPress={() => setArePathsShown(!arePathsShown)}
    />
  );
}
