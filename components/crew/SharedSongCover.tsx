import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { SongArtwork } from "@/components/library/SongArtwork";
import { SongCover } from "@/components/ui/SongCover";
import { songsByFingerprintAtom } from "@/lib/crew/crew-songs";
import { SAMPLE_SONGS } from "@/lib/library/sample-songs";
import { isVideoId } from "@/lib/video/video-id";

type SharedSongCoverProps = { fingerprint: string; size?: number };

/** The cover of a song that the user may not have. */
export function SharedSongCover({
  fingerprint,
  size = 44,
}: SharedSongCoverProps): ReactNode {
  const song = useAtomValue(songsByFingerprintAtom).get(fingerprint);
  if (song) return <SongArtwork song={song} size={size} />;
  const sample = SAMPLE_SONGS.find(
    (candidate) => candidate.fingerprint === fingerprint,
  );
  if (sample) {
    const media = { type: "sample", sampleId: sample.sampleId } as const;
    return <SongArtwork song={{ fingerprint, media }} size={size} />;
  }
  return (
    <SongCover
      fingerprint={fingerprint}
      isVideo={isVideoId(fingerprint)}
      size={size}
    />
  );
}
