import { useAtom } from "jotai";
import { useEffect, type ReactNode } from "react";

import type { Formation } from "@/lib/formation/formation";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";

import { DancersSheet } from "./DancersSheet";
import { KeyframeSheet } from "./KeyframeSheet";
import { OptionsSheet } from "./OptionsSheet";

type FormationSheetsProps = { formation: Formation; grid: Grid };

export function FormationSheets({
  formation,
  grid,
}: FormationSheetsProps): ReactNode {
  const [sheet, setSheet] = useAtom(useFormationEditor().sheetAtom);
  const onClose = () => setSheet(null);

  useEffect(() => () => setSheet(null), [setSheet]);

  switch (sheet) {
    case "dancers":
      return <DancersSheet dancers={formation.dancers} onClose={onClose} />;
    case "keyframe":
      return <KeyframeSheet grid={grid} onClose={onClose} />;
    case "options":
      return (
        <OptionsSheet
          dancers={formation.dancers}
          grid={grid}
          onClose={onClose}
        />
      );
    default:
      return null;
  }
}
