import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import type { Formation } from "@/lib/formation/formation";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { sizes, spacing } from "@/lib/theme/tokens";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

import { useEditorMetrics } from "../use-editor-metrics";
import { DancerToolbar } from "./DancerToolbar";
import { KeyframeBar } from "./KeyframeBar";
import { NextShapeCard } from "./NextShapeCard";
import { Timeline } from "./Timeline";
import { TransferBar } from "./TransferBar";

type KeyframePanelProps = {
  formation: Formation;
  grid: Grid;
  /** The grid, where the screen has no room for it under the panel. */
  inlineGrid?: ReactNode;
};

/** The panel under the stage. Its height is the same in every state, so the stage never moves. */
export function KeyframePanel(props: KeyframePanelProps): ReactNode {
  const isPlaying = useAtomValue(usePlayback().isPlayingAtom);
  const height = sizes.touchTarget + useEditorMetrics().timelineHeight;
  return (
    <View style={styles.panel}>
      {isPlaying ? (
        <NextShapeCard formation={props.formation} height={height} />
      ) : (
        <EditingTools {...props} />
      )}
    </View>
  );
}

function EditingTools({
  formation,
  grid,
  inlineGrid,
}: KeyframePanelProps): ReactNode {
  const { t } = useTranslation();
  const isTextEnlarged = useIsTextEnlarged();
  const { selectionAtom, transferAtom } = useFormationEditor();
  const { timelineHeight } = useEditorMetrics();
  const selection = useAtomValue(selectionAtom);
  const transfer = useAtomValue(transferAtom);
  const [isGridChosen, setIsGridChosen] = useState(false);
  const toolbarDancerIndex = formation.dancers.findIndex(
    ({ id }) => selection?.hasToolbar && id === selection.dancerId,
  );

  function renderRow(): ReactNode {
    if (toolbarDancerIndex >= 0) {
      return (
        <DancerToolbar formation={formation} dancerIndex={toolbarDancerIndex} />
      );
    }
    if (inlineGrid && (isGridChosen || transfer)) return inlineGrid;
    return <Timeline formation={formation} grid={grid} />;
  }

  return (
    <>
      <View style={styles.bar}>
        {transfer ? (
          <TransferBar transfer={transfer} grid={grid} />
        ) : (
          <KeyframeBar
            grid={grid}
            hasShortcuts={!inlineGrid && !isTextEnlarged}
          />
        )}
        {inlineGrid && !transfer && (
          <IconButton
            label={t(
              `formation.keyframe.show${isGridChosen ? "Timeline" : "Grid"}`,
            )}
            icon={icons.grid}
            variant={isGridChosen ? "tonal" : "text"}
            onPress={() => setIsGridChosen(!isGridChosen)}
          />
        )}
      </View>
      <View style={{ height: timelineHeight }}>{renderRow()}</View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  bar: {
    height: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});
