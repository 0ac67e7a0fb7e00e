import { useAtom, useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { RulesSheet } from "@/components/moderation/RulesSheet";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Banner } from "@/components/ui/Banner";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { accountAtom } from "@/lib/account/account";
import { useIsCrewOffline } from "@/lib/crew/crew-queries";
import type { Feed } from "@/lib/crew/crew-types";
import { canSendDraft, getDraftAtom, getPostBody } from "@/lib/crew/drafts";
import { useSendDraft } from "@/lib/crew/post-queries";
import { useCrewErrorMessage } from "@/lib/crew/use-crew-actions";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";
import { countCharacters } from "@/lib/ui/text";

import { AttachNoteSheet } from "./AttachNoteSheet";
import { ComposerInput } from "./ComposerInput";
import { DraftLength, DraftNote } from "./DraftDetails";

type DraftFormProps = {
  feed: Feed;
  threadTitle: string | null;
  onSent: () => void;
};

function DraftForm({ feed, threadTitle, onSent }: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useAtom(getDraftAtom(feed));
  const [sheet, setSheet] = useState<"attach" | "rules" | null>(null);
  const hasAcceptedRules = useAtomValue(accountAtom)?.hasAcceptedRules;
  const { mutate, isPending, error } = useSendDraft(feed, threadTitle);
  const errorMessage = useCrewErrorMessage()(error);
  const closeSheet = (): void => setSheet(null);

  function sendDraft(): void {
    closeSheet();
    if (!isPending) mutate(undefined, { onSuccess: onSent });
  }

  return (
    <>
      {errorMessage ? <Banner message={errorMessage} /> : null}
      {draft.slot && (
        <DraftNote
          slot={draft.slot}
          onRemove={() => setDraft({ ...draft, slot: null })}
        />
      )}
      <DraftLength length={countCharacters(getPostBody(draft))} />
      <View style={styles.row}>
        <IconButton
          label={t("crew.attach.title")}
          icon={icons.attach}
          variant="tonal"
          onPress={() => setSheet("attach")}
        />
        <ComposerInput
          label={t(
            feed.threadKey ? "crew.composer.thread" : "crew.composer.board",
          )}
          value={draft.text}
          onChangeText={(text) => setDraft((current) => ({ ...current, text }))}
        />
        <IconButton
          label={t("crew.composer.send")}
          icon={
            isPending
              ? (color) => <ActivityIndicator color={color} />
              : icons.send
          }
          variant="primary"
          aria-busy={isPending}
          disabled={!canSendDraft(draft)}
          onPress={hasAcceptedRules ? sendDraft : () => setSheet("rules")}
        />
      </View>
      {sheet === "attach" && (
        <AttachNoteSheet
          fingerprint={feed.threadKey}
          onSelect={(slot) => setDraft((current) => ({ ...current, slot }))}
          onClose={closeSheet}
        />
      )}
      {sheet === "rules" && (
        <RulesSheet onAccepted={sendDraft} onClose={closeSheet} />
      )}
    </>
  );
}

function OfflineNotice({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, slot } = useAtomValue(getDraftAtom(feed));
  return (
    <View style={styles.notice}>
      <Icon symbol={icons.lock} size={18} color={colors.textSecondary} />
      <Text color="textSecondary" style={styles.noticeText}>
        {t(text || slot ? "crew.offline.draftSaved" : "crew.offline.composer")}
      </Text>
    </View>
  );
}

export function Composer({
  bottomInset = 0,
  ...props
}: DraftFormProps & { bottomInset?: number }): ReactNode {
  const styles = useStyles();
  const isOffline = useIsCrewOffline();
  const { feed } = props;
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset + spacing.sm }]}>
      <TutorialTarget
        name={feed.threadKey ? "crew.thread.composer" : "crew.board.composer"}
        style={styles.content}
      >
        {isOffline ? <OfflineNotice feed={feed} /> : <DraftForm {...props} />}
      </TutorialTarget>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm },
    row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    notice: {
      minHeight: sizes.touchTarget,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceMuted,
    },
    noticeText: { flex: 1 },
  }),
);
