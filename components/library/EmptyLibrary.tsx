import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UsageMeter } from "@/components/paywall/UsageMeter";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { Card, Divider } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { formatDuration, useFormatters } from "@/lib/i18n/formatters";
import { addMissingSamplesAtom } from "@/lib/library/sample-library";
import { SAMPLE_SONGS } from "@/lib/library/sample-songs";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { FirstSongCard } from "./FirstSongCard";
import { SongArtwork } from "./SongArtwork";
import { SONG_TARGET } from "./tutorials";

export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  const addMissingSamples = useSetAtom(addMissingSamplesAtom);

  function openSample(sampleId: string): void {
    router.navigate(`/song/${addMissingSamples().get(sampleId)}`);
  }

  return (
    <>
      <FirstSongCard />
      <SectionHeader
        title={t("library.empty.samplesTitle")}
        detail={t("library.notCounted")}
      />
      <TutorialTarget name={SONG_TARGET}>
        <Card>
          {SAMPLE_SONGS.map(
            (
              { sampleId, title, style, grid, durationMs, fingerprint },
              sampleIndex,
            ) => (
              <Fragment key={sampleId}>
                {sampleIndex > 0 && <Divider />}
                <ListRow
                  title={title}
                  subtitle={`${t(`common.style.${style}`)} · ${formatBpm(grid.bpm)}`}
                  value={formatDuration(durationMs)}
                  leading={
                    <View style={styles.cover}>
                      <SongArtwork
                        song={{
                          fingerprint,
                          media: { type: "sample", sampleId },
                        }}
                        size={44}
                      />
                    </View>
                  }
                  onPress={() => openSample(sampleId)}
                />
              </Fragment>
            ),
          )}
          <Button
            label={t("library.add.samples")}
            icon={icons.playCircle}
            variant="tonal"
            isSmall
            onPress={() => addMissingSamples()}
            style={styles.samplesButton}
          />
        </Card>
      </TutorialTarget>
      <UsageMeter variant="summary" />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { marginVertical: 5 },
  samplesButton: { margin: spacing.md, marginTop: spacing.xxs },
});
