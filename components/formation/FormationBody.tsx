import { useAtomValue, useStore } from "jotai";
import { useEffect, useMemo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { BeatGrid } from "@/components/player/grid/BeatGrid";
import { PlaybackGate } from "@/components/player/PlaybackGate";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import type { Formation } from "@/lib/formation/formation";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { getFormationAtom } from "@/lib/library/song-layout";
import { useHasVideo, usePlayback } from "@/lib/playback/use-playback";
import { spacing } from "@/lib/theme/tokens";

import { EmptyFormation } from "./EmptyFormation";
import { FormationControls } from "./FormationControls";
import { KeyframePanel } from "./keyframes/KeyframePanel";
import { FormationSheets } from "./sheets/FormationSheets";
import { Stage } from "./stage/Stage";
import { useEditorMetrics } from "./use-editor-metrics";

/** The stage's height where there is room, in window widths. */
const STAGE_HEIGHT_RATIO = 0.846;

export function FormationBody(): ReactNode {
  const { songId, gridAtom } = usePlayback();
  const formation = useAtomValue(getFormationAtom(songId));
  const grid = useAtomValue(gridAtom);
  if (!formation || !grid) return <EmptyFormation />;
  return (
    <>
      <PlaybackGate>
        <Editor formation={formation} grid={grid} />
      </PlaybackGate>
      <FormationControls grid={grid} />
      <FormationSheets formation={formation} grid={grid} />
    </>
  );
}

function Editor({
  formation,
  grid,
}: {
  formation: Formation;
  grid: Grid;
}): ReactNode {
  const store = useStore();
  const { seekToBeat } = usePlayback();
  const { transferAtom } = useFormationEditor();
  const { minGridHeight, hasSingleRow } = useEditorMetrics();
  const stageHeight = useWindowDimensions().width * STAGE_HEIGHT_RATIO;
  const marginTop = useHasVideo() ? spacing.xs : spacing.xxs;
  const { keyframes } = formation;

  // The key keeps the set's identity through a drag, so that the grid does not render again.
  const beatIndicesKey = JSON.stringify(
    keyframes.map((item) => item.beatIndex),
  );
  const keyframeIndices = useMemo(
    () => new Set<number>(JSON.parse(beatIndicesKey)),
    [beatIndicesKey],
  );

  // A pending move refers to one of these keyframes, so it ends with them.
  useEffect(
    () => () => store.set(transferAtom, null),
    [store, transferAtom, keyframes],
  );

  const beatGrid = (
    <BeatGrid keyframeIndices={keyframeIndices} onPressCell={seekToBeat} />
  );
  return (
    <View style={styles.editor}>
      <TutorialTarget
        name="formation.stage"
        style={[
          styles.stage,
          { height: stageHeight, marginTop },
          hasSingleRow && styles.growing,
        ]}
      >
        <Stage formation={formation} grid={grid} />
      </TutorialTarget>
      <TutorialTarget name="formation.keyframes">
        <KeyframePanel
          formation={formation}
          grid={grid}
          inlineGrid={hasSingleRow ? beatGrid : undefined}
        />
      </TutorialTarget>
      {!hasSingleRow && (
        <View style={[styles.growing, { height: minGridHeight }]}>
          {beatGrid}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  stage: { flexShrink: 1, marginHorizontal: spacing.md },
  growing: { flexGrow: 1 },
});
