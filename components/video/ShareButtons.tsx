import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { accountAtom } from "@/lib/account/account";
import { useRequireAccount } from "@/lib/account/use-require-account";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

type ShareButtonsProps = {
  isDisabled: boolean;
  isLoading: boolean;
  onShare: () => void;
  /** Set if the user has shared a grid for this video before. */
  onWithdraw?: () => void;
  onClose: () => void;
};

export function ShareButtons({
  isDisabled,
  isLoading,
  onShare,
  onWithdraw,
  onClose,
}: ShareButtonsProps): ReactNode {
  const { t } = useTranslation();
  const account = useAtomValue(accountAtom);
  const setSheet = useSetAtom(playerSheetAtom);
  const requireAccount = useRequireAccount();

  if (!account?.handle) {
    return (
      <Button
        label={t("video.share.signIn")}
        icon={icons.signIn}
        onPress={() => {
          onClose();
          requireAccount(() => setSheet({ type: "shareGrid" }));
        }}
      />
    );
  }
  return (
    <View style={styles.row}>
      {onWithdraw && (
        <Button
          label={t("video.withdraw.confirm")}
          variant="dangerText"
          onPress={onWithdraw}
          style={styles.withdrawButton}
        />
      )}
      <Button
        label={t(onWithdraw ? "video.share.update" : "video.share.title")}
        icon={icons.share}
        isLoading={isLoading}
        disabled={isDisabled}
        onPress={onShare}
        style={styles.shareButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  withdrawButton: { maxWidth: "45%" },
  shareButton: { flex: 1 },
});
