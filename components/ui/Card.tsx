import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { createThemedStyles } from "@/lib/theme/theme";
import { radius, shadows, spacing } from "@/lib/theme/tokens";

type CardProps = ViewProps & { isPadded?: boolean };

export function Card({ isPadded, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...props} />
  );
}

/** A card with a divider between its children. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      overflow: "hidden",
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    padded: { padding: spacing.lg, gap: spacing.md },
    divider: { height: 1, backgroundColor: colors.border },
  }),
);
