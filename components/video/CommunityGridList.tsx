import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RequestErrorBanner } from "@/components/account/RequestErrorBanner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { accountAtom } from "@/lib/account/account";
import { useRequireAccount } from "@/lib/account/use-require-account";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";
import type { CommunityGrid } from "@/lib/video/community-grid";
import { useCommunityGrids } from "@/lib/video/grid-queries";

import { CommunityGridCard } from "./CommunityGridCard";
import { GridMenuSheet } from "./GridMenuSheet";
import { LoadingRow } from "./LoadingRow";

type CommunityGridListProps = {
  videoId: string;
  pendingGridId: string | undefined;
  onUse: (communityGrid: CommunityGrid) => void;
};

export function CommunityGridList({
  videoId,
  pendingGridId,
  onUse,
}: CommunityGridListProps): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAtomValue(accountAtom) !== null;
  const requireAccount = useRequireAccount();
  const { data: grids, error, refetch } = useCommunityGrids(videoId);
  const [menuGrid, setMenuGrid] = useState<CommunityGrid | null>(null);

  function renderContent(): ReactNode {
    if (!isSignedIn) {
      return (
        <MessageCard name="signedOut">
          <Button
            label={t("video.grids.signIn")}
            icon={icons.signIn}
            isSmall
            onPress={() => requireAccount()}
            style={styles.button}
          />
        </MessageCard>
      );
    }
    if (error) return <RequestErrorBanner error={error} onRetry={refetch} />;
    if (!grids) return <LoadingRow label={t("video.grids.loading")} />;
    if (grids.length === 0) return <MessageCard name="empty" />;
    return grids.map((grid, index) => (
      <CommunityGridCard
        key={grid.id}
        grid={grid}
        isFirst={index === 0}
        isMostUsed={
          index === 0 && grid.useCount > (grids[1]?.useCount ?? Infinity)
        }
        isLoading={grid.id === pendingGridId}
        onUse={() => onUse(grid)}
        onOpenMenu={() => setMenuGrid(grid)}
      />
    ));
  }

  const count = grids?.length;
  return (
    <>
      <SectionHeader
        title={t("video.grids.title")}
        detail={count ? t("video.grids.count", { count }) : undefined}
      />
      {renderContent()}
      {menuGrid && (
        <GridMenuSheet grid={menuGrid} onClose={() => setMenuGrid(null)} />
      )}
    </>
  );
}

type MessageCardProps = { name: "signedOut" | "empty"; children?: ReactNode };

/** Smaller than a `StateCard`, to fit under the video on a small phone. */
function MessageCard({ name, children }: MessageCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.message}>
      <Text role="heading" variant="bodyStrong" isCentered>
        {t(`video.grids.${name}.title`)}
      </Text>
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {t(`video.grids.${name}.body`)}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xxs, padding: spacing.md },
  button: { marginTop: spacing.sm },
});
