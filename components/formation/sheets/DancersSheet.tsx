import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Sheet } from "@/components/ui/Sheet";
import { addDancer, removeDancer } from "@/lib/formation/dancer-edits";
import type { Dancer } from "@/lib/formation/formation";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";

import { DancerCountRow } from "../DancerCountRow";
import { DANCERS_TUTORIAL } from "../tutorials";
import { DancerList } from "./DancerList";
import { DancerSheet } from "./DancerSheet";
import { PresetPicker } from "./PresetPicker";

type DancersSheetProps = { dancers: Dancer[]; onClose: () => void };

export function DancersSheet({
  dancers,
  onClose,
}: DancersSheetProps): ReactNode {
  const { t } = useTranslation();
  const { editFormation } = useFormationEditor();
  const [editedDancer, setEditedDancer] = useState<Dancer | null>(null);

  function stepDancerCount(direction: -1 | 1): void {
    editFormation((formation) =>
      direction > 0
        ? addDancer(formation)
        : removeDancer(formation, dancers[dancers.length - 1].id),
    );
  }

  return (
    <>
      <Sheet
        overline={t("player.formation")}
        title={t("formation.dancers.title")}
        tutorial={DANCERS_TUTORIAL}
        onClose={onClose}
        footer={<Button label={t("common.done")} onPress={onClose} />}
      >
        <DancerCountRow dancerCount={dancers.length} onStep={stepDancerCount} />
        <DancerList dancers={dancers} onPress={setEditedDancer} />
        <SectionHeader
          title={t("formation.presets.title")}
          detail={t("formation.presets.detail")}
        />
        <PresetPicker dancerCount={dancers.length} />
      </Sheet>
      {editedDancer && (
        <DancerSheet
          dancers={dancers}
          dancer={editedDancer}
          onClose={() => setEditedDancer(null)}
        />
      )}
    </>
  );
}
