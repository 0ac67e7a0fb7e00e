import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmRequestSheet } from "@/components/moderation/ConfirmRequestSheet";
import { ModerationSheet } from "@/components/moderation/ModerationSheet";
import type { ListRowProps } from "@/components/ui/ListRow";
import { accountAtom } from "@/lib/account/account";
import { useIsCrewOffline } from "@/lib/crew/crew-queries";
import type { Crew, Post } from "@/lib/crew/crew-types";
import { useDeletePost } from "@/lib/crew/post-queries";
import { useCopyText } from "@/lib/crew/use-crew-actions";
import { icons } from "@/lib/theme/icons";

type PostMenuSheetProps = { crew: Crew; post: Post; onClose: () => void };

export function PostMenuSheet({
  crew,
  post,
  onClose,
}: PostMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isOffline = useIsCrewOffline();
  const isAuthor = useAtomValue(accountAtom)?.id === post.author.id;
  const deletion = useDeletePost(crew.id, post.id);
  const [isDeleting, setIsDeleting] = useState(false);

  if (isDeleting) {
    return (
      <ConfirmRequestSheet
        title={t("crew.post.deleteTitle")}
        body={t("crew.post.deleteBody")}
        confirmLabel={t("crew.post.delete")}
        successMessage={t("crew.post.deleted")}
        mutation={deletion}
        onClose={onClose}
      />
    );
  }

  const actions: ListRowProps[] = [];
  if (post.body) {
    actions.push({
      title: t("crew.post.copy"),
      icon: icons.copy,
      onPress: () => {
        onClose();
        void copyText(post.body);
      },
    });
  }
  if (isAuthor || crew.role === "owner") {
    actions.push({
      title: t("crew.post.delete"),
      icon: icons.delete,
      tint: "danger",
      disabled: isOffline,
      onPress: () => setIsDeleting(true),
    });
  }
  return (
    <ModerationSheet
      target={{ type: "post", id: post.id }}
      author={post.author}
      actions={actions}
      isOffline={isOffline}
      onClose={onClose}
    />
  );
}
