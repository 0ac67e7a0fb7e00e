import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui/Text";
import {
  danceRoleAtom,
  getStepPatternAtom,
} from "@/lib/playback/practice-settings";
import { getStep, type Step } from "@/lib/playback/step-patterns";
import { usePlayback } from "@/lib/playback/use-playback";

import { CountCell } from "../grid/CountCell";
import { CountRow } from "../grid/CountRow";

type StepRowProps = {
  getCellColors: (
    count: number,
    step: Step,
  ) => { fillColor: string; textColor: string };
  captionColor: string;
};

/** The eight counts of the song's step pattern, each with its foot. */
export function StepRow({
  getCellColors,
  captionColor,
}: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const pattern = useAtomValue(getStepPatternAtom(usePlayback().songId));
  const role = useAtomValue(danceRoleAtom);

  function getCaption({ kind, foot }: Step): string {
    return t(
      `practice.step.${kind === "step" || kind === "break" ? foot : kind}`,
    );
  }

  function renderStep(count: number): ReactNode {
    const step = getStep(pattern, role, count);
    const colors = getCellColors(count, step);
    return (
      <>
        <CountCell count={count} {...colors} />
        <Text
          variant="caption"
          isCompact
          isCentered
          style={{ color: captionColor }}
        >
          {getCaption(step)}
        </Text>
        {step.kind === "break" && (
          <Text
            variant="label"
            isCompact
            isCentered
            style={{ color: captionColor }}
          >
            {t("practice.step.break")}
          </Text>
        )}
      </>
    );
  }

  return <CountRow renderCount={renderStep} />;
}
