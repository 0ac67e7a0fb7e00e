import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { UsageMeter } from "@/components/paywall/UsageMeter";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StateCard } from "@/components/ui/StateCard";
import {
  libraryItemsAtom,
  searchQueryAtom,
  type LibraryItem,
} from "@/lib/library/library-items";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";
import { useTutorialTarget } from "@/lib/tutorial/targets";

import { FirstSongCard } from "./FirstSongCard";
import { ResumeCard } from "./ResumeCard";
import { SongRow } from "./SongRow";
import { SONG_TARGET } from "./tutorials";

function ItemContent({ item }: { item: LibraryItem }): ReactNode {
  const { t } = useTranslation();
  switch (item.type) {
    case "resume":
      return <ResumeCard songId={item.songId} />;
    case "meter":
      return <UsageMeter />;
    case "firstSong":
      return <FirstSongCard />;
    case "song":
      return <SongRow songId={item.songId} />;
    case "section":
      return (
        <SectionHeader
          title={t(`library.sections.${item.section}`)}
          detail={t(
            item.section === "songs"
              ? "library.sections.songsOrder"
              : "library.notCounted",
          )}
        />
      );
  }
}

function ItemRow({
  item,
  isFirstSong,
}: {
  item: LibraryItem;
  isFirstSong: boolean;
}): ReactNode {
  const targetRef = useTutorialTarget(isFirstSong ? SONG_TARGET : undefined);
  return (
    <View style={styles.item}>
      <View ref={targetRef} collapsable={!isFirstSong}>
        <ItemContent item={item} />
      </View>
    </View>
  );
}

function NoSearchResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateCard
      title={t("library.search.emptyTitle")}
      body={t("library.search.emptyBody")}
      icon={icons.search}
    />
  );
}

export function SongList(): ReactNode {
  const items = useAtomValue(libraryItemsAtom);
  const query = useAtomValue(searchQueryAtom);
  const listRef = useRef<FlashListRef<LibraryItem>>(null);
  const firstSongItem = items.find(({ type }) => type === "song");

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={({ item }) => (
        <ItemRow item={item} isFirstSong={item === firstSongItem} />
      )}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListEmptyComponent={NoSearchResults}
      // Otherwise the list would follow a played song as it moves to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  item: { paddingBottom: spacing.sm },
});
