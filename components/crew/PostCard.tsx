import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MenuButton } from "@/components/moderation/MenuButton";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Post } from "@/lib/crew/crew-types";
import { useFormatters } from "@/lib/i18n/formatters";
import { spacing } from "@/lib/theme/tokens";

import { AttachmentCard } from "./AttachmentCard";
import { listStyles } from "./list-styles";
import { UserLine } from "./UserLine";

type PostCardProps = {
  crewId: string;
  post: Post;
  /** Names the menu button as a tutorial target. */
  menuTarget?: string;
  onOpenMenu: (post: Post) => void;
};

export function PostCard({
  crewId,
  post,
  menuTarget,
  onOpenMenu,
}: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatters();
  const { author, body, attachment } = post;
  return (
    <Card role="article" style={[listStyles.item, styles.card]}>
      <UserLine
        user={author}
        detail={formatElapsed(post.createdAt)}
        trailing={
          <TutorialTarget name={menuTarget}>
            <MenuButton
              label={t("crew.post.menu", { handle: author.handle })}
              onPress={() => onOpenMenu(post)}
            />
          </TutorialTarget>
        }
      />
      <View style={styles.content}>
        {body ? <Text style={styles.body}>{body}</Text> : null}
        {attachment && (
          <AttachmentCard crewId={crewId} attachment={attachment} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingTop: 10,
    paddingRight: spacing.xs,
    paddingBottom: 14,
    paddingLeft: 14,
  },
  content: { gap: 10, paddingRight: 10 },
  body: { lineHeight: 21 },
});
