import { useFocusEffect } from "expo-router";
import { useAtom } from "jotai";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { LimitedTextScale } from "@/components/ui/Text";
import { acknowledgedUnreadableCountAtom } from "@/lib/library/unreadable-notice";
import { countUnreadableRecords } from "@/lib/storage/records";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

/** Records are read on demand, so the first rows need a moment to find an unreadable one. */
const CHECK_DELAY_MS = 500;

export function UnreadableDataNotice(): ReactNode {
  const { t } = useTranslation();
  const [unreadableCount, setUnreadableCount] = useState(0);
  const [acknowledgedCount, setAcknowledgedCount] = useAtom(
    acknowledgedUnreadableCountAtom,
  );

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(
        () => setUnreadableCount(countUnreadableRecords()),
        CHECK_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, []),
  );

  if (unreadableCount <= acknowledgedCount) return null;
  return (
    <View style={styles.container}>
      <LimitedTextScale>
        <Banner
          message={t("library.unreadableRecords")}
          tint="warning"
          action={{
            label: t("common.close"),
            icon: icons.close,
            onPress: () => setAcknowledgedCount(unreadableCount),
          }}
        />
      </LimitedTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
