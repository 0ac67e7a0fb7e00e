import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { spacing } from "@/lib/theme/tokens";
import { useOpenSitePage } from "@/lib/ui/use-open-site-page";

const PAGES = ["terms", "privacy"] as const;

/** Links to the terms and the privacy policy, after any `children` in the same row. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const openSitePage = useOpenSitePage();
  return (
    <View style={styles.row}>
      {children}
      {PAGES.map((page) => (
        <Button
          key={page}
          role="link"
          label={t(`account.legal.${page}`)}
          variant="text"
          isSmall
          onPress={() => openSitePage(page)}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { paddingHorizontal: spacing.sm },
});
