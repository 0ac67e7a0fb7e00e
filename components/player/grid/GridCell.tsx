import { memo, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";

import { Touchable } from "@/components/ui/Touchable";
import { usePlayback } from "@/lib/playback/use-playback";

import { LoopFlag } from "../LoopFlag";
import { CountCell } from "./CountCell";

const LONG_PRESS_DELAY_MS = 350;

export type CellHandlers = {
  onPressCell: (beatIndex: number) => void;
  onLongPressCell: (beatIndex: number) => void;
};

type GridCellProps = Omit<ComponentProps<typeof CountCell>, "hasMemo"> &
  CellHandlers & {
    beatIndex: number;
    barNumber: number;
    memoText?: string;
    isLoopStart: boolean;
    isLoopEnd: boolean;
  };

export const GridCell = memo(function GridCell({
  beatIndex,
  barNumber,
  memoText,
  isLoopStart,
  isLoopEnd,
  onPressCell,
  onLongPressCell,
  ...cell
}: GridCellProps): ReactNode {
  const { t } = useTranslation();
  const { seekToBeat } = usePlayback();
  const label = [
    t("player.grid.cell", { bar: barNumber, beat: cell.count }),
    memoText && t("player.grid.cellMemo", { text: memoText }),
    cell.hasKeyframe && t("player.grid.cellKeyframe"),
    isLoopStart && t("player.loop.start"),
    isLoopEnd && t("player.loop.end"),
  ];

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "seek") seekToBeat(beatIndex);
    else onLongPressCell(beatIndex);
  }

  return (
    <Touchable
      label={label.filter(Boolean).join(", ")}
      accessibilityActions={[
        { name: "longpress", label: t("player.grid.cellOptions") },
        { name: "seek", label: t("player.grid.goToCell") },
      ]}
      onAccessibilityAction={handleAction}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => onPressCell(beatIndex)}
      onLongPress={() => onLongPressCell(beatIndex)}
    >
      <CountCell {...cell} hasMemo={memoText !== undefined} />
      {isLoopStart && (
        <View style={styles.startFlag}>
          <LoopFlag edge="start" />
        </View>
      )}
      {isLoopEnd && (
        <View style={styles.endFlag}>
          <LoopFlag edge="end" />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  startFlag: { position: "absolute", top: -3, left: -7 },
  endFlag: { position: "absolute", top: -6, right: -9 },
});
