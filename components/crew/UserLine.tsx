import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import type { Post } from "@/lib/crew/crew-types";
import { sizes } from "@/lib/theme/tokens";

type UserLineProps = {
  user: Post["author"];
  detail: string;
  /** Follows the owner's badge. */
  badge?: ReactNode;
  trailing?: ReactNode;
};

/** The avatar, handle and role of a post's author or of a member. */
export function UserLine({
  user,
  detail,
  badge,
  trailing,
}: UserLineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Avatar handle={user.handle} />
      <View style={styles.texts}>
        <View style={styles.name}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.handle}>
            @{user.handle}
          </Text>
          {user.role === "owner" && <Badge label={t("crew.owner")} />}
          {badge}
        </View>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  texts: { flex: 1 },
  name: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  handle: { flexShrink: 1 },
});
