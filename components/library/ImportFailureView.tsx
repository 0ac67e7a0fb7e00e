import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StateCard } from "@/components/ui/StateCard";
import { Text } from "@/components/ui/Text";
import type { SongFileFailure } from "@/lib/library/song-file-error";
import {
  useAddSongFile,
  type AddSongRequest,
} from "@/lib/library/use-add-song-file";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";
import { goBack } from "@/lib/ui/navigation";

import { FAILURE_ACTIONS_TARGET, IMPORT_FAILURE_TUTORIAL } from "./tutorials";
import { UnreadableFileArtwork } from "./UnreadableFileArtwork";

type ImportFailureViewProps = {
  request: AddSongRequest;
  failure: SongFileFailure;
};

export function ImportFailureView({
  request,
  failure,
}: ImportFailureViewProps): ReactNode {
  const { t } = useTranslation();
  const pickAnotherFile = useAddSongFile(request);
  const isFileAtFault = failure !== "diskFull" && failure !== "differentFile";
  const footer = (
    <TutorialTarget name={FAILURE_ACTIONS_TARGET} style={styles.actions}>
      <Button
        label={t("library.failed.pickAnother")}
        icon={icons.openFile}
        onPress={pickAnotherFile}
      />
      <Button
        label={t(
          request.returnTo ? "common.back" : "library.failed.backToLibrary",
        )}
        variant="text"
        isSmall
        onPress={goBack}
      />
    </TutorialTarget>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("library.add.title")}
          tutorial={IMPORT_FAILURE_TUTORIAL}
        />
      }
      footer={footer}
    >
      <StateCard
        title={t(
          isFileAtFault
            ? "library.failed.title"
            : `library.failed.${failure}Title`,
        )}
        body={t(`library.failure.${failure}`)}
        artwork={<UnreadableFileArtwork />}
      >
        <View style={styles.details}>
          <Text
            variant="bodySmall"
            color="textSecondary"
            isCentered
            numberOfLines={2}
          >
            {request.file.name}
          </Text>
          <Badge
            label={t("library.failed.noAnalysisUsed")}
            tint="success"
            icon={icons.checkCircle}
          />
        </View>
      </StateCard>
      {isFileAtFault && <SupportedFiles />}
    </Screen>
  );
}

function SupportedFiles(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("library.failed.whatWorks")} />
      <ListCard>
        <ListRow
          title={t("library.failed.formats")}
          subtitle={t("library.failed.formatsHint")}
          icon={icons.audioFile}
          tint="violet"
        />
        <ListRow
          title={t("library.failed.length")}
          subtitle={t("library.failed.lengthHint")}
          icon={icons.timer}
          tint="amber"
        />
        <ListRow
          title={t("library.failed.owned")}
          subtitle={t("library.failed.ownedHint")}
          icon={icons.lockOpen}
          tint="teal"
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  details: { alignItems: "center", gap: 10, marginTop: -spacing.sm },
});
