import { useAtom, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LoopControl } from "@/components/player/controls/LoopControl";
import { SpeedStepper } from "@/components/player/controls/SpeedStepper";
import { ToggleRow } from "@/components/player/practice/ToggleRow";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet } from "@/components/ui/Sheet";
import type { Dancer } from "@/lib/formation/formation";
import {
  arePathsShownAtom,
  getFollowedDancerIdAtom,
  isSnappingOnAtom,
  isStageRotatedAtom,
} from "@/lib/formation/stage-settings";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { usePlayback } from "@/lib/playback/use-playback";
import { spacing } from "@/lib/theme/tokens";

import { BadgeChoice, BadgeChoiceGroup } from "./BadgeChoice";

const VIEWPOINTS = ["audience", "dancers"] as const;

type OptionsSheetProps = { dancers: Dancer[]; grid: Grid; onClose: () => void };

export function OptionsSheet({
  dancers,
  grid,
  onClose,
}: OptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (isConfirmingDeletion) return <DeleteFormationSheet onClose={onClose} />;
  return (
    <Sheet
      overline={t("player.formation")}
      title={t("formation.options.title")}
      onClose={onClose}
    >
      <View style={styles.playback}>
        <SpeedStepper style={styles.speed} />
        <LoopControl grid={grid} />
      </View>
      <ViewpointControl />
      <FollowedDancerPicker dancers={dancers} />
      <StageToggles />
      <Button
        label={t("formation.delete.action")}
        variant="dangerText"
        isSmall
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}

function ViewpointControl(): ReactNode {
  const { t } = useTranslation();
  const [isRotated, setIsRotated] = useAtom(isStageRotatedAtom);
  return (
    <>
      <SectionHeader title={t("formation.options.view")} />
      <SegmentedControl
        label={t("formation.options.view")}
        options={VIEWPOINTS.map((value) => ({
          value,
          label: t(`formation.options.${value}`),
        }))}
        value={isRotated ? "dancers" : "audience"}
        onChange={(value) => setIsRotated(value === "dancers")}
      />
    </>
  );
}

function FollowedDancerPicker({ dancers }: { dancers: Dancer[] }): ReactNode {
  const { t } = useTranslation();
  const [followedId, setFollowedId] = useAtom(
    getFollowedDancerIdAtom(usePlayback().songId),
  );
  return (
    <>
      <SectionHeader
        title={t("formation.options.follow")}
        detail={t("formation.options.followHint")}
      />
      <BadgeChoiceGroup>
        {dancers.map((dancer) => {
          const isFollowed = dancer.id === followedId;
          return (
            <BadgeChoice
              key={dancer.id}
              label={t("formation.dancers.follow", { label: dancer.label })}
              role="switch"
              dancer={dancer}
              isChosen={isFollowed}
              onPress={() => setFollowedId(isFollowed ? null : dancer.id)}
            />
          );
        })}
      </BadgeChoiceGroup>
    </>
  );
}

function StageToggles(): ReactNode {
  const { t } = useTranslation();
  const [arePathsShown, setArePathsShown] = useAtom(arePathsShownAtom);
  const [isSnappingOn, setIsSnappingOn] = useAtom(isSnappingOnAtom);
  return (
    <ListCard>
      <ToggleRow
        label={t("formation.controls.paths")}
        subtitle={t("formation.options.pathsHint")}
        isOn={arePathsShown}
        onChange={setArePathsShown}
      />
      <ToggleRow
        label={t("formation.options.snap")}
        subtitle={t("formation.options.snapHint")}
        isOn={isSnappingOn}
        onChange={setIsSnappingOn}
      />
    </ListCard>
  );
}

function DeleteFormationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { songId } = usePlayback();
  const { replaceFormation } = useFormationEditor();
  const setFollowedId = useSetAtom(getFollowedDancerIdAtom(songId));

  function deleteFormation(): void {
    replaceFormation(null);
    setFollowedId(null);
  }

  return (
    <ConfirmSheet
      title={t("formation.delete.title")}
      body={t("formation.delete.body")}
      confirmLabel={t("common.delete")}
      isDestructive
      onConfirm={deleteFormation}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  playback: { minHeight: 48, flexDirection: "row", gap: spacing.sm },
  speed: { flexGrow: 1, flexBasis: 136 },
});
