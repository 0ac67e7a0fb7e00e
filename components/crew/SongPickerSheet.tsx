import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SongArtwork } from "@/components/library/SongArtwork";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import type { Song } from "@/lib/library/song";
import { createTitleMatcher, foldSearchText } from "@/lib/library/song-search";
import { icons } from "@/lib/theme/icons";

/** A sheet does not recycle rows, so a longer list is reached by searching. */
const MAX_ROW_COUNT = 20;

type PickerRow = {
  key: string;
  song: Song;
  title: string;
  subtitle: string;
  onSelect: () => void;
};

type SongPickerSheetProps = {
  title: string;
  body: string;
  rows: PickerRow[];
  emptyState: ReactNode;
  onClose: () => void;
};

/** Picks a song, or something that belongs to one. */
export function SongPickerSheet({
  title,
  body,
  rows,
  emptyState,
  onClose,
}: SongPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const isMatch = createTitleMatcher(query);
  const matchingRows = query
    ? rows.filter((row) =>
        isMatch(foldSearchText(`${row.title} ${row.subtitle}`)),
      )
    : rows;

  if (rows.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        {emptyState}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{body}</Text>
      {rows.length > MAX_ROW_COUNT && (
        <TextField
          label={t("crew.picker.search")}
          isLabelHidden
          placeholder={t("crew.picker.search")}
          hint={
            matchingRows.length === 0 ? t("crew.picker.noMatch") : undefined
          }
          icon={icons.search}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      {matchingRows.length > 0 && (
        <ListCard>
          {matchingRows.slice(0, MAX_ROW_COUNT).map((row) => (
            <ListRow
              key={row.key}
              title={row.title}
              subtitle={row.subtitle}
              leading={<SongArtwork song={row.song} size={40} />}
              onPress={() => {
                onClose();
                row.onSelect();
              }}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
