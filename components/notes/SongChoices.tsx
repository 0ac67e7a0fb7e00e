import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SongArtwork } from "@/components/library/SongArtwork";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Badge } from "@/components/ui/Badge";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useFormatters } from "@/lib/i18n/formatters";
import { createTitleMatcher, foldSearchText } from "@/lib/library/song-search";
import type { SongMatch } from "@/lib/notes/song-matching";
import { icons } from "@/lib/theme/icons";

/** A longer library shows its best matches, and a search field for the rest. */
const MAX_VISIBLE_SONG_COUNT = 6;

type SongChoicesProps = {
  matches: SongMatch[];
  selected: SongMatch | undefined;
  onSelect: (songId: string) => void;
};

export function SongChoices({
  matches,
  selected,
  onSelect,
}: SongChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  const [query, setQuery] = useState("");
  const isTitleMatch = createTitleMatcher(query);
  const results = matches
    .filter(({ song }) => !query || isTitleMatch(foldSearchText(song.title)))
    .slice(0, MAX_VISIBLE_SONG_COUNT);
  // The song that the note would be saved to is never hidden.
  const visible =
    !selected || results.includes(selected) ? results : [selected, ...results];
  const badges = {
    exact: (
      <Badge
        label={t("notes.import.exact")}
        icon={icons.verified}
        tint="success"
      />
    ),
    closest: <Badge label={t("notes.import.closest")} tint="warning" />,
    none: null,
  };
  return (
    <>
      {matches.length > MAX_VISIBLE_SONG_COUNT && (
        <TextField
          label={t("notes.import.search")}
          placeholder={t("notes.import.search")}
          isLabelHidden
          icon={icons.search}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      {visible.length > 0 && (
        <ListCard role="radiogroup" aria-label={t("notes.import.attachTo")}>
          {visible.map(({ song, kind }, index) => (
            <TutorialTarget key={song.id} name={`importSong.${index}`}>
              <ListRow
                title={song.title}
                subtitle={[
                  t(`common.style.${song.style}`),
                  song.gridSummary && formatBpm(song.gridSummary.bpm),
                ]
                  .filter(Boolean)
                  .join(" · ")}
                leading={<SongArtwork song={song} size={42} />}
                trailing={badges[kind]}
                isSelected={song === selected?.song}
                onPress={() => onSelect(song.id)}
              />
            </TutorialTarget>
          ))}
        </ListCard>
      )}
      {results.length === 0 && (
        <Text color="textSecondary" isCentered>
          {t("notes.import.noResults")}
        </Text>
      )}
    </>
  );
}
