import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { ControlPanel } from "@/components/player/controls/ControlPanel";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { createFormation } from "@/lib/formation/dancer-edits";
import { getPresetPoints } from "@/lib/formation/presets";
import {
  convertToViewPoint,
  getStageGeometry,
  type Size,
} from "@/lib/formation/stage-geometry";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { usePlayback } from "@/lib/playback/use-playback";
import { spacing } from "@/lib/theme/tokens";

import { DancerBadge } from "./DancerBadge";
import { DancerCountRow } from "./DancerCountRow";
import { StageFloor } from "./stage/StageFloor";
import { StageFrame } from "./stage/StageFrame";

const INITIAL_DANCER_COUNT = 4;

export function EmptyFormation(): ReactNode {
  const { t } = useTranslation();
  const { pause } = usePlayback();
  const { replaceFormation } = useFormationEditor();
  const [dancerCount, setDancerCount] = useState(INITIAL_DANCER_COUNT);

  function startFormation(): void {
    pause();
    replaceFormation(createFormation(dancerCount));
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View aria-hidden style={styles.preview}>
          <StageFrame>
            {(size) => <TeamPreview size={size} dancerCount={dancerCount} />}
          </StageFrame>
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="title" isCentered>
            {t("formation.empty.title")}
          </Text>
          <Text color="textSecondary" isCentered>
            {t("formation.empty.body")}
          </Text>
        </View>
      </ScrollView>
      <ControlPanel>
        <DancerCountRow
          dancerCount={dancerCount}
          onStep={(direction) => setDancerCount(dancerCount + direction)}
        />
        <Button label={t("formation.empty.start")} onPress={startFormation} />
      </ControlPanel>
    </>
  );
}

function TeamPreview({
  size,
  dancerCount,
}: {
  size: Size;
  dancerCount: number;
}): ReactNode {
  const geometry = getStageGeometry(size, dancerCount, false);
  const { dotDiameter } = geometry;
  const points = getPresetPoints("v", dancerCount);
  return (
    <>
      <StageFloor size={size} geometry={geometry} />
      {createFormation(dancerCount).dancers.map((dancer, index) => {
        const { x, y } = convertToViewPoint(geometry, points[index]);
        const offset = { left: x - dotDiameter / 2, top: y - dotDiameter / 2 };
        return (
          <View key={dancer.id} style={[styles.dot, offset]}>
            <DancerBadge dancer={dancer} diameter={dotDiameter} hasOutline />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: 4 },
  preview: { flexGrow: 6, minHeight: 130, maxHeight: 330 },
  texts: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.md,
  },
  dot: { position: "absolute" },
});
