import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PhraseStrip } from "@/components/ui/PhraseStrip";
import { LimitedTextScale, Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

import { SharedSongCover } from "./SharedSongCover";

type NotePreviewProps = {
  fingerprint: string;
  name: string;
  detail: string;
  phraseBeatCounts?: number[];
  action: ReactNode;
};

/** A note inside a post or a draft. */
export function NotePreview({
  fingerprint,
  name,
  detail,
  phraseBeatCounts,
  action,
}: NotePreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      <LimitedTextScale>
        <View style={styles.row}>
          <SharedSongCover fingerprint={fingerprint} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
          </View>
          {action}
        </View>
      </LimitedTextScale>
      {phraseBeatCounts && <PhraseStrip phraseBeatCounts={phraseBeatCounts} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    preview: {
      gap: 10,
      padding: 10,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    row: { flexDirection: "row", alignItems: "center", gap: 10 },
    texts: { flex: 1 },
  }),
);
