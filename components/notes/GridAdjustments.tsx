import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Stepper } from "@/components/ui/Stepper";
import { isBpmInRange } from "@/lib/grid/bpm";
import { shiftCount, swapOneAndFive } from "@/lib/grid/count-edits";
import { BEATS_PER_BAR, type Grid } from "@/lib/grid/grid";
import {
  doubleTempo,
  halveTempo,
  shiftBeatTimes,
  shiftByHalfBeat,
} from "@/lib/grid/tempo-edits";
import {
  adjustGridAtom,
  editGridAtom,
  getActiveAdjustmentAtom,
  type GridEdit,
} from "@/lib/notes/grid-editing";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { icons } from "@/lib/theme/icons";

import { ActionTiles } from "./ActionTiles";

type OffsetControl = {
  key: "moveOne" | "fineTiming";
  step: number;
  maxOffset: number;
  applyOffset: (grid: Grid, offset: number, durationMs: number) => Grid;
};

const OFFSET_CONTROLS: OffsetControl[] = [
  {
    key: "moveOne",
    step: 1,
    maxOffset: BEATS_PER_BAR,
    applyOffset: shiftCount,
  },
  { key: "fineTiming", step: 10, maxOffset: 500, applyOffset: shiftBeatTimes },
];

function OffsetRow({
  songId,
  control,
}: {
  songId: string;
  control: OffsetControl;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const { key, step, maxOffset, applyOffset } = control;
  const adjustment = useAtomValue(getActiveAdjustmentAtom(songId));
  const offset = (adjustment?.key === key && adjustment.value) || 0;
  const title = t(`notes.tempo.${key}.title`);

  function stepOffset(direction: -1 | 1): void {
    const value = offset + direction * step;
    runAction((store) =>
      store.set(adjustGridAtom, songId, { key, value }, (grid, durationMs) =>
        grid && value !== 0 ? applyOffset(grid, value, durationMs) : grid,
      ),
    );
  }

  const offsetText =
    offset > 0 ? `+${offset}` : String(offset).replace("-", "−");
  return (
    <ListRow
      title={title}
      subtitle={t(`notes.tempo.${key}.hint`)}
      trailing={
        <Stepper
          label={title}
          valueText={
            key === "fineTiming"
              ? t("notes.tempo.milliseconds", { value: offsetText })
              : offsetText
          }
          canDecrease={offset > -maxOffset}
          canIncrease={offset < maxOffset}
          onStep={stepOffset}
          style={styles.stepper}
        />
      }
    />
  );
}

/** The corrections that need no audio, and so work for every kind of song. */
export function GridAdjustments({
  songId,
  bpm,
}: {
  songId: string;
  bpm: number;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const applyEdit = (edit: GridEdit) => () =>
    runAction((store) => store.set(editGridAtom, songId, edit));
  return (
    <>
      <ListCard>
        {OFFSET_CONTROLS.map((control) => (
          <OffsetRow key={control.key} songId={songId} control={control} />
        ))}
      </ListCard>
      <ActionTiles
        actions={[
          {
            label: t("notes.tempo.swap"),
            icon: icons.swap,
            onPress: applyEdit(swapOneAndFive),
          },
          {
            label: t("notes.tempo.halfBeat"),
            icon: "+½",
            onPress: applyEdit(shiftByHalfBeat),
          },
          {
            label: t("notes.tempo.halve"),
            icon: "÷2",
            disabled: !isBpmInRange(bpm / 2),
            onPress: applyEdit(halveTempo),
          },
          {
            label: t("notes.tempo.double"),
            icon: "×2",
            disabled: !isBpmInRange(bpm * 2),
            onPress: applyEdit(doubleTempo),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { minWidth: 156, marginRight: -6 },
});
