import { useAtom, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import type { Formation } from "@/lib/formation/formation";
import { getFollowedDancerIdAtom } from "@/lib/formation/stage-settings";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { DancerBadge } from "../DancerBadge";
import { DancerSheet } from "../sheets/DancerSheet";
import { NUDGES, useDancerNudge } from "../use-dancer-nudge";

type DancerToolbarProps = { formation: Formation; dancerIndex: number };

/** Edits, moves or follows the dancer that was tapped. */
export function DancerToolbar({
  formation: { dancers },
  dancerIndex,
}: DancerToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nudgeDancer } = useDancerNudge();
  const setSelection = useSetAtom(useFormationEditor().selectionAtom);
  const [followedId, setFollowedId] = useAtom(
    getFollowedDancerIdAtom(usePlayback().songId),
  );
  const [isEditing, setIsEditing] = useState(false);
  const dancer = dancers[dancerIndex];
  const { id, label } = dancer;
  const isFollowed = id === followedId;
  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton
        label={t("formation.dancers.edit", { label })}
        icon={() => <DancerBadge dancer={dancer} diameter={34} />}
        variant="plain"
        onPress={() => setIsEditing(true)}
      />
      {NUDGES.map((nudge) => (
        <IconButton
          key={nudge.name}
          label={t(`formation.nudge.${nudge.name}`)}
          icon={nudge.icon}
          variant="tonal"
          onPress={() => nudgeDancer(dancerIndex, nudge)}
        />
      ))}
      <IconButton
        label={t("formation.dancers.follow", { label })}
        role="switch"
        aria-checked={isFollowed}
        icon={icons.view}
        variant={isFollowed ? "primary" : "text"}
        onPress={() => setFollowedId(isFollowed ? null : id)}
      />
      <IconButton
        label={t("common.done")}
        icon={icons.check}
        variant="plain"
        onPress={() => setSelection(null)}
      />
      {isEditing && (
        <DancerSheet
          dancers={dancers}
          dancer={dancer}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    toolbar: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-evenly",
      marginHorizontal: spacing.md,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
