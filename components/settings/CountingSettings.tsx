import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import {
  paletteIdAtom,
  WARNING_BEAT_COUNTS,
  warningBeatCountAtom,
} from "@/lib/settings/settings";
import { icons } from "@/lib/theme/icons";
import { PALETTE_IDS } from "@/lib/theme/palettes";

import { ChoiceRow } from "./ChoiceRow";
import { PaletteSwatches } from "./PaletteSwatches";

export function CountingSettings(): ReactNode {
  const { t } = useTranslation();
  const [paletteId, setPaletteId] = useAtom(paletteIdAtom);
  const [warningBeatCount, setWarningBeatCount] = useAtom(warningBeatCountAtom);
  return (
    <ListCard>
      <ChoiceRow
        title={t("settings.palette.title")}
        icon={icons.palette}
        tint="red"
        choices={PALETTE_IDS.map((value) => ({
          value,
          label: t(`settings.palette.${value}`),
          preview: <PaletteSwatches paletteId={value} />,
        }))}
        value={paletteId}
        onChange={setPaletteId}
      />
      <ListRow
        title={t("settings.warningBeats")}
        icon={icons.bolt}
        tint="amber"
        trailing={
          <SegmentedControl
            label={t("settings.warningBeats")}
            options={WARNING_BEAT_COUNTS.map((value) => ({
              value,
              label: String(value),
            }))}
            value={warningBeatCount}
            onChange={setWarningBeatCount}
            isInline
            style={{ marginHorizontal: -9 }}
          />
        }
      />
    </ListCard>
  );
}
