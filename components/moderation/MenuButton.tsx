import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";

type MenuButtonProps = { label: string; onPress: () => void };

export function MenuButton(props: MenuButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={() => <Icon symbol={icons.more} color={colors.textSecondary} />}
      variant="plain"
      {...props}
    />
  );
}
