import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { IconSymbol } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

type SectionActionHeaderProps = {
  title: string;
  action: { label: string; icon: IconSymbol; onPress: () => void };
};

export function SectionActionHeader({
  title,
  action,
}: SectionActionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <SectionHeader
        title={title}
        action={
          <Button {...action} variant="text" isSmall style={styles.button} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -spacing.sm, marginBottom: spacing.xxs },
  button: { gap: spacing.xs, paddingHorizontal: spacing.xxs },
});
