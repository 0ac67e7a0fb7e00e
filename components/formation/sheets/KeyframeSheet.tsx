import { useStore } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import {
  deleteKeyframe,
  mirrorKeyframe,
  type TransferType,
} from "@/lib/formation/keyframe-edits";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { icons } from "@/lib/theme/icons";

import { getBeatName } from "../keyframes/beat-name";

type KeyframeSheetProps = { grid: Grid; onClose: () => void };

export function KeyframeSheet({
  grid,
  onClose,
}: KeyframeSheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const editor = useFormationEditor();
  // Headphones or the video's own controls can start the music while the sheet is open.
  const [keyframe] = useState(() => store.get(editor.editedKeyframeAtom));
  if (!keyframe) return null;
  const { beatIndex } = keyframe;

  const startTransfer = (type: TransferType) => {
    store.set(editor.transferAtom, { type, keyframe });
    store.set(editor.selectionAtom, null);
    onClose();
  };

  function applyEdit(edit: typeof mirrorKeyframe): void {
    editor.editFormation((formation) => edit(formation, beatIndex));
    onClose();
  }

  return (
    <Sheet
      overline={t("player.formation")}
      title={t("formation.keyframe.title", getBeatName(grid, beatIndex))}
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          title={t("formation.keyframe.move")}
          icon={icons.swap}
          onPress={() => startTransfer("move")}
        />
        <ListRow
          title={t("formation.keyframe.duplicate")}
          icon={icons.copy}
          onPress={() => startTransfer("duplicate")}
        />
        <ListRow
          title={t("formation.keyframe.mirror")}
          icon={icons.mirror}
          onPress={() => applyEdit(mirrorKeyframe)}
        />
        <ListRow
          title={t("formation.keyframe.delete")}
          icon={icons.delete}
          tint="danger"
          onPress={() => applyEdit(deleteKeyframe)}
        />
      </ListCard>
    </Sheet>
  );
}
