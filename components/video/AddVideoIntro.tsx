import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Dancers } from "@/components/ui/artwork/Dancers";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Rings } from "@/components/ui/Rings";
import { StateCard } from "@/components/ui/StateCard";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";

const ARTWORK_HEIGHT = 168;
const STEPS = [
  { name: "copy", icon: icons.link, tint: "violet" },
  { name: "grid", icon: icons.grid, tint: "teal" },
  { name: "free", icon: icons.tap, tint: "amber" },
] as const;

export function AddVideoIntro(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const artwork = (
    <View style={[styles.artwork, { backgroundColor: colors.accent }]}>
      <Rings color={colors.white} opacity={0.16} radii={[170, 125, 80]} />
      <View>
        <Dancers height={ARTWORK_HEIGHT - 16} />
      </View>
    </View>
  );
  return (
    <>
      <StateCard
        title={t("video.intro.title")}
        body={t("video.intro.body")}
        artwork={artwork}
      />
      <ListCard>
        {STEPS.map(({ name, ...tile }) => (
          <TutorialTarget key={name} name={`video.intro.${name}`}>
            <ListRow
              title={t(`video.intro.${name}.title`)}
              subtitle={t(`video.intro.${name}.body`)}
              {...tile}
            />
          </TutorialTarget>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: {
    height: ARTWORK_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
