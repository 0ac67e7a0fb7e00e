import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { LimitedTextScale } from "@/components/ui/Text";
import { getIsCountUncertainAtom } from "@/lib/library/song-analysis";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

/** Shown until the user corrects the grid or dismisses it. */
export function UncertainCountHint(): ReactNode {
  const { t } = useTranslation();
  const { songId, gridAtom } = usePlayback();
  const [isUncertain, setIsUncertain] = useAtom(
    getIsCountUncertainAtom(songId),
  );
  const grid = useAtomValue(gridAtom);
  if (!isUncertain || grid?.source !== "auto") return null;
  return (
    <View style={styles.hint}>
      <LimitedTextScale>
        <Banner
          tint="warning"
          icon={icons.countOne}
          message={t("player.uncertain.message")}
          action={{
            label: t("player.uncertain.dismiss"),
            icon: icons.close,
            onPress: () => setIsUncertain(false),
          }}
        />
      </LimitedTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.md },
});
