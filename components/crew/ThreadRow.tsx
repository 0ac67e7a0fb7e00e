import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Thread } from "@/lib/crew/crew-types";
import { openThread } from "@/lib/crew/thread-navigation";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { listStyles } from "./list-styles";
import { SharedSongCover } from "./SharedSongCover";

export function ThreadRow({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsed, formatNumber } = useFormatters();
  const { author, body, attachment } = thread.lastPost;
  const title = thread.title ?? t("crew.thread.name");
  const preview = t("crew.threads.preview", {
    handle: author.handle,
    text: body.replace(/\s+/g, " ") || attachment?.slotName,
  });
  const elapsed = formatElapsed(thread.lastActivityAt);
  const postCount = t("crew.threads.postCount", { count: thread.postCount });
  return (
    <Card style={listStyles.item}>
      <Touchable
        label={[title, postCount, elapsed].join(", ")}
        feedback="dim"
        onPress={() => openThread(thread.threadKey)}
        style={styles.row}
      >
        <SharedSongCover fingerprint={thread.threadKey} size={56} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="headline" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <Badge label={formatNumber(thread.postCount)} icon={icons.thread} />
          </View>
          <Text variant="bodySmall" numberOfLines={2}>
            {preview}
          </Text>
          <Text variant="caption" color="textSecondary">
            {elapsed}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
