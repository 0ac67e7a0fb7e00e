import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { StateCard } from "@/components/ui/StateCard";
import { useSelectedCrew } from "@/lib/crew/crew-queries";
import { songsByFingerprintAtom } from "@/lib/crew/crew-songs";
import type { Crew } from "@/lib/crew/crew-types";
import { useCachedThreadTitle } from "@/lib/crew/thread-queries";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { CrewFrame } from "./CrewFrame";
import { CrewStartScreen } from "./CrewStartScreen";
import { listStyles } from "./list-styles";
import { PostFeed } from "./PostFeed";
import { SharedSongCover } from "./SharedSongCover";
import { THREAD_TUTORIAL } from "./tutorials";

type SongCardProps = { fingerprint: string; title: string; songId?: string };

function SongCard({ fingerprint, title, songId }: SongCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TutorialTarget name="crew.thread.song" style={listStyles.item}>
      <Card style={styles.songCard}>
        <ListRow
          title={title}
          subtitle={t(
            songId ? "crew.thread.practise" : "crew.thread.notInLibrary",
          )}
          leading={<SharedSongCover fingerprint={fingerprint} />}
          hasChevron={songId !== undefined}
          // Returns to the Player if it opened this thread, and otherwise replaces the thread.
          onPress={
            songId ? () => router.dismissTo(`/song/${songId}`) : undefined
          }
        />
      </Card>
    </TutorialTarget>
  );
}

type CrewThreadProps = { crew: Crew; threadKey: string };

function CrewThread({ crew, threadKey }: CrewThreadProps): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useSafeAreaInsets().bottom;
  const song = useAtomValue(songsByFingerprintAtom).get(threadKey);
  const title = useCachedThreadTitle(crew.id, threadKey) ?? song?.title ?? null;
  return (
    <CrewFrame
      crew={crew}
      title={crew.name}
      subtitle={t("crew.thread.name")}
      tutorial={THREAD_TUTORIAL}
      bottomInset={bottomInset}
    >
      <PostFeed
        crew={crew}
        thread={{ key: threadKey, title }}
        bottomInset={bottomInset}
        header={
          <SongCard
            fingerprint={threadKey}
            title={title ?? t("crew.thread.name")}
            songId={song?.id}
          />
        }
        emptyState={
          <StateCard
            title={t("crew.thread.emptyTitle")}
            body={t("crew.thread.emptyBody")}
            icon={icons.thread}
            tint="teal"
          />
        }
      />
    </CrewFrame>
  );
}

export function ThreadScreen(): ReactNode {
  const { threadKey } = useLocalSearchParams<{ threadKey: string }>();
  const crew = useSelectedCrew();
  if (!crew) return <CrewStartScreen />;
  return <CrewThread key={crew.id} crew={crew} threadKey={threadKey} />;
}

const styles = StyleSheet.create({
  songCard: { paddingVertical: spacing.xs },
});
