import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { IconSymbol } from "@/lib/theme/icons";
import { radius } from "@/lib/theme/tokens";

type SignInCardProps = {
  icon: IconSymbol;
  title: string;
  body: ReactNode;
  children: ReactNode;
};

/** The frame of each sign-in step. */
export function SignInCard({
  icon,
  title,
  body,
  children,
}: SignInCardProps): ReactNode {
  return (
    <Card isPadded style={styles.card}>
      <IconTile icon={icon} tint="warning" size={52} />
      <View style={styles.texts}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="textSecondary">{body}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.cardLarge },
  texts: { gap: 6 },
});
