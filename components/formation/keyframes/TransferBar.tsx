import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import type { Transfer } from "@/lib/formation/editor-atoms";
import { transferKeyframe } from "@/lib/formation/keyframe-edits";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { icons } from "@/lib/theme/icons";

import { BarButton } from "./BarButton";
import { getBeatName } from "./beat-name";

type TransferBarProps = { transfer: Transfer; grid: Grid };

/** Confirms the edited beat as the destination of a keyframe that is moved or duplicated. */
export function TransferBar({ transfer, grid }: TransferBarProps): ReactNode {
  const { t } = useTranslation();
  const editor = useFormationEditor();
  const beatName = getBeatName(grid, useAtomValue(editor.editedBeatIndexAtom));
  const isBeatFree = !useAtomValue(editor.editedKeyframeAtom);
  const setTransfer = useSetAtom(editor.transferAtom);

  function finishTransfer(): void {
    editor.editFormation((formation, beatIndex) =>
      transferKeyframe(formation, beatIndex, transfer),
    );
  }

  return (
    <>
      <Text
        variant="bodyStrong"
        isCompact
        aria-live="polite"
        style={styles.text}
      >
        {isBeatFree
          ? t("player.grid.cell", beatName)
          : t("formation.transfer.hint")}
      </Text>
      {isBeatFree && (
        <BarButton
          label={t(`formation.transfer.${transfer.type}`)}
          onPress={finishTransfer}
        />
      )}
      <IconButton
        label={t("common.cancel")}
        icon={icons.close}
        variant="plain"
        onPress={() => setTransfer(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
